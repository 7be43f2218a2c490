import type { Page } from "@playwright/test";
import { idOf } from "../../tests/support/builders";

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
    slider: byRole("slider"),
    dialog: byRole("dialog"),
    field: (name: string) => page.getByLabel(name, { exact: true }).filter(shown).last(),
    text: (words: string | RegExp) => page.getByText(words).filter(shown).last(),
    part: (testId: string) => page.getByTestId(testId).filter(shown),
    tagHandle: (path: string) => page.getByTestId(`drag-${idOf(path)}`)
  };
}

export type Controls = ReturnType<typeof controlsOn>;
