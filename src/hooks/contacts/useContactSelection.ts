import { useFocusEffect } from "expo-router";
import { useState } from "react";
import { BackHandler, Platform } from "react-native";
import { contactIdsAt, contactsAt, keepOnly } from "@/logic/contacts/listOrder";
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

  return {
    selection,
    contactIds: contactIdsAt(directory, chosen),
    hiddenCount: chosen.length - inView.length,
    goneCount: (selection?.size ?? 0) - chosen.length,
    allInView,
    start: () => setSelection(NOBODY_SELECTED),
    stop: () => setSelection(undefined),
    toggle: (contact: Contact) =>
      setSelection((before = NOBODY_SELECTED) =>
        withSelected(before, [contact], !isSelected(before, contact))
      ),
    toggleAll: () =>
      setSelection((before = NOBODY_SELECTED) =>
        withSelected(before, contactsAt(directory, listed), !allInView)
      ),
    keepOnlyInView: () =>
      setSelection(withSelected(NOBODY_SELECTED, contactsAt(directory, inView), true))
  };
}
