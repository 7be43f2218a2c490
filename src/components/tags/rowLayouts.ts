import type { TreeRow } from "@/logic/tags/treeRows";

export type RowLayouts = ReturnType<typeof trackRowLayouts>;

/**
 * Where each row is, although names wrap and text scales. A row not yet drawn is taken to be as
 * short as the shortest so far, which lets the list jump to any row without drawing those between.
 */
export function trackRowLayouts(usualHeight: number, firstTop: number) {
  const heights = new Map<string, number>();
  let shortest: number | undefined;
  let known: { rows: ArrayLike<TreeRow>; tops: number[] } | undefined;

  const heightOf = (row: TreeRow) => heights.get(row.node.id) ?? shortest ?? usualHeight;

  return {
    heightOf,

    noteHeight(id: string, height: number) {
      // Rows in a hidden tab report a height of 0.
      if (height === 0) return;
      if (height !== (heights.get(id) ?? shortest)) known = undefined;
      shortest = Math.min(height, shortest ?? height);
      heights.set(id, height);
    },

    layoutOf(rows: ArrayLike<TreeRow>, index: number) {
      if (known?.rows !== rows) known = { rows, tops: [firstTop] };
      const { tops } = known;
      while (tops.length <= index) tops.push(tops.at(-1)! + heightOf(rows[tops.length - 1]!));
      return { index, offset: tops[index]!, length: heightOf(rows[index]!) };
    }
  };
}
