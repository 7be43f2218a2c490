import type { Template } from "@protocol/records";
import type { Contact } from "@/types/contact";
import type { CardChange, Draft, PersonMark } from "@/types/draft";
import { NO_FILTER } from "@/types/tagFilter";
import { markOf } from "./personMarks";
import { withoutPlaceholders } from "./rendering";

type Edits = Pick<Draft, "cardChanges" | "groupText">;

export const EMPTY_DRAFT: Draft = {
  source: "filter",
  filter: NO_FILTER,
  picks: new Map(),
  body: "",
  templateId: null,
  mode: "individual",
  cardChanges: new Map(),
  groupText: null,
  editedFrom: ""
};

export function pickOnly(contacts: readonly Contact[]): Partial<Draft> {
  return { source: "picked", picks: new Map(contacts.map((each) => [markOf(each), true])) };
}

export function writeBody(draft: Draft, body: string): Partial<Draft> {
  return { body, templateId: body === "" ? null : draft.templateId };
}

/** Hand edits stay as they are, and count as kept for the new text. */
export function adoptTemplate({ id, body }: Template): Partial<Draft> {
  return { body, templateId: id, editedFrom: body };
}

export function countHandEdits({ cardChanges, groupText }: Edits): number {
  const edited = [...cardChanges.values()].filter((change) => change.text !== undefined);
  return edited.length + (groupText === null ? 0 : 1);
}

/** Whether the message was changed after some of its texts were edited by hand. */
export function editsAreBehind(draft: Draft): boolean {
  return draft.editedFrom !== draft.body && countHandEdits(draft) > 0;
}

/** Those who were left out stay left out. */
export function dropHandEdits(draft: Draft): Edits {
  const cardChanges = new Map<PersonMark, CardChange>();
  for (const [mark, { excluded }] of draft.cardChanges) {
    if (excluded !== undefined) cardChanges.set(mark, { excluded });
  }
  return { cardChanges, groupText: null };
}

/** What using `template` would overwrite, which the user must be asked about first. */
export function atStakeFor(draft: Draft, template: Template, templates: readonly Template[]) {
  if (draft.body === template.body) return undefined;
  if (countHandEdits(draft) > 0) return "edits";
  const isSaved = templates.some((each) => each.body === draft.body.trim());
  return draft.body.trim() === "" || isSaved ? undefined : "message";
}

export function changeCard(draft: Draft, mark: PersonMark, change: CardChange): Partial<Draft> {
  const cardChanges = new Map(draft.cardChanges);
  cardChanges.set(mark, { ...cardChanges.get(mark), ...change });
  return { cardChanges, editedFrom: "text" in change ? draft.body : draft.editedFrom };
}

export function groupTextOf({ groupText, body }: Pick<Draft, "groupText" | "body">): string {
  return groupText ?? body.trim();
}

export function removeGroupPlaceholders({ groupText, body }: Draft): Partial<Draft> {
  return groupText === null
    ? { body: withoutPlaceholders(body) }
    : { groupText: withoutPlaceholders(groupText) };
}
