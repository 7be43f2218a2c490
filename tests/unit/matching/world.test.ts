import { expect, test } from "vitest";
import { liveAYear } from "./world";

const WORLDS = Number(process.env.WORLDS ?? 2);
const FIRST_SEED = 101;

/** The most faults allowed in 100 phone-years. docs/07-contact-matching.md has the measured ones. */
const LIMITS = {
  wrongTags: 18,
  leftOutTexted: 36,
  silentlyAbsent: 45,
  cameBack: 5,
  needlessLeaveOuts: 1500
};

test(
  "tags stay with their people through a year of changing address books",
  { timeout: WORLDS * 60_000 },
  async () => {
    const total = {};
    for (let seed = FIRST_SEED; seed < FIRST_SEED + WORLDS; seed++) {
      for (const [name, count] of Object.entries(await liveAYear(seed)))
        total[name] = (total[name] ?? 0) + count;
    }
    if (process.env.WORLDS) console.table(total);
    for (const [fault, limit] of Object.entries(LIMITS)) {
      expect(total[fault], fault).toBeLessThanOrEqual(Math.ceil((limit * total.phoneYears) / 100));
    }
  }
);
