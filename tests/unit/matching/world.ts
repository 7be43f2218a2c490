import { Faker, en } from "@faker-js/faker";
import { vi } from "vitest";
import { DAY } from "../../support/builders";
import { anAccount, person, TAG_NAMES } from "./account";

const PEOPLE = 150;
const WEEKS = 52;
const WEEKS_BETWEEN_CHECKS = 4;
const FIRST_NAMES = 40;
const LAST_NAMES = 60;

/** How often each thing happens to one phone in a year. The rates are estimates. */
const YEARLY = {
  rename: 6,
  newNumber: 6,
  extraNumber: 3,
  renameAndNewNumber: 1,
  duplicate: 4,
  merge: 3,
  split: 1,
  remove: 6,
  addBack: 2,
  joinHousehold: 2,
  takeOldNumber: 1,
  retype: 0.3
};

/**
 * A year of one account on two or three phones, whose address books change as real ones do. The
 * world knows who is behind each entry and what the user tapped, and counts what the app got wrong.
 */
export async function liveAYear(seed: number) {
  const faker = new Faker({ locale: en, seed });
  const chance = (probability) => faker.number.float() < probability;
  const pick = (items) => (items.length > 0 ? faker.helpers.arrayElement(items) : undefined);
  // Taps depend on what the app shows. With dice of their own, any app meets the same world.
  const user = new Faker({ locale: en, seed }).helpers;
  const names = (count, make) => faker.helpers.uniqueArray(make, count);
  const firstNames = names(FIRST_NAMES, faker.person.firstName);
  const lastNames = names(LAST_NAMES, faker.person.lastName);
  const newName = (last = pick(lastNames)) => `${pick(firstNames)} ${last}`;
  let numbersGiven = 0;
  const newNumber = () => `+1202${5_000_000 + 37 * (numbersGiven += 1)}`;

  const people = [];
  const oldNumbers = [];
  function newPerson(name, numbers) {
    const who = { id: people.length, name, numbers, everHad: new Set(numbers), isRetyped: false };
    people.push(who);
    return who;
  }
  function newHousemate(other) {
    let name = other.name;
    while (people.some((one) => one.name === name)) name = newName(other.name.split(" ")[1]);
    return newPerson(name, [...(chance(0.5) ? [newNumber()] : []), ...other.numbers.slice(-1)]);
  }
  while (people.length < PEOPLE) {
    if (people.length > 0 && chance(0.1)) newHousemate(people.at(-1));
    else newPerson(newName(), chance(0.03) ? [] : [newNumber()]);
  }

  const account = await anAccount();
  const newId = (phone) =>
    phone.isIos
      ? `${faker.string.uuid()}:ABPerson`
      : String(Math.max(0, ...phone.book.map(({ id }) => Number(id))) + 1);
  const add = (phone, who, name = who.name, numbers = who.numbers) =>
    phone.book.push({ id: newId(phone), who, name, numbers, savedAs: /^Pal|work/.exec(name)?.[0] });
  const contactsOf = (book) =>
    book.map(({ id, name, numbers }) =>
      person(id, name, undefined, {
        phones: numbers.map((number) => ({ label: "mobile", number }))
      })
    );
  const entriesOf = (phone, who) => phone.book.filter((entry) => entry.who === who);
  const drop = (phone, entries) =>
    (phone.book = phone.book.filter((one) => !entries.includes(one)));

  const phones = [];
  for (let at = 0; at < 2 + (seed % 2); at++) {
    const phone = { at, isIos: chance(0.5), book: [], onlineFrom: 0, arriving: [] };
    for (const who of faker.helpers.shuffle(people)) {
      const isSavedAsNickname = at > 0 && chance(0.04);
      if (at === 0 || chance(0.95)) add(phone, who, isSavedAsNickname ? `Pal ${who.id}` : who.name);
    }
    phone.app = await account.phoneWith(contactsOf(phone.book));
    phones.push(phone);
  }

  // An untagging takes back the taggings that its phone had heard of, and no others. One made
  // on an entry under another name, such as "Ana (work)", may rightly stay on that entry.
  const taggings = [];
  const taggingsOf = (who, tag) => taggings.filter((one) => one.who === who && one.tag === tag);
  async function sync(phone) {
    await phone.app.sync();
    for (const { heard } of taggings) {
      if (heard.has(phone) || heard.has("server")) heard.add(phone).add("server");
    }
  }
  function tap(phone, action) {
    const shown = phone.app.shown();
    const entry = user.arrayElement(phone.book.filter(({ id }) => action === "tag" || shown[id]));
    const tag = user
      .shuffle(TAG_NAMES)
      .find((one) => (shown[entry.id] ?? []).includes(one) === (action === "untag"));
    if (!tag) return;
    phone.app[action](entry.id, tag);
    if (action === "tag")
      taggings.push({
        who: entry.who,
        tag,
        savedAs: entry.savedAs,
        heard: new Set([phone]),
        offFor: new Set(),
        state: "on"
      });
    else
      for (const one of taggingsOf(entry.who, tag).filter(({ heard }) => heard.has(phone))) {
        one.offFor.add(entry.savedAs);
        one.state = one.offFor.has(one.savedAs) ? "off" : "either";
      }
  }

  // Each gives the change to make to an address book, since it may reach several.
  const edit = (who, changes) => {
    const { name, numbers } = who;
    Object.assign(who, changes);
    for (const number of who.numbers) who.everHad.add(number);
    oldNumbers.push(...numbers.filter((one) => !who.numbers.includes(one)));
    return (phone) => {
      const entries = entriesOf(phone, who);
      const entry = entries.find((one) => one.name === name) ?? entries[0];
      return entry && Object.assign(entry, changes).id;
    };
  };
  const renamed = (who) => `${who.name.split(" ")[0]} ${pick(lastNames)}`;
  const renumbered = (who) => [newNumber(), ...who.numbers.slice(1)];
  const addOnce = (who) => (phone) => void (entriesOf(phone, who)[0] ?? add(phone, who));
  const EVENTS = {
    rename: (who) => edit(who, { name: renamed(who) }),
    newNumber: (who) => edit(who, { numbers: renumbered(who) }),
    extraNumber: (who) => edit(who, { numbers: [newNumber(), ...who.numbers] }),
    renameAndNewNumber: (who) => edit(who, { name: renamed(who), numbers: renumbered(who) }),
    duplicate(who) {
      const name = chance(0.6) ? who.name : `${who.name} (work)`;
      return (phone) => void add(phone, who, name);
    },
    merge(_, here) {
      const { who } = pick(here.book.filter((one) => entriesOf(here, one.who).length > 1)) ?? {};
      return (phone) => {
        const [kept, ...others] = faker.helpers.shuffle(entriesOf(phone, who));
        if (!kept) return;
        kept.numbers = [...new Set([kept, ...others].flatMap(({ numbers }) => numbers))];
        drop(phone, others);
      };
    },
    split: (who) => (phone) => {
      const entry = entriesOf(phone, who).find(({ numbers }) => numbers.length > 1);
      if (!entry) return;
      add(phone, who, entry.name, entry.numbers.slice(0, 1));
      entry.numbers = entry.numbers.slice(1);
    },
    remove: (who) => (phone) => void drop(phone, entriesOf(phone, who)),
    addBack: (_, here) =>
      addOnce(pick(people.filter((who) => !entriesOf(here, who)[0])) ?? people[0]),
    joinHousehold: (who) => addOnce(newHousemate(who)),
    takeOldNumber: () => addOnce(newPerson(newName(), [oldNumbers.pop() ?? newNumber()])),
    retype(who) {
      const other = newPerson(newName(), chance(0.5) ? who.numbers : [newNumber()]);
      who.isRetyped = other.isRetyped = true;
      return (phone) => {
        const [entry] = entriesOf(phone, who);
        return (
          entry && Object.assign(entry, { who: other, name: other.name, numbers: other.numbers }).id
        );
      };
    }
  };

  const read = (phone, book = phone.book) =>
    chance(0.25) ? phone.app.restart(contactsOf(book)) : phone.app.setContacts(contactsOf(book));

  async function liveAWeek(phone, week) {
    const trySync = () => week >= phone.onlineFrom && sync(phone);
    if (chance(0.04)) phone.onlineFrom = week + faker.number.int({ min: 1, max: 3 });
    for (const { change } of phone.arriving.filter(({ due }) => due === week)) change(phone);
    if (!phone.isIos && chance(0.02)) {
      const ids = faker.helpers.shuffle(phone.book.map(({ id }) => id));
      phone.book.forEach((entry, at) => (entry.id = ids[at]));
    }
    if (chance(0.05)) {
      await read(
        phone,
        phone.book.filter(() => chance(0.5))
      );
      await trySync();
    }
    await read(phone);
    await trySync();

    for (const [event, yearly] of Object.entries(YEARLY)) {
      if (!chance(yearly / WEEKS)) continue;
      const change = EVENTS[event](pick(phone.book).who, phone);
      const editedId = change(phone);
      if (editedId && chance(0.3)) await phone.app.editInApp(editedId, contactsOf(phone.book));
      else await read(phone);
      for (const other of phones.filter((one) => one !== phone && chance(0.7))) {
        other.arriving.push({ change, due: week + faker.number.int({ min: 1, max: 3 }) });
      }
    }
    for (const action of ["tag", "tag", "untag"]) tap(phone, action);
    await trySync();
    // The tags of someone who is on no phone are rightly deleted, and rightly restored.
    const present = new Set(phones.flatMap(({ book }) => book.map(({ who }) => who)));
    for (const one of taggings)
      if (one.state === "on" && !present.has(one.who)) one.state = "either";
  }

  const faults = {
    wrongTags: new Set(),
    leftOutTexted: new Set(),
    silentlyAbsent: new Set(),
    cameBack: new Set(),
    needlessLeaveOuts: new Set(),
    retyped: new Set()
  };
  function check(phone) {
    const shown = phone.app.shown();
    const notFound = phone.app.notFound();
    const isLeftOut = phone.app.leavesOut("Closed");
    for (const { id, who, numbers, savedAs } of phone.book) {
      const note = (fault, tag) =>
        faults[who.isRetyped ? "retyped" : fault].add(`${phone.at} ${who.id} ${tag}`);
      for (const tag of TAG_NAMES) {
        const states = taggingsOf(who, tag).map(({ state, offFor }) =>
          offFor.has(savedAs) ? "off" : state
        );
        const [isOn, isShown] = [states.includes("on"), shown[id]?.includes(tag)];
        if (!isOn && states.includes("either")) continue;
        if (isShown && !isOn) note(states.length > 0 ? "cameBack" : "wrongTags", tag);
        const isListed = notFound.some(
          (one) =>
            one.tags.includes(tag) &&
            (one.numbers.length === 0 || one.numbers.some((number) => who.everHad.has(number)))
        );
        const isShownAnywhere = entriesOf(phone, who).some((one) => shown[one.id]?.includes(tag));
        if (isOn && !isShownAnywhere && !isListed) note("silentlyAbsent", tag);
        if (tag !== "Closed" || numbers.length === 0) continue;
        const isTexted = !isShown && !isLeftOut(numbers[0]);
        if (isOn && isTexted) note("leftOutTexted", tag);
        if (!isOn && !isTexted) note("needlessLeaveOuts", tag);
      }
    }
  }

  for (let taps = 0; taps < PEOPLE; taps++) tap(phones[0], "tag");
  for (let week = 1; week <= WEEKS; week++) {
    for (const phone of phones) {
      vi.advanceTimersByTime((7 * DAY) / phones.length);
      await liveAWeek(phone, week);
    }
    if (week % WEEKS_BETWEEN_CHECKS > 0) continue;
    for (const phone of [...phones, ...phones]) await sync(phone);
    phones.forEach(check);
  }
  const counts = Object.entries(faults).map(([fault, found]) => [fault, found.size]);
  return { phoneYears: phones.length, ...Object.fromEntries(counts) };
}
