import { useState } from "react";
import { contactsAt, type DateSection } from "@/logic/contacts/listOrder";
import type { Contact, Directory } from "@/types/contact";

interface TickedList {
  directory: Directory;
  positions: readonly number[];
  isTicked: (contact: Contact) => boolean;
  /** Changes the ticks as they were when this was rendered, so that a drag can be taken back. */
  setTicked: (contacts: readonly Contact[], ticked: boolean) => void;
}

export type Ticks = ReturnType<typeof useTicks>;

/** Every way to tick the rows of a list: singly, by dragging, and as a range without dragging. */
export function useTicks({ directory, positions, isTicked, setTicked }: TickedList) {
  // Positions of the last two people who were ticked singly, the newer first.
  const [recent, setRecent] = useState({ directory, ticked: [] as number[] });
  const [last, beforeLast] = (recent.directory === directory ? recent.ticked : []).map(
    (position) => (isTickedAt(position) ? positions.indexOf(position) : -1)
  );

  function isTickedAt(position: number) {
    const contact = directory.contacts[position];
    return contact !== undefined && isTicked(contact);
  }

  const rowsBetween = (from: number, to: number) =>
    contactsAt(directory, positions.slice(Math.min(from, to), Math.max(from, to) + 1));
  const forgetRecent = () => setRecent({ directory, ticked: [] });

  function tickRows(from: number, to: number, ticked: boolean) {
    setTicked(rowsBetween(from, to), ticked);
    forgetRecent();
  }

  /** Flips a row, and returns how to carry that on to another or take it all back. */
  function toggle(row: number) {
    const position = positions[row] ?? -1;
    const ticked = !isTickedAt(position);
    setTicked(rowsBetween(row, row), ticked);
    const earlier = recent.directory === directory ? recent.ticked.slice(0, 1) : [];
    setRecent({ directory, ticked: ticked ? [position, ...earlier] : [] });
    return {
      extendTo: (to: number) => tickRows(row, to, ticked),
      takeBack: () => setTicked([], ticked)
    };
  }

  const isSectionTicked = ({ start, end }: DateSection) =>
    isTickedAt(positions[start] ?? -1) && positions.slice(start, end).every(isTickedAt);

  const isRow = (row: number | undefined): row is number => row !== undefined && row >= 0;
  const gap =
    isRow(last) && isRow(beforeLast)
      ? rowsBetween(beforeLast, last).filter((contact) => !isTicked(contact))
      : [];

  return {
    isTicked,
    toggle,
    isSectionTicked,
    toggleSection: (section: DateSection) =>
      tickRows(section.start, section.end - 1, !isSectionTicked(section)),
    /** Ticks from the row that was ticked last, or else from this one. */
    tickUpTo: (row: number) => tickRows(isRow(last) ? last : row, row, true),
    /** The unticked people between the last two ticks. */
    gapCount: gap.length,
    fillGap() {
      setTicked(gap, true);
      forgetRecent();
    }
  };
}
