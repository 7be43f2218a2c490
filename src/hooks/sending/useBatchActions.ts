import { useRouter } from "expo-router";
import type { MenuRowProps } from "@/components/ui/MenuRow";
import { useAddressBook } from "@/context/AddressBookContext";
import { useComposer } from "@/context/ComposerContext";
import { BLANK_CONTACT } from "@/logic/contactCard/contactForm";
import { isListed, numbersOf } from "@/logic/sending/doNotText";
import { EXCERPT_LENGTH } from "@/logic/sending/newBatch";
import { addresseeOf, earlierChoices, peopleOf } from "@/logic/sending/sendItems";
import { sheetPlatform } from "@/services/messageSheet/messageSheet";
import { showNotice } from "@/services/notices";
import type { Contact } from "@/types/contact";
import type { SendBatch, SendItem } from "@/types/sendBatch";
import { useDoNotText, useDoNotTextActions } from "./useDoNotText";
import { useStartMessage } from "./useStartMessage";

const ALL_GONE = "None of these people is in your contacts now.";

/** What can be done with a batch that is at rest, and with each of its rows. */
export function useBatchActions(batch: SendBatch, items: readonly SendItem[]) {
  const router = useRouter();
  const { batches, queue } = useComposer();
  const directory = useAddressBook((book) => book.directory);
  const homeCountry = useAddressBook((book) => book.homeCountry);
  const doNotText = useDoNotText();
  const { setContact } = useDoNotTextActions();
  const start = useStartMessage();

  /** Those whom Preview left out were never meant to get it, so they aren't "these people". */
  function withPeople(act: (people: Contact[], itemOf: Map<Contact, SendItem>) => void) {
    const people = peopleOf(directory, batch, items, (result) => result !== "excluded");
    if (people.size > 0) act([...people.keys()], people);
    else showNotice(ALL_GONE);
  }

  function textAgain() {
    withPeople((people, itemOf) => {
      const choices = earlierChoices({ directory, homeCountry }, itemOf, { withEdits: false });
      start.textAgain({ people, choices, mode: batch.mode });
    });
  }

  /** The waiting texts stay as they are until the changed message is sent. */
  function changeRest() {
    const waiting = batches.history
      .getState()
      .batches.filter(({ sendId }) => sendId === batch.sendId)
      .flatMap((each) => [
        ...peopleOf(directory, each, batches.itemsOf(each.id) ?? [], (is) => is === "pending")
      ]);
    if (waiting.length === 0) return showNotice(ALL_GONE);
    const withEdits = batch.mode === "individual";
    // Format 1 kept only the start of a message, which is all of a short one.
    const isWhole = batch.excerpt.length < EXCERPT_LENGTH;
    start.textAgain({
      people: waiting.map(([contact]) => contact),
      mode: batch.mode,
      body: batches.messageOf(batch.id) ?? (isWhole ? batch.excerpt : ""),
      choices: earlierChoices({ directory, homeCountry }, new Map(waiting), { withEdits }),
      replaces: batch.sendId
    });
  }

  function correction(position: number): MenuRowProps[] {
    const was = batch.results[position];
    if (sheetPlatform() !== "android" || (was !== "sent" && was !== "cancelled")) return [];
    const result = was === "sent" ? "cancelled" : "sent";
    return [
      {
        icon: was === "sent" ? "close" : "check",
        label: was === "sent" ? "Mark as not sent" : "Mark as sent",
        detail: batch.mode === "group" ? "For the whole group" : undefined,
        onPress: () => batches.step(batch.id, { type: "correct", position, result })
      }
    ];
  }

  function rowMenu(position: number) {
    const item = items[position];
    if (!item) return undefined;
    const { name, contact } = addresseeOf(directory, item);
    const numbers = [item.phone, ...numbersOf(contact ? [contact] : [])].filter(Boolean);
    const listed = isListed(doNotText, item.phone, contact);
    const menu = correction(position);
    if (contact) {
      const params = { id: contact.deviceContactId };
      const onPress = () => router.push({ pathname: "/contact/[id]", params });
      menu.push({ icon: "account-outline", label: "Open contact", onPress });
    }
    if (numbers.length > 0) {
      menu.push({
        icon: listed ? "message-outline" : "message-off-outline",
        label: listed ? "Take off Do not text" : "Do not text",
        onPress() {
          const phones = numbers.map((number) => ({ label: "", number }));
          if (!setContact({ ...(contact ?? BLANK_CONTACT), phones }, !listed)) return;
          showNotice(`${name} is ${listed ? "off" : "on"} Do not text.`);
        }
      });
    }
    return { title: name, items: menu };
  }

  return {
    rowMenu,
    withPeople,
    textAgain,
    changeRest,
    cancelRest: () => queue.cancelRest(batch.sendId)
  };
}
