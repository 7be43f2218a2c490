import { Platform } from "react-native";

const isIos = Platform.OS === "ios";
const TEXTS = ["givenName", "middleName", "familyName", "company", "jobTitle", "note", "image"];
const LISTS = ["phones", "emails", "addresses", "dates", "urlAddresses"].concat(
  isIos ? ["socialProfiles"] : []
);

export const ContactField = {
  GIVEN_NAME: "givenName",
  FAMILY_NAME: "familyName",
  COMPANY: "company",
  PHONES: "phones",
  EMAILS: "emails",
  URL_ADDRESSES: "urlAddresses",
  SOCIAL_PROFILES: "socialProfiles"
};

const listeners = new Set<() => void>();
const copyOf = (value) => JSON.parse(JSON.stringify(value));
let lastId = 0;

const startingState = () => ({
  cards: new Map(),
  access: "granted",
  /** What the user answers when the system asks. */
  answer: "granted",
  /** Each write, and each system prompt, as `[name, ...arguments]`. */
  calls: [],
  reads: 0,
  failReads: false,
  failWrites: false
});

export const fakeAddressBook = {
  ...startingState(),
  /** Replaces the address book with the app's own kind of contacts, and reports the change. */
  set(contacts, access = "granted") {
    fakeAddressBook.access = access;
    fakeAddressBook.setCards(
      contacts.map((contact) => ({
        id: contact.deviceContactId,
        givenName: contact.firstName,
        familyName: contact.lastName,
        company: contact.company,
        phones: contact.phones,
        emails: contact.emails.map((address) => ({ label: "home", address })),
        urlAddresses: contact.instagram
          ? [{ label: "Instagram", url: `https://instagram.com/${contact.instagram}` }]
          : []
      }))
    );
  },
  /** The same, with cards as the phone holds them. */
  setCards(cards) {
    fakeAddressBook.cards = new Map(cards.map((card) => [card.id, wholeCard(card.id, card)]));
    reportChange();
  }
};

export function reset() {
  Object.assign(fakeAddressBook, startingState());
  listeners.clear();
  lastId = 0;
}

function reportChange() {
  for (const listener of [...listeners, ...listeners]) listener();
}

function withId(entry) {
  return { id: `entry-${++lastId}`, label: "other", ...entry };
}

function wholeCard(id, record) {
  return Object.fromEntries([
    ["id", id],
    ...TEXTS.map((field) => [field, record[field] || null]),
    ...LISTS.map((field) => [field, (record[field] ?? []).map(withId)])
  ]);
}

function hasAccess() {
  return ["granted", "limited"].includes(fakeAddressBook.access);
}

function detailsOf(card, fields) {
  return copyOf(Object.fromEntries(["id", ...fields].map((field) => [field, card[field]])));
}

function cardWithId(id) {
  const card = hasAccess() && fakeAddressBook.cards.get(id);
  if (card) return card;
  throw Object.assign(new Error("Could not find the contact"), { code: "ERR_CONTACT_NOT_FOUND" });
}

function write(call, makeCard) {
  fakeAddressBook.calls.push(copyOf(call));
  if (!hasAccess() || fakeAddressBook.failWrites) throw new Error("The save was refused");
  const card = makeCard();
  fakeAddressBook.cards.set(card.id, card);
  reportChange();
  return card;
}

/** Entries left out are deleted, those with an id change in place, and the rest go last. */
function patchedList(entries, passed) {
  if (!isIos && passed.some((entry) => entry.id && Object.keys(entry).length === 1)) {
    throw new Error("Empty values");
  }
  const kept = entries.flatMap((entry) => {
    const change = passed.find(({ id }) => id === entry.id);
    if (!change) return [];
    return [{ ...entry, ...change, ...("label" in change && !change.label && { label: "other" }) }];
  });
  return [...kept, ...passed.filter((entry) => !entry.id).map(withId)];
}

export class Contact {
  id;

  constructor(id) {
    this.id = id;
  }

  static async getAllDetails(fields, options?) {
    fakeAddressBook.reads += 1;
    if (!hasAccess() || fakeAddressBook.failReads) throw new Error("The read was refused");
    if (isIos && options?.sortOrder === "userDefault") throw new Error("Unknown sort order");
    return [...fakeAddressBook.cards.values()].map((card) => detailsOf(card, fields));
  }

  static async create(record) {
    return new Contact(write(["create", record], () => wholeCard(`new-${++lastId}`, record)).id);
  }

  static async presentAccessPicker() {
    if (!isIos) throw new TypeError("presentAccessPicker is not a function");
    fakeAddressBook.calls.push(["presentAccessPicker"]);
    return [];
  }

  async getDetails(fields) {
    return detailsOf(cardWithId(this.id), fields);
  }

  /** Wipes every field that is not passed. */
  async update(record) {
    write(["update", this.id, record], () => wholeCard(cardWithId(this.id).id, record));
  }

  async patch(changes) {
    write(["patch", this.id, changes], () => {
      const card = { ...cardWithId(this.id) };
      for (const [field, value] of Object.entries(copyOf(changes))) {
        if (isIos && field === "note") throw new Error("Notes need an entitlement");
        if (TEXTS.includes(field)) card[field] = value || null;
        // Android ignores a null list, where iOS clears it.
        else if (LISTS.includes(field) && (value || isIos)) {
          card[field] = patchedList(card[field], value ?? []);
        }
      }
      return card;
    });
  }
}

export async function getPermissionsAsync() {
  const { access } = fakeAddressBook;
  const privileges = { granted: "all", limited: "limited" }[access] ?? "none";
  return {
    status: hasAccess() ? "granted" : access,
    granted: hasAccess(),
    canAskAgain: access !== "denied",
    expires: "never",
    ...(isIos && { accessPrivileges: privileges })
  };
}

export async function requestPermissionsAsync() {
  fakeAddressBook.calls.push(["requestPermissionsAsync"]);
  if (fakeAddressBook.access === "undetermined") fakeAddressBook.access = fakeAddressBook.answer;
  return getPermissionsAsync();
}

export function addContactsChangeListener(listener) {
  if (!isIos && !hasAccess()) throw new Error("Missing READ_CONTACTS permission");
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
