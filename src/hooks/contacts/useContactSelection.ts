import { useFocusEffect } from "expo-router";
import { useState } from "react";
import { BackHandler, Platform } from "react-native";
import { useTicks } from "@/components/contacts/useTicks";
import { contactsAt, keepOnly } from "@/logic/contacts/listOrder";
import {
  isSelected,
  NOBODY_SELECTED,
  selectedPositions,
  withSelected,
  type Selection
} from "@/logic/contacts/selection";
import type { Contact, Directory } from "@/types/contact";

const NOBODY: readonly number[] = [];

/** A selection outlasts searches, filters and address-book changes, and counts whom they hid. */
export function useContactSelection(directory: Directory, listed: readonly number[]) {
  const [selection, setSelection] = useState<Selection>();
  const selecting = selection !== undefined;

  useFocusEffect(() => {
    if (!selecting || Platform.OS !== "android") return;
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      setSelection(undefined);
      return true;
    });
    return () => back.remove();
  });

  const chosen = selection ? selectedPositions(selection, directory) : NOBODY;
  const inView = selection ? keepOnly(chosen, listed, directory) : NOBODY;
  const allInView = listed.length > 0 && inView.length === listed.length;

  const isTicked = (contact: Contact) => selection !== undefined && isSelected(selection, contact);
  const setTicked = (contacts: readonly Contact[], ticked: boolean) =>
    setSelection(withSelected(selection ?? NOBODY_SELECTED, contacts, ticked));

  return {
    selecting,
    ticks: useTicks({ directory, positions: listed, isTicked, setTicked }),
    contacts: contactsAt(directory, chosen),
    hiddenCount: chosen.length - inView.length,
    goneCount: (selection?.size ?? 0) - chosen.length,
    allInView,
    start: () => setSelection(NOBODY_SELECTED),
    stop: () => setSelection(undefined),
    toggleAll: () => setTicked(contactsAt(directory, listed), !allInView),
    keepOnlyInView: () =>
      setSelection(withSelected(NOBODY_SELECTED, contactsAt(directory, inView), true))
  };
}
