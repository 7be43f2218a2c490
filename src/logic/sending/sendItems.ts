import { contactWithId } from "@/logic/contacts/directory";
import { displayName } from "@/logic/contacts/names";
import { splitContactKey } from "@/logic/matching/claim";
import type { Directory } from "@/types/contact";
import type { ItemContent, SendBatch, SendItem } from "@/types/sendBatch";
import { dialableNumber } from "@/logic/numbers/dialableNumber";
import { currentPosition } from "./queue";

export function itemAt(
  batch: SendBatch,
  contents: readonly ItemContent[],
  position: number
): SendItem | undefined {
  const content = contents[position];
  const result = batch.results[position];
  if (!content || !result) return undefined;
  const excluded = result === "excluded";
  return { ...content, batchId: batch.id, excluded, status: excluded ? "cancelled" : result };
}

/** History holds no names. An item is named only while its contact still has that number. */
export function addresseeOf(directory: Directory, { contactKey, phone }: ItemContent) {
  const contact = contactWithId(directory, splitContactKey(contactKey).deviceId);
  const held = contact?.phones.find(({ number }) => dialableNumber(number) === phone);
  return contact && held ? { name: displayName(contact), number: held.number } : { name: phone };
}

/** Who and what the next sheet is for. */
export function turnOf(directory: Directory, batch: SendBatch, contents: readonly ItemContent[]) {
  const content = contents[currentPosition(batch)];
  if (!content) return undefined;
  const addressee =
    batch.mode === "group" ? { name: "the group" } : addresseeOf(directory, content);
  return { ...addressee, text: content.renderedText };
}
