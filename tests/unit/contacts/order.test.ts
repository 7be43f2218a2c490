import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { buildDirectory } from "@/logic/contacts/directory";
import { contactIdsAt, keepOnly, newestFirst } from "@/logic/contacts/listOrder";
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
  const byDate = newestFirst(directory, new Map(Object.entries({ Ed: 1, Di: 2, Bo: 1 })));
  expect(contactIdsAt(directory, byDate)).toEqual(["Di", "Bo", "Ed", "Ana", "Cy"]);
  expect(contactIdsAt(directory, keepOnly(byDate, [0, 3, 4], directory))).toEqual([
    "Di",
    "Ed",
    "Ana"
  ]);
});
