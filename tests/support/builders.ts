import { createHash } from "node:crypto";
import { contactTagId } from "@protocol/records";
import type { Contact } from "@/types/contact";

export const DAY = 24 * 60 * 60 * 1000;
export const LONG_AGO = "2026-01-01T00:00:00.000Z";

const synced = { userId: "", updatedAt: LONG_AGO, deleted: false };

/** The same UUID for the same words, so that tests can name records instead of holding ids. */
export function idOf(words: string) {
  const hex = createHash("md5").update(words).digest("hex");
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})/, "$1-$2-4$3-8$4-");
}

/** `aContact("Ana Diaz", "+12025550101")`. The name is also the id. */
export function aContact(name: string, number?: string, fields = {}) {
  const [firstName, ...rest] = name.split(" ");
  return {
    deviceContactId: name,
    firstName,
    lastName: rest.join(" ") || undefined,
    phones: number ? [{ label: "mobile", number }] : [],
    emails: [],
    ...fields
  };
}

/** `aTag("Clients>Hot")` is Hot inside Clients. Its id is `idOf("Clients>Hot")`. */
export function aTag(path: string, fields = {}) {
  const names = path.split(">");
  return {
    id: idOf(path),
    name: names.at(-1)!,
    parentId: names.length > 1 ? idOf(names.slice(0, -1).join(">")) : null,
    sortIndex: 0,
    createdAt: LONG_AGO,
    ...synced,
    ...fields
  };
}

/** Tags in the order given. */
export function someTags(...paths: string[]) {
  return paths.map((path, index) => aTag(path, { sortIndex: (index + 1) * 1000 }));
}

/** Tags a contact whose first number is written in E.164. */
export function aLink(tagPath: string, contact: Contact, fields = {}) {
  const tagId = idOf(tagPath);
  const contactKey = `${contact.deviceContactId}|${contact.phones[0]?.number ?? ""}`;
  return {
    id: contactTagId(tagId, contactKey),
    tagId,
    contactKey,
    nameHint: null,
    ...synced,
    ...fields
  };
}

export function aCategory(name: string, fields = {}) {
  return { id: idOf(name), name, sortIndex: 0, ...synced, ...fields };
}

export function aTemplate(title: string, body: string, fields = {}) {
  return { id: idOf(title), categoryId: null, title, body, sortIndex: 0, ...synced, ...fields };
}
