import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { buildDirectory } from "@/logic/contacts/directory";
import { rowAtPoint, rowFrame } from "@/logic/contacts/listLayout";
import {
  allPositions,
  contactIdsAt,
  dateSections,
  newestFirst,
  timesAdded
} from "@/logic/contacts/listOrder";
import { railStops, rowOfStop } from "@/logic/contacts/railStops";
import { aContact } from "../../support/builders";

const directoryOf = (names) => buildDirectory(names.map((name) => aContact(name)));
const everyoneIn = (directory) => [...directory.contacts.keys()];
const idsIn = (directory) => contactIdsAt(directory, everyoneIn(directory));

function jump(directory, letter, positions = everyoneIn(directory)) {
  const stop = railStops(directory).find((each) => each.letter === letter);
  return contactIdsAt(directory, positions)[rowOfStop(positions, stop)];
}

const IN_ORDER = [
  ...[
    "ana",
    "Ana Diaz",
    "Anabel",
    "“Bud” Ray",
    "Eli",
    "Émile",
    "Eva",
    "Kai",
    "Kim",
    "Łukasz",
    "Zoë"
  ],
  ...[
    "Άννα",
    "Κώστας",
    "Ωρίων",
    "Анна",
    "Євген",
    "Іван",
    "Катя",
    "Юрий",
    "דנה",
    "山田",
    "007",
    "🎉"
  ]
];

describe("A–Z order", () => {
  test("ignores case and accents, then lists other scripts, then names with no letter", () => {
    expect(idsIn(directoryOf([...IN_ORDER].reverse()))).toEqual(IN_ORDER);
  });

  test("files a nameless contact by company, email or number", () => {
    const nameless = { firstName: undefined };
    const directory = buildDirectory([
      aContact("number", "555-0100", nameless),
      aContact("company", "555-0101", { ...nameless, company: "Moss & Co" }),
      aContact("Lee"),
      aContact("email", undefined, { ...nameless, emails: ["bo@example.com"] })
    ]);
    expect(idsIn(directory)).toEqual(["email", "Lee", "company", "number"]);
    expect(directory.positionOf.get("company")).toBe(2);
  });
});

describe("the rail", () => {
  const directory = directoryOf(IN_ORDER);

  test.each([
    ["K", "Kai"],
    ["E", "Eli"],
    ["F", "Kai"],
    ["Α", "Άννα"],
    ["А", "Анна"],
    ["ד", "דנה"],
    ["山", "山田"],
    ["#", "007"]
  ])("%s leads to %s", (letter, name) => {
    expect(jump(directory, letter)).toBe(name);
  });

  test("leads within a filtered list, and to its end when nothing follows", () => {
    const listed = ["ana", "Kim", "Łukasz"].map((name) => directory.positionOf.get(name));
    expect(jump(directory, "K", listed)).toBe("Kim");
    expect(jump(directory, "Z", listed)).toBe("Łukasz");
  });

  test("gives a script with few names one stop, at its start", () => {
    const mostlyLatin = directoryOf([..."ABCDEFGHIJKLMNOPQRSTUVWXYZ", "Анна", "Катя"]);
    expect(jump(mostlyLatin, "Я")).toBe("Анна");
  });

  test("gives an address book in another script many stops of its own", () => {
    const russian = directoryOf([..."АБВГДЕЖЗИКЛМНОПРСТ"].map((letter) => `${letter}ня`));
    expect(jump(russian, "П")).toBe("Пня");
  });

  test("has distinct stops that run down the list, whatever the names", () => {
    fc.assert(
      fc.property(fc.array(fc.string({ unit: "grapheme" }), { size: "medium" }), (names) => {
        const stops = railStops(directoryOf(names));
        const positions = stops.map((stop) => stop.position);
        expect(positions).toEqual([...positions].sort((a, b) => a - b));
        expect(new Set(stops.map((stop) => stop.letter)).size).toBe(stops.length);
      }),
      { seed: 5 }
    );
  });
});

test("by date, the newest come first and the undated last, and a filter keeps that order", () => {
  const directory = directoryOf(["Ana", "Bo", "Cy", "Di", "Ed"]);
  const times = timesAdded(directory, new Map(Object.entries({ Ed: 1, Di: 2, Bo: 1, Gone: 3 })));
  const byDate = (positions) => contactIdsAt(directory, newestFirst(positions, times));
  expect(byDate(allPositions(directory))).toEqual(["Di", "Bo", "Ed", "Ana", "Cy"]);
  expect(byDate([0, 3, 4])).toEqual(["Di", "Ed", "Ana"]);
});

test("the date headings change at the phone's midnight, and empty ones are left out", () => {
  const march = (day, hour = 0, minute = 0) => new Date(2027, 2, day, hour, minute).getTime();
  const times = Float64Array.of(
    march(16),
    march(15),
    march(14, 23, 59),
    march(14),
    march(13, 23),
    0
  );
  expect(dateSections([0, 1, 2, 3, 4, 5], times, march(15, 9))).toEqual([
    { title: "Today", start: 0, end: 2 },
    { title: "Yesterday", start: 2, end: 4 },
    { title: "Earlier", start: 4, end: 6 }
  ]);
  expect(dateSections([5], times, march(15))).toEqual([{ title: "Earlier", start: 0, end: 1 }]);
  expect(dateSections([], times, march(15))).toEqual([]);
});

test("a finger is always on the row or the heading that is drawn under it", () => {
  const sizes = fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 1, maxLength: 3 });
  const property = fc.property(sizes, fc.nat(200), (counts, header) => {
    let rowCount = 0;
    const sections = counts.map((count) => ({ start: rowCount, end: (rowCount += count) }));
    const shape = { rowCount, sections, header, heading: 44, row: 55 };
    let top = header;
    for (let index = 0; index < rowCount; index++) {
      const section = sections.find(({ start }) => start === index);
      const length = section ? 99 : 55;
      expect(rowFrame(shape, index)).toEqual({ index, offset: top, length });
      expect(rowAtPoint(shape, top)).toEqual({ index, section });
      top += length;
      expect([55, 1].map((up) => rowAtPoint(shape, top - up))).toEqual([{ index }, { index }]);
    }
    expect([-50, top + 50].map((y) => rowAtPoint(shape, y).index)).toEqual([0, rowCount - 1]);
  });
  fc.assert(property, { seed: 13 });
});
