import type { Template } from "@protocol/records";
import type { Contact } from "@/types/contact";
import type { CardChange, Draft, PersonMark } from "@/types/draft";
import { NO_FILTER, type TagFilter } from "@/types/tagFilter";
import { markOf } from "./personMarks";
import { withoutPlaceholders } from "./rendering";

const NO_CHANGES = { cardChanges: new Map(), groupText: null, replaces: null };
const PICKED = ["picked"];

export const EMPTY_DRAFT: Draft = {
  ...NO_CHANGES,
  source: "filter",
  filter: NO_FILTER,
  picks: new Map(),
  pickedWithout: [],
  body: "",
  templateId: null,
  mode: "individual",
  editedFrom: "",
  editedFor: []
};

export function audienceKey({ source, filter }: Pick<Draft, "source" | "filter">): string[] {
  if (source === "picked") return PICKED;
  const included = filter.untagged ? [...filter.tagIds, "untagged"] : [...filter.tagIds];
  return included.length > 0 ? included : filter.withoutIds.map((tagId) => `without ${tagId}`);
}

/** It is still the same audience after a tag is added, but not after one is taken away. */
function isSameAudience(draft: Draft): boolean {
  const key = audienceKey(draft);
  return draft.editedFor.every((part) => key.includes(part));
}

/** Runs of three letters, which unlike words also work for scripts without spaces. */
function trigramsOf(body: string): Set<string> {
  const text = withoutPlaceholders(body).toLowerCase();
  return new Set(Array.from({ length: text.length - 2 }, (_, at) => text.slice(at, at + 3)));
}

/** A corrected or extended message counts as the same. One that is over half rewritten doesn't. */
function isSameMessage(before: string, now: string): boolean {
  if (before === now) return true;
  const [old, current] = [trigramsOf(before), trigramsOf(now)];
  const shared = [...old].filter((piece) => current.has(piece)).length;
  return shared * 2 >= Math.min(old.size, current.size);
}

function dropFromCards({ cardChanges }: Draft, dropped: CardChange) {
  return { cardChanges: withChanges(cardChanges, cardChanges.keys(), () => dropped) };
}

function withChanges(
  cardChanges: Draft["cardChanges"],
  marks: Iterable<PersonMark>,
  changeOf: (mark: PersonMark) => CardChange | null | undefined
) {
  const next = new Map(cardChanges);
  for (const mark of marks) {
    const change = changeOf(mark);
    const fields = change === null ? [] : Object.entries({ ...next.get(mark), ...change });
    const kept = fields.filter(([, value]) => value !== undefined);
    if (kept.length > 0) next.set(mark, Object.fromEntries(kept));
    else next.delete(mark);
  }
  return next;
}

/**
 * The draft without the changes that were made for another audience or message. They stay stored
 * until the next change is made, so a slip on a tag's pill loses nothing. Hand edits are never
 * dropped for a new message alone, because the user is asked about them.
 */
export function currentDraft(draft: Draft): Draft {
  if (!isSameAudience(draft)) return { ...draft, ...NO_CHANGES };
  if (draft.cardChanges.size === 0 || countHandEdits(draft) > 0) return draft;
  if (isSameMessage(draft.editedFrom, draft.body)) return draft;
  return { ...draft, ...dropFromCards(draft, { excluded: undefined, putBack: undefined }) };
}

/** How many people were left out of this audience by hand, before the message was rewritten. */
export function countEarlierLeaveOuts(draft: Draft): number {
  if (!isSameAudience(draft) || currentDraft(draft) === draft) return 0;
  return [...draft.cardChanges.values()].filter((change) => change.excluded).length;
}

/** Keeps Preview's changes for the message as it is now. A Put back ends if it was rewritten. */
export function keepChanges(draft: Draft): Draft {
  const isSame = isSameMessage(draft.editedFrom, draft.body);
  const kept = isSame ? draft : { ...draft, ...dropFromCards(draft, { putBack: undefined }) };
  return { ...kept, editedFrom: draft.body };
}

function readyToChange(draft: Draft): Draft {
  return { ...currentDraft(draft), editedFrom: draft.body, editedFor: audienceKey(draft) };
}

/** Each change is laid over what that card has. Null drops all of it. */
export function changeCards(
  draft: Draft,
  changes: ReadonlyMap<PersonMark, CardChange | null>
): Draft {
  const ready = readyToChange(draft);
  const changeOf = (mark: PersonMark) => changes.get(mark);
  return { ...ready, cardChanges: withChanges(ready.cardChanges, changes.keys(), changeOf) };
}

/** With no text, or the message's own, the group's text is no longer edited. */
export function editGroupText(draft: Draft, text?: string): Draft {
  const groupText = text === undefined || text === draft.body.trim() ? null : text;
  return { ...readyToChange(draft), groupText };
}

