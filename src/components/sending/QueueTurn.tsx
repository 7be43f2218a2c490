import { AppText } from "@/components/ui/AppText";
import { Callout } from "@/components/ui/Callout";
import { Column, OutlinedCard } from "@/components/ui/Layout";
import { LiveText } from "@/components/ui/LiveText";
import { displayName } from "@/logic/contacts/names";
import { NOT_SYNCED } from "@/logic/sending/batchSummary";
import type { NumberQuestion } from "@/logic/sending/gate";
import { currentPosition } from "@/logic/sending/queue";
import { addresseeOf } from "@/logic/sending/sendItems";
import type { Directory } from "@/types/contact";
import type { PauseCause, QueuePhase, SendBatch, SendItem } from "@/types/sendBatch";
import { Addressee } from "./Addressee";
import { CannotTextNote } from "./CannotTextNote";
import { TextBubble } from "./TextBubble";

const CAUSES = {
  busy: "Another message sheet is still open. Close it, or restart the app, then resume.",
  notStored:
    "Your progress couldn't be saved, so no sheet was opened. Free some space, then resume.",
  unreadable: "The texts of this batch can't be read from this phone's storage.",
  notSynced: NOT_SYNCED,
  noContacts: "These numbers can't be checked without your contacts. Turn access on, then resume."
} as const;

interface QueueTurnProps {
  batch: SendBatch;
  items: readonly SendItem[];
  directory: Directory;
  phase: QueuePhase;
  cause?: PauseCause;
  question?: NumberQuestion;
  waitsForTap: boolean;
}

/** The text whose turn it is, under whatever the queue needs the user to know or answer. */
export function QueueTurn(props: QueueTurnProps) {
  const { batch, items, directory, cause, question } = props;
  const item = items[question?.position ?? currentPosition(batch)];
  const isToGroup = batch.mode === "group" && !question;
  const addressee = item && (isToGroup ? { name: "the group" } : addresseeOf(directory, item));
  const [prompt, hint] = promptFor(props, addressee?.name ?? "this person", item?.phone ?? "");

  return (
    <Column>
      {cause === "unavailable" && <CannotTextNote />}
      {cause && cause !== "unavailable" && <Callout tone="danger" message={CAUSES[cause]} />}
      {prompt && (
        <Column gap="xs">
          <LiveText urgent strong>
            {prompt}
          </LiveText>
          <AppText size="secondary" tone="muted">
            {hint}
          </AppText>
        </Column>
      )}
      {addressee && props.phase !== "draft" && (
        <OutlinedCard>
          <Addressee {...addressee} />
          <TextBubble text={item.renderedText} />
        </OutlinedCard>
      )}
    </Column>
  );
}

function promptFor({ phase, question, waitsForTap }: QueueTurnProps, name: string, number: string) {
  const didItGo = `Did the text to ${name} go?`;
  if (phase === "asking") return [didItGo, "Android doesn't tell apps whether a text went."];
  if (phase === "pausedAsking") {
    return [didItGo, "Its sheet gave no result. Look in your messaging app if you're unsure."];
  }
  if (phase === "gap") {
    const next = waitsForTap ? "Choose Open next to go on." : "This one opens in a moment.";
    return ["The last text was cancelled.", `${next} Stop pauses the batch.`];
  }
  if (!question) return [];
  const { contact, newNumber } = question;
  if (!contact) {
    return [`The contact for ${number} is gone.`, "They were deleted or merged after Preview."];
  }
  if (question.reason === "contactGone") {
    return [`${number} now belongs to ${displayName(contact)}.`, "It had another name at Preview."];
  }
  return [
    `${displayName(contact)}'s number has changed.`,
    `It was ${number}, and ${newNumber ? `is now ${newNumber.phone.number}` : "now they have none"}.`
  ];
}
