import { expect, type Page } from "@playwright/test";
import type Axe from "axe-core";
import { readFileSync } from "node:fs";

declare const axe: typeof Axe;

const axeSource = readFileSync(require.resolve("axe-core/axe.min.js"), "utf8");

/** Runs axe on what is showing, in the light theme and then the dark one. */
export async function expectAccessible(page: Page) {
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axeSource);
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    const violations = await page.evaluate(async (scheme) => {
      // Lets the theme change and any pressed look wear off before colours are measured.
      await new Promise((resolve) => setTimeout(resolve, 100));
      const rules = scheme === "dark" ? { runOnly: ["color-contrast"] } : {};
      const { violations } = await axe.run({ ...rules, resultTypes: ["violations"] });
      return violations.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`)
      );
    }, colorScheme);
    expect(violations, `axe, in the ${colorScheme} theme`).toEqual([]);
  }
}
