import { useState } from "react";
import { TagPickerSheet } from "@/components/tags/TagPickerSheet";
import { ActionButton } from "@/components/ui/ActionButton";
import { QuestionSheet } from "@/components/ui/QuestionSheet";
import { UnsavedChangesSheet } from "@/components/ui/UnsavedChangesSheet";
import {
  countHolders,
  coverageAfter,
  coverageOf,
  cycleTag,
  hasTagChanges,
  NO_TAG_CHANGES,
  readTypedTag,
  whoStays,
  withNewPath,
  type TagChanges,
  type TagsOfPeople
} from "@/logic/contacts/bulkTagging";
import { describeHolders, describeStaying, nameTags } from "@/logic/contacts/bulkTagWording";
import { countOf, countPeople } from "@/logic/counting";
import { quoted } from "@/logic/tags/tagNames";
import type { DraftTags } from "@/logic/tags/tagPaths";
import { treeWith, type TagNode, type TagTree } from "@/logic/tags/tagTree";

export interface BulkTagging {
  tree: TagTree;
  people: TagsOfPeople;
  /** What to call a selection of one. */
  onlyName?: string;
  /** Choices from an earlier opening that are not stored yet. */
  initialChanges?: TagChanges;
  draftTags: DraftTags;
  isLoading: boolean;
  /** Returns why not, if the changes can't be saved. */
  onSave: (changes: TagChanges) => string | undefined;
}

interface BulkTagSheetProps extends BulkTagging {
  onClose: () => void;
  /** Called just after `onClose`, when something was saved. */
  onSaved?: () => void;
}

type Question = { about: "leaving" | "staying" } | { about: "typed"; withTyped: TagChanges };

export function BulkTagSheet(props: BulkTagSheetProps) {
  const { people, onlyName, draftTags, isLoading, onClose } = props;
  const [initialChanges] = useState(props.initialChanges ?? NO_TAG_CHANGES);
  const [changes, setChanges] = useState(initialChanges);
  /** Search text that no tap has followed. */
  const [typed, setTyped] = useState("");
  const [error, setError] = useState<string>();
  const [question, setQuestion] = useState<Question>();
  const tree = treeWith(props.tree, changes.created);
  const holders = countHolders(props.tree, people);
  const isChanged = changes !== initialChanges && [changes, initialChanges].some(hasTagChanges);

  function choose(next: TagChanges) {
    setChanges(next);
    setTyped("");
    setError(undefined);
  }

  function choiceFor(node: TagNode) {
    const now = coverageOf(holders.get(node.id), people.length);
    const checked = coverageAfter(changes, node.id, now);
    const onPress = () => choose(cycleTag(changes, node.id, now));
    if (checked === now) {
      return { checked, onPress, detail: describeHolders(tree, node, holders, people.length) };
    }
    if (checked) return { checked, onPress, detail: "Will be added" };
    const staying = whoStays(tree, people, changes, [node.id]);
    const but = staying
      ? `, but ${countOf(staying.count, "stays", "stay")} through tags inside`
      : "";
    return { checked, onPress, detail: `Will be removed${but}` };
  }

  function store(final: TagChanges) {
    const refusal = props.onSave(final);
    setQuestion(undefined);
    setError(refusal);
    if (refusal) return;
    onClose();
    if (hasTagChanges(final)) props.onSaved?.();
  }

  function askOrStore(next: TagChanges) {
    choose(next);
    if (whoStays(treeWith(props.tree, next.created), people, next)) {
      setQuestion({ about: "staying" });
    } else store(next);
  }

  function save() {
    const isTicked = (id: string) =>
      coverageAfter(changes, id, coverageOf(holders.get(id), people.length)) === true;
    const reading = readTypedTag(tree, changes, typed, isTicked, draftTags);
    if (!reading) askOrStore(changes);
    else if ("problem" in reading) setError(reading.problem);
    else if (reading.isSure) askOrStore(reading.changes);
    else setQuestion({ about: "typed", withTyped: reading.changes });
  }

  function backToTags() {
    setQuestion(undefined);
    setTyped("");
  }

  if (question?.about === "leaving") {
    return <UnsavedChangesSheet onStay={backToTags} onLeave={onClose} />;
  }
  if (question?.about === "typed") {
    const { withTyped } = question;
    const name = nameTags(treeWith(props.tree, withTyped.created), withTyped.add.slice(-1));
    const verb = withTyped.created === changes.created ? "Add" : "Create";
    return (
      <QuestionSheet
        key="typed"
        title={`${verb} ${name}?`}
        message={`You typed ${quoted(typed.trim())} but didn't tap a tag.`}
        answers={[
          { label: "Save without it", kind: "second", onPress: () => askOrStore(changes) },
          { label: `${verb} it and save`, onPress: () => askOrStore(withTyped) }
        ]}
        onClose={backToTags}
      />
    );
  }
  const staying = question && whoStays(tree, people, changes);
  if (staying) {
    const remove = [...changes.remove, ...staying.throughIds];
    return (
      <QuestionSheet
        key="staying"
        title="Remove the tags inside too?"
        message={describeStaying(tree, staying, onlyName)}
        answers={[
          { label: "Leave them in those", kind: "second", onPress: () => store(changes) },
          { label: "Take them out of those too", onPress: () => store({ ...changes, remove }) }
        ]}
        onClose={backToTags}
      />
    );
  }

  return (
    <TagPickerSheet
      title={`Tags for ${onlyName ?? countPeople(people.length)}`}
      {...{ tree, choiceFor, error, isLoading }}
      revealIds={[...holders.keys(), ...changes.add]}
      onType={(text) => {
        setTyped(text);
        setError(undefined);
      }}
      onCreate={(path) => choose(withNewPath(changes, draftTags(tree, path)))}
      onClose={isChanged ? () => setQuestion({ about: "leaving" }) : onClose}
      footer={<ActionButton label="Save tags" onPress={save} />}
    />
  );
}
