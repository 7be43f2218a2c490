import { contactTagId, type ContactTag, type Tag } from "@protocol/records";
import type { RecordDraft } from "@/types/recordEdits";
import { traceMerges } from "./tagMerges";
import { liveTagId, type TagTree } from "./tagTree";

// One phone may use a tag while another, offline or not yet synced, deletes or merges it.

/** A link to a tag that has gone moves to the tag that it was merged into, or else is parked. */
export function moveLateLink(tree: TagTree, link: ContactTag): RecordDraft<"contactTags">[] {
  const tagId = liveTagId(tree, link.tagId);
  const left = { ...link, deleted: true, parked: tagId ? undefined : true };
  return tagId ? [{ ...link, id: contactTagId(tagId, link.contactKey), tagId }, left] : [left];
}

/** Brings back each tag that one phone deleted before another merged a tag into it. */
export function reviveMergeTargets({ records, forwards }: TagTree): RecordDraft<"tags">[] {
  const merged = records.filter((tag) => tag.deleted && tag.mergedInto);
  const stranded = merged.filter(({ id }) => !forwards.has(id));
  if (stranded.length === 0) return [];
  const { ends } = traceMerges(new Map(merged.map((tag) => [tag.id, tag])));
  const isWanted = ({ id, updatedAt }: Tag) =>
    stranded.some((tag) => ends.get(tag.id) === id && tag.updatedAt > updatedAt);
  return records
    .filter((tag) => tag.deleted && !tag.mergedInto && isWanted(tag))
    .map((tag) => ({ ...tag, deleted: false }));
}
