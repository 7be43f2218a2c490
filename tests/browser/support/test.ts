import { test as base, expect } from "@playwright/test";
import { practicePhone } from "./practicePhone";

export { expect };

export const test = base.extend({
  baseURL: ({}, use) => use(process.env.PREVIEW_URL),

  /** Fails the test on any console error or outside request. `allow` a pattern that is expected. */
  faults: async ({}, use) => {
    const seen = [];
    const allowed = [];
    await use({
      allow: (pattern) => allowed.push(pattern),
      watch(page, url) {
        page.on("pageerror", (error) => seen.push(String(error.stack)));
        page.on("console", (message) => {
          const isBlankPageIcon = message.location().url.endsWith("favicon.ico");
          if (message.type() === "error" && !isBlankPageIcon) seen.push(message.text());
        });
        page.on("request", (request) => {
          const address = request.url();
          if (/^(http|ws)/.test(address) && !address.startsWith(url)) seen.push(`Asked ${address}`);
        });
      }
    });
    expect(seen.filter((fault) => !allowed.some((pattern) => pattern.test(fault)))).toEqual([]);
  },

  phone: async ({ page, baseURL, faults }, use) => {
    faults.watch(page, baseURL);
    await use(practicePhone(page, baseURL));
  },

  /** Makes another phone, with storage of its own, optionally against another server. */
  newPhone: async ({ browser, baseURL, faults }, use) => {
    const contexts = [];
    await use(async (url = baseURL) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      faults.watch(page, url);
      return practicePhone(page, url);
    });
    await Promise.all(contexts.map((context) => context.close()));
  }
});
