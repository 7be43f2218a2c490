import { expect, test } from "vitest";
import { emptyRecordLists } from "@protocol/records";
import { httpSyncApi } from "@/services/sync/httpSyncApi";
import { aContact, aLink, LONG_AGO } from "../../support/builders";

const link = aLink("Clients", aContact("Ana", "+12025550101"), { sole: true, parked: false });

async function pullLinks(contactTags) {
  const ending = { nextPage: null, reset: false, epoch: "1" };
  const times = { lastSyncAt: LONG_AGO, serverTime: LONG_AGO };
  const data = { ...emptyRecordLists(), ...ending, ...times, contactTags };
  return (await httpSyncApi({ get: async () => ({ data }) }).pull({})).contactTags;
}

test("reads pulled links, and fills in a hint that was left out", async () => {
  expect(await pullLinks([link])).toEqual([link]);
  expect(await pullLinks([{ ...link, nameHint: undefined }])).toEqual([link]);
});

test("refuses a page with a link that could not be stored", async () => {
  const broken = [
    ...Object.keys(link).map((field) => ({ ...link, [field]: 7 })),
    { ...link, id: "another" },
    { ...link, updatedAt: "2027-13-01T00:00:00.000Z" },
    null
  ];
  for (const one of broken) await expect(pullLinks([link, one])).rejects.toThrow();
});
