import { buildTagTree } from "@/logic/tags/tagTree";
import { planUndo, undoStepFor } from "@/logic/tags/undoRules";

/** Commits as a screen does, and gives the function that its Undo would run. */
export function commitUndoably(records, edits) {
  const tree = () =>
    buildTagTree(Array.from(records.entries("tags").values(), (one) => one.record));
  const step = undoStepFor(edits, records, tree());
  records.commit(edits);
  return () => records.commit(planUndo(step, records, tree()).edits);
}
