import { useStore } from "zustand";
import { useTaggingEngine } from "@/context/TaggingContext";
import { countOf } from "@/logic/counting";

/** The props of `QuestionSheet`, while many tagged contacts have just left the address book. */
export function useMissingContactsQuestion() {
  const engine = useTaggingEngine();
  const count = useStore(engine.store, (state) => state.missingCount);
  if (count === 0) return undefined;

  const keep = () => engine.answerMissing("keep", count);
  const remove = () => engine.answerMissing("remove", count);
  return {
    title: `${countOf(count, "tagged contact")} are missing`,
    message:
      "They're no longer in this phone's address book. If you keep their tags, they'll show " +
      "again when the contacts come back. Removing the tags removes them from your other phones too.",
    answers: [
      { label: "Keep their tags", onPress: keep },
      { label: "Remove their tags", kind: "danger" as const, onPress: remove }
    ],
    onClose: keep
  };
}
