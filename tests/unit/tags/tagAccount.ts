import { createStore } from "zustand/vanilla";
import { buildDirectory } from "@/logic/contacts/directory";
import { matchFilter } from "@/logic/filter/matchFilter";
import { deleteTag, mergeTag } from "@/logic/tags/tagRemoval";
import { createTag, editTag, moveTag } from "@/logic/tags/tagRules";
import { isKept } from "@/logic/matching/cards";
import { planUndo, undoStepFor } from "@/logic/tags/undoRules";
import { openRecordStore } from "@/services/records/recordStore";
import { openScopedStorage } from "@/services/storage/scopedStorage";
import { openTaggingEngine } from "@/services/tagging/taggingEngine";
import { NO_FILTER } from "@/types/tagFilter";
import { memoryKeyValueStore } from "../../support/memoryKeyValueStore";
import { onTestFinished } from "vitest";

/** "A(B(C), D)". */
export function outlineOf(nodes) {
  const describe = ({ name, children }) =>
    name + (children.length ? `(${outlineOf(children)})` : "");
  return nodes.map(describe).join(", ");
}

/** The real record store and tag index. Each action answers with its result and its `undo`. */
export async function openTagAccount({ tags = [], links = [], contacts = [], phone = undefined }) {
  const storage = phone?.storage ?? (await openScopedStorage(memoryKeyValueStore(), "test"));
  const records = phone?.records ?? openRecordStore(storage, "user");
  records.commit({ tags, contactTags: links });
  const directory = buildDirectory(contacts);
  const book = createStore(() => ({ status: "ready", access: "granted", region: "US", directory }));
  const engine = openTaggingEngine(records, storage, book);
  onTestFinished(engine.start());
  if (phone) phone.settleBeforePush = engine.settleBeforePush;

  const index = () => engine.store.getState().index;
  const tree = () => index().tree;
  const liveLinks = () => records.live("contactTags");
  const linksInUse = () => records.all("contactTags").filter(isKept);

  function apply(result) {
    if (!result.ok) return result;
    const step = undoStepFor(result.edits, records, tree());
    records.commit(result.edits);
    function undo() {
      const { edits, notes } = planUndo(step, records, tree());
      records.commit(edits);
      return notes;
    }
    return { ...result, undo };
  }

  return {
    records,
    index,
    tree,
    apply,
    linkEdits: engine.linkEdits,
    outline: () => outlineOf(tree().roots),
    linkIds: () =>
      liveLinks()
        .map((link) => link.id)
        .sort(),
    matching: (filter) =>
      matchFilter(index(), { ...NO_FILTER, ...filter }).map(
        (position) => directory.contacts[position].deviceContactId
      ),
    /** Every live or parked record, without its stamp. */
    snapshot: () =>
      [...records.live("tags"), ...linksInUse()]
        .map(({ updatedAt, ...fields }) => JSON.stringify(fields, Object.keys(fields).sort()))
        .sort(),
    create: (id, name, parentId = null) =>
      apply(createTag(tree(), { id, name, parentId, now: records.now() })),
    edit: (id, name, parentId = tree().nodes.get(id)?.parentId) =>
      apply(editTag(tree(), id, { name, parentId })),
    move: (id, parentId, position?) => apply(moveTag(tree(), id, { parentId, position })),
    merge: (id, targetId) => apply(mergeTag(tree(), linksInUse(), id, targetId)),
    remove: (id, children, keepsPeople?) =>
      apply(deleteTag(tree(), linksInUse(), id, children, keepsPeople)),
    tag: (contactIds, add, remove = []) =>
      apply({ ok: true, edits: engine.linkEdits(contactIds, { add, remove }) })
  };
}
