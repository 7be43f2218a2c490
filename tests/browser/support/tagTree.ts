import { expect } from "@playwright/test";
import { idOf } from "../../support/builders";
import { mouseOn, slide } from "./pointers";

const ZONES = { before: 0.12, inside: 0.5, after: 0.88 };

/** The Tags tab. Tags are named by their path in `someTags`. */
export function tagTreeOn(page, pointer = mouseOn(page)) {
  const list = page.getByTestId("tag-tree");
  const handle = (path) => page.getByTestId(`drag-${idOf(path)}`);
  let at;

  async function pointOn(path, zone = "inside") {
    const { x, y, width, height } = await handle(path).boundingBox();
    return { x: x + width / 2, y: y + height * ZONES[zone] };
  }

  const tree = {
    list,
    handle,
    row: (label) => list.getByRole("button", { name: new RegExp(`^${label}, `) }),

    /** Each row on show is its name after a dash for each level above it. */
    async expectRows(expected) {
      const read = () =>
        list.getByRole("button", { name: /, level \d/ }).evaluateAll((rows) =>
          rows.map((row) => {
            const level = Number(/, level (\d+)/.exec(row.ariaLabel)[1]);
            return "-".repeat(level - 1) + row.firstChild.textContent;
          })
        );
      await expect.poll(read).toEqual(expected);
    },

    async choose(label, command) {
      await list.getByRole("button", { name: `Actions for ${label}`, exact: true }).click();
      await page.getByRole("dialog").getByRole("button", { name: command, exact: true }).click();
    },

    async grab(path) {
      await handle(path).hover();
      await pointer.press((at = await pointOn(path)));
      await expect(page.getByText("Drop it on a tag")).toBeVisible();
      await pointer.moveTo({ x: at.x, y: at.y + 2 });
    },
    async dragTo(y) {
      await slide(pointer, at, (at = { x: at.x, y }));
    },
    dragOver: async (path, zone?) => tree.dragTo((await pointOn(path, zone)).y),
    async drop() {
      await pointer.lift();
      await expect(page.getByTestId("drop-caption")).toBeHidden();
    }
  };
  return tree;
}
