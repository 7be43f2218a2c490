import { Platform } from "react-native";

const isIos = Platform.OS === "ios";
const TEXTS = [
  "givenName",
  "middleName",
  "familyName",
  "company",
  "jobTitle",
  "note",
  "image"
].concat(isIos ? ["nickname"] : []);
const LISTS = ["phones", "emails", "addresses", "dates", "urlAddresses"].concat(
  isIos ? ["socialProfiles"] : ["extraNames"]
);

export const ContactField = {
  FULL_NAME: "fullName",
  GIVEN_NAME: "givenName",
  MIDDLE_NAME: "middleName",
  NICKNAME: "nickname",
  EXTRA_NAMES: "extraNames",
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
  failWrites: false,
  /** Android: the name in the user's own account, by id, where a messenger's row comes after it. */
  ownNames: new Map(),
  /** Android: the ids of contacts that were made in no account, and so are never backed up. */
  withoutAccount: [],
  /** What the user does in the phone's own form: returns the fields to save, or nothing to cancel. */
  inForm: (fields) => fields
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
        middleName: contact.middleName,
        familyName: contact.lastName,
        nickname: contact.nickname,
        extraNames: contact.nickname ? [{ name: contact.nickname }] : [],
        company: contact.company,
        phones: contact.phones,
        emails: contact.emails.map((address) => ({ label: "home", address })),
        urlAddresses: contact.instagram
          ? [{ label: "Instagram", url: `https://instagram.com/${contact.instagram}` }]
          : []
      }))
    );
  },
  /** Links a messenger's copy to an Android contact. Reads and patches then reach its name row. */
  linkMessenger(id) {
    const { givenName, middleName, familyName } = fakeAddressBook.cards.get(id);
    fakeAddressBook.ownNames.set(id, { givenName, middleName, familyName });
  },
  /** The name that the phone's own Contacts shows. */
  shownName(id) {
    const name = fakeAddressBook.ownNames.get(id) ?? fakeAddressBook.cards.get(id);
    return [name.givenName, name.middleName, name.familyName].filter(Boolean).join(" ");
  },
  /** The same as `set`, with cards as the phone holds them. */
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
  const whole = { ...card, fullName: fakeAddressBook.shownName(card.id) };
  return copyOf(Object.fromEntries(["id", ...fields].map((field) => [field, whole[field]])));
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

/** The phone's form is not bound by what stops the app from writing. */
export function createInForm(fields) {
  fakeAddressBook.calls.push(["createInForm", copyOf(fields)]);
  const saved = fakeAddressBook.inForm(fields);
  if (!saved) return false;
  const card = wholeCard(`new-${++lastId}`, saved);
  fakeAddressBook.cards.set(card.id, card);
  reportChange();
  return true;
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
    const { id } = write(["create", record], () => wholeCard(`new-${++lastId}`, record));
    if (!isIos) fakeAddressBook.withoutAccount.push(id);
    return new Contact(id);
  }

  /** Android's form ignores the name that this call passes. */
  static async presentCreateForm(record) {
    return createInForm(isIos ? record : { ...record, givenName: null, familyName: null });
  }

  /** Its result says nothing on either phone. Android's form leaves a messenger's copy alone. */
  async editWithForm() {
    fakeAddressBook.calls.push(["editWithForm", this.id]);
    const card = cardWithId(this.id);
    const { ownNames, cards, inForm } = fakeAddressBook;
    const saved = inForm({ ...card, ...ownNames.get(this.id) });
    if (!saved) return;
    const { givenName, middleName, familyName, ...rest } = saved;
    if (ownNames.has(this.id)) ownNames.set(this.id, { givenName, middleName, familyName });
    cards.set(this.id, { ...card, ...(ownNames.has(this.id) ? rest : saved) });
    reportChange();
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
