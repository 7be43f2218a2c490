import { chromium, type Browser, type Page } from "@playwright/test";
import type { Contact } from "@/types/contact";
import { createAccount } from "../../tests/browser/support/account";
import { practicePhone } from "../../tests/browser/support/practicePhone";
import { idOf } from "../../tests/support/builders";
import { findChromium } from "../chromium";
import { startThrowawayPreview } from "../serverProcess";
import { REALTOR_TAGS, realtorRecords, type TaggedPeople } from "./realtor";

export interface Studio {
  browser: Browser;
  url: string;
}

export interface Lens {
  viewport: { width: number; height: number };
  deviceScaleFactor: number;
  colorScheme?: "light" | "dark";
}

type Role = Parameters<Page["getByRole"]>[0];

/** Finds a control by its spoken label, or by the part of that before a comma. */
export function controlsOn(page: Page) {
  // An open sheet comes last in the page, so its control wins over one behind it.
  const byRole = (role: Role) => (name: string | RegExp) =>
    page
      .getByRole(role, { name: typeof name === "string" ? RegExp(`^${name}(,|$)`) : name })
      .last();
  const shown = { visible: true };

  return {
    button: byRole("button"),
    checkbox: byRole("checkbox"),
    radio: byRole("radio"),
    tab: byRole("tab"),
    toggle: byRole("switch"),
    slider: byRole("slider"),
    dialog: byRole("dialog"),
    field: (name: string) => page.getByLabel(name, { exact: true }).filter(shown).last(),
    text: (words: string | RegExp) => page.getByText(words).filter(shown).last(),
    part: (testId: string) => page.getByTestId(testId).filter(shown),
    tagHandle: (path: string) => page.getByTestId(`drag-${idOf(path)}`)
  };
}

export type Controls = ReturnType<typeof controlsOn>;

/** How things stand when the picture starts. */
export interface Setting {
  tags?: TaggedPeople;
  /** The address book, if not the practice one. */
  contacts?: readonly Contact[];
  /** The account's, for a scene that shows it. */
  email?: string;
  /** Runs off camera, from Contacts. */
  prepare?: (on: Controls) => Promise<void>;
}

// Seen on a real phone, the practice label would wrongly say that no texts go out.
const AS_ON_A_PHONE = "[role=banner] { display: none } * { outline: none !important }";

// Filming is slower than the film. So that Undo, notices and the wait after a cancelled sheet last
// as long on film as on a phone, timers of two seconds or more run only in `passTime`.
const HOLD_LONG_TIMERS = `{
  const { setTimeout: start, clearTimeout: stop } = window;
  const held = new Map();
  window.setTimeout = (run, wait, ...rest) => {
    if (!(wait >= 2000)) return start(run, wait, ...rest);
    const id = start(() => {});
    held.set(id, { left: wait, run: () => run(...rest) });
    return id;
  };
  window.clearTimeout = (id) => held.delete(id) || stop(id);
  window.passTime = (milliseconds) => {
    for (const [id, timer] of [...held]) {
      timer.left -= milliseconds;
      if (timer.left <= 0 && held.delete(id)) timer.run();
    }
  };
}`;

export async function passTime(page: Page, seconds: number): Promise<void> {
  await page.evaluate(`passTime(${1000 * seconds})`);
}

/** Serves the browser build, with throwaway data, for as long as `work` takes. */
export async function inStudio(work: (studio: Studio) => Promise<void>): Promise<void> {
  const executablePath = findChromium();
  const preview = await startThrowawayPreview();
  try {
    const browser = await chromium.launch({ executablePath });
    await work({ browser, url: preview.url }).finally(() => browser.close());
  } finally {
    await preview.stop();
  }
}

/** A fresh practice phone, signed in to the realtor's account. */
export async function setScene(studio: Studio, lens: Lens, setting: Setting): Promise<Page> {
  const page = await studio.browser.newPage({ ...lens, locale: "en-US" });
  const on = controlsOn(page);
  const { tags = REALTOR_TAGS, contacts, email } = setting;
  const session = await createAccount(studio.url, realtorRecords(tags, contacts), email);
  await page.addInitScript(HOLD_LONG_TIMERS);
  await practicePhone(page, studio.url).open("/contacts", { contacts, session });
  await page.addStyleTag({ content: AS_ON_A_PHONE });
  await on.button("VIP" in tags ? /^Aaliyah Brooks, .*VIP/ : "Tag your first people").waitFor();
  await setting.prepare?.(on);
  return page;
}

/** A picture of the page once it has stopped changing. */
export async function stillPicture(page: Page): Promise<Buffer> {
  let earlier = await page.screenshot();
  for (let tries = 0; tries < 50; tries += 1) {
    await page.waitForTimeout(150);
    const picture = await page.screenshot();
    if (picture.equals(earlier)) return picture;
    earlier = picture;
  }
  throw new Error("The screen never stopped moving.");
}
