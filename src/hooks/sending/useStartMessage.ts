import { useRouter } from "expo-router";
import type { Template } from "@protocol/records";
import { useAddressBookStore } from "@/context/AddressBookContext";
import { useComposer } from "@/context/ComposerContext";
import { useRecordStore } from "@/context/RecordsContext";
import { contactsWithIds } from "@/logic/contacts/directory";
import * as drafts from "@/logic/sending/draft";
import type { TagFilter } from "@/types/tagFilter";

/** Puts a template's text in the composer, or has Send ask first if that would lose anything. */
export function useOfferTemplate(): (template: Template) => void {
  const { draft, offered } = useComposer();
  const records = useRecordStore();

  return (template) => {
    if (drafts.atStakeFor(draft.getState(), template, records.live("templates"))) {
      offered.setState({ template });
    } else {
      draft.setState((now) => drafts.adoptTemplate(now, template));
    }
  };
}

/** Ways into Send. Each sets the people or the message, and keeps the other. */
export function useStartMessage() {
  const router = useRouter();
  const { draft, arrivals } = useComposer();
  const addressBook = useAddressBookStore();
  const offerTemplate = useOfferTemplate();

  function openSend() {
    arrivals.setState((count) => count + 1);
    if (router.canDismiss()) router.dismissAll();
    router.navigate("/send");
  }

  return {
    textFilter(filter: TagFilter) {
      draft.setState((now) => drafts.addressFilter(now, filter));
      openSend();
    },
    /** `filter` is the one that they were listed by, whose left-out tags still hold. */
    textPeople(contactIds: Iterable<string>, filter?: TagFilter) {
      const people = contactsWithIds(addressBook.getState().directory, contactIds);
      draft.setState((now) => drafts.addressPeople(now, people, filter));
      openSend();
    },
    textAgain(send: drafts.EarlierSend) {
      draft.setState((now) => drafts.draftAgain(now, send));
      openSend();
    },
    textTemplate(template: Template) {
      offerTemplate(template);
      openSend();
    }
  };
}
