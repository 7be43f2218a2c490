import { useRecordStore } from "@/context/RecordsContext";
import { draftPath, type DraftTags } from "@/logic/tags/tagPaths";
import { newId } from "@/services/newId";

/** Gives a typed path's new levels their records, without storing them. */
export function useDraftTags(): DraftTags {
  const records = useRecordStore();
  return (tree, path) => draftPath(tree, path, newId, records.now());
}
