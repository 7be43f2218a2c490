import { aContact, aLink, idOf, someTags } from "../../support/builders";
import { openTagAccount } from "./tagAccount";

export const ana = aContact("Ana", "+12025550101");
export const bob = aContact("Bob", "+12025550102");
export const cy = aContact("Cy", "+12025550103");
export const onAnotherPhone = aContact("Zed", "+12025550199");

/** `links` pairs a tag's path with a contact. */
export const open = (paths, links = []) =>
  openTagAccount({
    tags: someTags(...paths),
    links: links.map(([path, contact]) => aLink(path, contact)),
    contacts: [ana, bob, cy]
  });
export const peopleIn = (account, path) => account.matching({ tagIds: [idOf(path)] });
