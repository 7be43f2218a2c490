import { router, useIsFocused } from "expo-router";
import { useState } from "react";
import { z } from "zod";
import { useStore } from "zustand";
import { useAccountStorage } from "@/context/RecordsContext";
import { useNotFound } from "@/context/TaggingContext";
import { useWhileFocused } from "@/hooks/shell/useWhileFocused";
import { openStoredState } from "@/services/storage/storedState";

/** The note comes back only if more than this go missing, as when an account is switched off. */
const FEW_MORE = 5;
const schema = z.object({ toldOf: z.number().optional() });

/** The props of `NotFoundNote`, until the user has opened the list or closed the note. */
export function useNotFoundNote() {
  const storage = useAccountStorage();
  const [note] = useState(() => openStoredState(storage, "notFoundNote", schema, {}));
  const toldOf = useStore(note, (state) => state.toldOf);
  const count = useWhileFocused(useNotFound(useIsFocused()).length);
  if (count <= (toldOf === undefined ? 0 : toldOf + FEW_MORE)) return undefined;

  const onDismiss = () => note.setState({ toldOf: count });
  function onOpen() {
    onDismiss();
    router.push("/not-found-here");
  }
  return { count, onOpen, onDismiss };
}
