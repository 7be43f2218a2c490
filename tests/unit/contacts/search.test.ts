import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { buildDirectory } from "@/logic/contacts/directory";
import { contactIdsAt } from "@/logic/contacts/listOrder";
import { createContactSearch } from "@/logic/contacts/search";
import { aContact } from "../../support/builders";

function find(contacts, query, region = "US") {
  const directory = buildDirectory(contacts);
  const found = createContactSearch(directory, region).find(query);
  return found && contactIdsAt(directory, found);
}

describe("names, companies and emails", () => {
  const people = [
    ...["Inés Vidal", "Łukasz Nowak", "Søren Holm", "Maeve O’Quill", "Dana Zed", "Dana Young"],
    ...["Οδυσσέας Λύρας", "Пётр Ильин", "山田太郎", "김민수", "Jean-Luc Weiß", "Mum ❤️"]
  ].map((name) => aContact(name));
  people.push(
    aContact("Kit Lund", undefined, { company: "Acme (West) *5", emails: ["kit.l@example.org"] }),
    aContact("Rex Ott", undefined, { company: "1-800-Tulips \\ AT&T" }),
    aContact("Una McDonald", undefined, { middleName: "Beatrix", emails: ["jsmith@example.com"] }),
    aContact("Tom", undefined, { lastName: "Van Kirk", nickname: "Papa" }),
    aContact("Li", undefined, { firstName: "小龍", lastName: "李" })
  );

  test.each([
    ["ines", "Inés Vidal"],
    ["  INE\u0301S ", "Inés Vidal"],
    ["lukasz", "Łukasz Nowak"],
    ["soren", "Søren Holm"],
    ["o'quill", "Maeve O’Quill"],
    ["oquill", "Maeve O’Quill"],
    ["quill", "Maeve O’Quill"],
    ["zed dana", "Dana Zed"],
    ["Zed, Dana", "Dana Zed"],
    ["ΟΔΥΣ", "Οδυσσέας Λύρας"],
    ["петр", "Пётр Ильин"],
    ["太郎", "山田太郎"],
    ["민수", "김민수"],
    ["jean luc weiss", "Jean-Luc Weiß"],
    ["❤", "Mum ❤️"],
    ["west kit", "Kit Lund"],
    ["kit.l@exam", "Kit Lund"],
    ["at&t", "Rex Ott"],
    ["1-800-tul", "Rex Ott"],
    ["1800", "Rex Ott"],
    ["donald", "Una McDonald"],
    ["mc donald", "Una McDonald"],
    ["smith", "Una McDonald"],
    ["beatrix", "Una McDonald"],
    ["unamcdonald", "Una McDonald"],
    ["vankirk", "Tom"],
    ["van-kirk", "Tom"],
    ["papa", "Tom"],
    ["李小龍", "Li"],
    ["小龍 李", "Li"]
  ])("%j finds only %s", (query, name) => {
    expect(find(people, query)).toEqual([name]);
  });

  test.each([
    ["(", ["Kit Lund"]],
    ["*", ["Kit Lund"]],
    ["\\", ["Rex Ott"]],
    [".", ["Kit Lund", "Una McDonald"]],
    ["[q-z]+", []],
    [".*", []],
    ["|", []],
    ["constructor", []],
    ["\ud83c", []]
  ])("%j is plain text", (query, names) => {
    expect(find(people, query)).toEqual(names);
  });

  test("a blank query is no search at all", () => {
    expect(find(people, " \t ")).toBeUndefined();
  });

  test("a pasted page of text is answered", () => {
    expect(find(people, "dana 1 ".repeat(5000) + "9".repeat(20_000) + "x")).toEqual([]);
  });
});

describe("numbers", () => {
  const us = [aContact("Ana", "+1 (202) 555-0143"), aContact("Bo", "(305) 555-1143")];
  const uk = [aContact("Cy", "+44 7700 900123"), aContact("Di", "07911 123456")];

  test.each([
    ["2025550143", "Ana"],
    ["555-0143", "Ana"],
    ["0143", "Ana"],
    ["202 555 01", "Ana"],
    ["\u202a+1 (202) 555‑0143\u202c", "Ana"],
    ["٠١٤٣", "Ana"],
    ["+1 305 555", "Bo"],
    ["bo 555", "Bo"]
  ])("%j finds only %s", (query, name) => {
    expect(find(us, query)).toEqual([name]);
  });

  test.each([
    ["07700 900", "Cy"],
    ["+44 (0)7700", "Cy"],
    ["+44 7911", "Di"],
    ["0044 7911 123456", "Di"]
  ])("on a UK phone, %j finds only %s", (query, name) => {
    expect(find(uk, query, "GB")).toEqual([name]);
  });

  test("every keystroke of a number, as it is written, keeps its owner listed", () => {
    for (const { deviceContactId, phones } of us) {
      for (let end = 1; end <= phones[0].number.length; end++) {
        expect(find(us, phones[0].number.slice(0, end))).toContain(deviceContactId);
      }
    }
  });

  test("nothing matches across two numbers or two fields", () => {
    expect(find([aContact("Ana", undefined, { company: "Gram" })], "anagram")).toEqual([]);
    const phones = ["555-0111", "222-0199"].map((number) => ({ label: "home", number }));
    expect(find([aContact("Ana", undefined, { phones })], "0111222")).toEqual([]);
  });

  test("an unknown region still finds numbers as they are written", () => {
    expect(find(uk, "07911", "")).toEqual(["Di"]);
  });
});

test("typing and deleting finds what a plain scan finds, however much was prepared", () => {
  const text = (letters, minLength, maxLength) =>
    fc.string({ unit: fc.constantFrom(...letters), minLength, maxLength });
  const word = text("abAéEжЖ-", 1, 5);
  const person = fc.record({ firstName: word, company: word, line: text("123", 7, 7) });
  const query = fc.tuple(text("abAéEжЖ ", 0, 5), text("123", 0, 4)).map((parts) => parts.join(" "));
  const plain = (typed) => typed.toLowerCase().replaceAll("é", "e").replaceAll("-", "");

  fc.assert(
    fc.property(
      fc.array(person, { maxLength: 60, size: "max" }),
      fc.array(query, { maxLength: 3 }),
      fc.nat(60),
      (people, queries, early) => {
        const directory = buildDirectory(
          people.map((fields, id) => aContact(String(id), `+49 ${fields.line}`, fields))
        );
        const search = createContactSearch(directory, "US");
        search.prepareMore(early);

        const keystrokes = queries.flatMap((typed) =>
          [...typed].map((_, end) => typed.slice(0, end + 1))
        );
        for (const typed of [...keystrokes, ...[...keystrokes].reverse()].filter((one) =>
          one.trim()
        )) {
          const scanned = directory.contacts.flatMap(({ firstName, company, line }, position) => {
            const has = (part) =>
              [firstName, company, line].some((own) => plain(own).includes(part));
            return plain(typed).split(" ").every(has) ? [position] : [];
          });
          expect(search.find(typed)).toEqual(scanned);
        }
      }
    ),
    { seed: 41, numRuns: 100 }
  );
});
