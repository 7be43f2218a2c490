import { browserSessionEntries } from "../../support/session";
import { expectAccessible } from "./accessibility";
import { createAccount, liveServerRecords } from "./account";

/** Drives the practice phone in `page`, served at `url`, through its documented keys. */
export function practicePhone(page, url) {
  const read = (key) => page.evaluate((name) => JSON.parse(localStorage.getItem(name)), key);
  const write = (entries) =>
    page.evaluate((pairs) => {
      for (const [key, text] of pairs) if (text) localStorage.setItem(key, text);
    }, Object.entries(entries));
  const foreground = () =>
    page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));

  const phone = {
    page,
    /** `{ token, user }` once `open` has signed in. */
    session: undefined,

    /**
     * Opens `route` with contacts access granted, signed in to a new account that holds `records`.
     * Pass another phone's `session` to share its account, or `signedIn: false`. Without
     * `contacts`, the address book is the sample one.
     */
    async open(route, { contacts, records, device, session, signedIn = true } = {}) {
      if (signedIn) phone.session = session ?? (await createAccount(url, records));
      await page.goto(`${url}/theme.js`);
      await write({
        ...(signedIn && browserSessionEntries(phone.session)),
        "practice.addressBook": JSON.stringify(contacts),
        "practice.device": JSON.stringify({ contactsAccess: "granted", ...device })
      });
      await page.goto(url + route);
    },

    /** Changes the address book outside the app, then returns to the app. */
    async setContacts(contacts) {
      await write({ "practice.addressBook": JSON.stringify(contacts) });
      await foreground();
    },

    foreground,
    addressBook: () => read("practice.addressBook"),
    sheets: async () => (await read("practice.sheets")) ?? [],
    serverRecords: () => liveServerRecords(url, phone.session),
    expectAccessible: () => expectAccessible(page),
    button: (name) => page.getByRole("button", { name, exact: true }),
    tab: (name) => page.getByRole("tab", { name })
  };
  return phone;
}