/** After an edit from Preview the contact is surely the same person, however much was changed. */
export function followEdit(draft: Draft, before: Contact, after: Contact): Draft {
  const [from, to] = [markOf(before), markOf(after)];
  if (from === to) return draft;
  const picks = new Map(draft.picks);
  if (picks.delete(from)) picks.set(to, true);
  const { text, excluded, number } = draft.cardChanges.get(from) ?? {};
  // A Leave out also stays under the old mark, so that a duplicate of them stays out too.
  const left = excluded ? { text: undefined, number: undefined } : null;
  const moved = (mark: PersonMark) => (mark === to ? { text, excluded, number } : left);
  return { ...draft, picks, cardChanges: withChanges(draft.cardChanges, [from, to], moved) };
}

export function leftOutTagIds({ source, filter, pickedWithout }: Draft): readonly string[] {
  return source === "picked" ? pickedWithout : filter.withoutIds;
}

const picksOf = (people: readonly Contact[]): Draft["picks"] =>
  new Map(people.map((each) => [markOf(each), true]));

/** Ticking and unticking on the Send tab adjusts the audience, so the changes in Preview stay. */
export function adjustPicks(draft: Draft, people: readonly Contact[]): Draft {
  return {
    ...(isSameAudience(draft) ? draft : currentDraft(draft)),
    source: "picked",
    picks: picksOf(people),
    pickedWithout: leftOutTagIds(draft),
    editedFor: PICKED
  };
}

/** People who were chosen on another screen. Unless they are the same ones, this starts clean. */
export function draftForPeople(
  draft: Draft,
  people: readonly Contact[],
  filter = NO_FILTER
): Draft {
  const picks = picksOf(people);
  const isSame =
    draft.source === "picked" &&
    picks.size === draft.picks.size &&
    [...picks.keys()].every((mark) => draft.picks.has(mark));
  const start = isSame ? draft : { ...draft, ...NO_CHANGES, editedFor: PICKED };
  return { ...start, source: "picked", picks, pickedWithout: filter.withoutIds };
}

/** A filter that was set on another screen. Unless it has the same tags, this starts clean. */
export function draftForFilter(draft: Draft, filter: TagFilter): Draft {
  const next: Draft = { ...draft, source: "filter", filter };
  const isSame = isSameAudience(next) && audienceKey(next).length === draft.editedFor.length;
  return isSame ? next : { ...next, ...NO_CHANGES };
}

export interface EarlierSend {
  people: readonly Contact[];
  mode: Draft["mode"];
  body?: string;
  choices?: ReadonlyMap<Contact, CardChange>;
  replaces?: string;
}

/** A draft for the people of a batch. With no body of its own, it keeps the one being written. */
export function draftAgain(draft: Draft, send: EarlierSend) {
  const { people, mode, body, choices = [], replaces } = send;
  const message =
    body === undefined ? { body: draft.body, templateId: draft.templateId } : { body };
  const changes = [...choices].map(([contact, change]) => [markOf(contact), change] as const);
  const clean = draftForPeople({ ...EMPTY_DRAFT, ...message, mode }, people);
  return { ...changeCards(clean, new Map(changes)), replaces: replaces ?? null };
}

export function writeBody(draft: Draft, body: string): Draft {
  return { ...draft, body, templateId: body === "" ? null : draft.templateId };
}

export function applyTemplate(draft: Draft, { id, body }: Template): Draft {
  return { ...draft, body, templateId: id };
}

export function countHandEdits({ cardChanges, groupText }: Draft): number {
  let count = groupText === null ? 0 : 1;
  for (const change of cardChanges.values()) if (change.text !== undefined) count += 1;
  return count;
}

/** Whether the message was changed after some of its texts were edited by hand. */
export function editsAreBehind(draft: Draft): boolean {
  return draft.editedFrom !== draft.body && countHandEdits(draft) > 0;
}

export function dropHandEdits(draft: Draft): Draft {
  return { ...draft, ...dropFromCards(draft, { text: undefined }), groupText: null };
}

/** What using `template` would overwrite, which the user must be asked about first. */
export function lostByUsing(draft: Draft, template: Template, templates: readonly Template[]) {
  const isAsEdited = draft.editedFrom === template.body && draft.body === template.body;
  if (!isAsEdited && countHandEdits(currentDraft(draft)) > 0) return "edits";
  const written = draft.body.trim();
  const isSaved = [template, ...templates].some((each) => each.body.trim() === written);
  return written === "" || isSaved ? undefined : "message";
}

/** The words that go out, before any placeholder is filled in. */
export function messageOf({ mode, groupText, body }: Pick<Draft, "mode" | "groupText" | "body">) {
  return mode === "group" ? (groupText ?? body.trim()) : body;
}

/** Applies a fix to the message. It counts as the same one, so no edit or leave-out is affected. */
export function correctMessage(draft: Draft, correct: (text: string) => string): Draft {
  const { mode, groupText } = currentDraft(draft);
  if (mode === "group" && groupText !== null) return { ...draft, groupText: correct(groupText) };
  const body = correct(draft.body);
  return { ...draft, body, editedFrom: draft.editedFrom === draft.body ? body : draft.editedFrom };
}
