import { useRouter } from "expo-router";
import type { Template } from "@protocol/records";
import { useAddressBookStore } from "@/context/AddressBookContext";
import { useComposer } from "@/context/ComposerContext";
import { contactsWithIds } from "@/logic/contacts/directory";
import { isEmptyFilter } from "@/logic/filter/matchFilter";
import { pickOnly } from "@/logic/sending/draft";
import type { TagFilter } from "@/types/tagFilter";
import { useTemplateInComposer } from "./useTemplateInComposer";

/** Ways into Send. Each sets one part of the draft and keeps the rest. */
export function useStartMessage() {
  const router = useRouter();
  const { draft, arrivals } = useComposer();
  const addressBook = useAddressBookStore();
  const offerTemplate = useTemplateInComposer();

  function openSend() {
    arrivals.setState((count) => count + 1);
    if (router.canDismiss()) router.dismissAll();
    router.navigate("/send");
  }

  return {
    /** An empty filter means everyone here, as it does on Contacts. */
    textFilter(filter: TagFilter) {
      draft.setState({ filter, source: isEmptyFilter(filter) ? "everyone" : "filter" });
      openSend();
    },
    textPeople(contactIds: Iterable<string>) {
      draft.setState(pickOnly(contactsWithIds(addressBook.getState().directory, contactIds)));
      openSend();
    },
    textTemplate(template: Template) {
      offerTemplate(template);
      openSend();
    }
  };
}
