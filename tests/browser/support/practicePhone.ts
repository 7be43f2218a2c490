import type { Page } from "@playwright/test";
import type { SessionReply } from "@protocol/api";
import type { RecordLists } from "@protocol/records";
import type { Contact } from "@/types/contact";
import { browserSessionEntries } from "../../support/session";
import { expectAccessible } from "./accessibility";
import { createAccount, liveServerRecords } from "./account";

interface Opening {
  contacts?: readonly Contact[];
  records?: Partial<RecordLists>;
  device?: object;
  session?: SessionReply;
  signedIn?: boolean;
}

/** Drives the practice phone in `page`, served at `url`, through its documented keys. */
export function practicePhone(page: Page, url: string) {
  const read = (key: string) =>
    page.evaluate((name) => JSON.parse(localStorage.getItem(name) ?? "null"), key);
  const write = (entries: Record<string, string>) =>
    page.evaluate((pairs) => {
      for (const [key, text] of pairs) if (text) localStorage.setItem(key, text);
    }, Object.entries(entries));
  const foreground = () =>
    page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));

  const phone = {
    page,
    /** `{ token, user }` once `open` has signed in. */
    session: undefined as SessionReply | undefined,

    /**
     * Opens `route` with contacts access granted, signed in to a new account that holds `records`.
     * Pass another phone's `session` to share its account, or `signedIn: false`. Without
     * `contacts`, the address book is the sample one.
     */
    async open(
      route: string,
      { contacts, records, device, session, signedIn = true }: Opening = {}
    ) {
      if (signedIn) phone.session = session ?? (await createAccount(url, records));
      await page.goto(`${url}/theme.js`);
      await write({
        ...(signedIn && browserSessionEntries(phone.session!)),
        "practice.addressBook": JSON.stringify(contacts),
        "practice.device": JSON.stringify({ contactsAccess: "granted", ...device })
      });
      await page.goto(url + route);
    },

    /** Changes the address book outside the app, then returns to the app. */
    async setContacts(contacts: readonly Contact[]) {
      await write({ "practice.addressBook": JSON.stringify(contacts) });
      await foreground();
    },

    /** The browser's own Back button. Unlike `page.goBack`, it allows for the page to stay. */
    async pressBack() {
      const browser = await page.context().newCDPSession(page);
      const { entries, currentIndex } = await browser.send("Page.getNavigationHistory");
      await browser.send("Page.navigateToHistoryEntry", { entryId: entries[currentIndex - 1]!.id });
    },

    foreground,
    addressBook: () => read("practice.addressBook"),
    sheets: async () => (await read("practice.sheets")) ?? [],
    serverRecords: () => liveServerRecords(url, phone.session!),
    expectAccessible: () => expectAccessible(page),
    button: (name: string | RegExp) => page.getByRole("button", { name, exact: true }),
    tab: (name: string | RegExp) => page.getByRole("tab", { name })
  };
  return phone;
}
