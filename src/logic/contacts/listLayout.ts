import type { DateSection } from "./listOrder";

export interface ListShape {
  rowCount: number;
  sections: readonly DateSection[];
  /** Heights, in points. The header is whatever scrolls away above the first row. */
  header: number;
  heading: number;
  row: number;
}

/** Where a row is in the list. The first row of a section holds its heading too. */
export function rowFrame({ sections, header, heading, row }: ListShape, index: number) {
  const headingsAbove = sections.filter(({ start }) => start < index).length;
  const hasHeading = sections.some(({ start }) => start === index);
  return {
    index,
    offset: header + index * row + headingsAbove * heading,
    length: row + (hasHeading ? heading : 0)
  };
}

/** The row nearest to a point of the list, and the section whose heading the point is on, if any. */
export function rowAtPoint(shape: ListShape, y: number): { index: number; section?: DateSection } {
  let belowHeadings = y - shape.header;
  for (const section of shape.sections) {
    const intoSection = belowHeadings - section.start * shape.row;
    if (intoSection < 0) break;
    if (intoSection < shape.heading) return { index: section.start, section };
    belowHeadings -= shape.heading;
  }
  const index = Math.floor(belowHeadings / shape.row);
  return { index: Math.max(0, Math.min(index, shape.rowCount - 1)) };
}
