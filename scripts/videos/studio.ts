import { chromium, type Browser, type Page } from "@playwright/test";
import { practicePhone } from "../../tests/browser/support/practicePhone";
import { findChromium } from "../chromium";
import { startThrowawayPreview } from "../serverProcess";
import { controlsOn, type Controls } from "./controls";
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

/** How things stand when the picture starts. */
export interface Setting {
  tags?: TaggedPeople;
  /** Runs off camera, from Contacts. */
  prepare?: (on: Controls) => Promise<void>;
}

// Seen on a real phone, the practice label would wrongly say that no texts go out.
const AS_ON_A_PHONE = "[role=banner] { display: none } * { outline: none !important }";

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
  const records = realtorRecords(setting.tags ?? REALTOR_TAGS);
  await practicePhone(page, studio.url).open("/contacts", { records });
  await page.addStyleTag({ content: AS_ON_A_PHONE });
  await on.button(/^Aaliyah Brooks, .*VIP/).waitFor();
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
