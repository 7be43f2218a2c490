import { useRouter } from "expo-router";
import { useStore } from "zustand";
import type { Template } from "@protocol/records";
import { useAddressBookStore } from "@/context/AddressBookContext";
import { useComposer } from "@/context/ComposerContext";
import { useRecordStore } from "@/context/RecordsContext";
import { contactsWithIds } from "@/logic/contacts/directory";
import * as drafts from "@/logic/sending/draft";
import type { Draft } from "@/types/draft";
import type { TagFilter } from "@/types/tagFilter";

/** Puts a template's text in the composer, or has Send ask first if that would lose anything. */
export function useOfferTemplate(): (template: Template) => void {
  const { draft, offeredTemplate } = useComposer();
  const records = useRecordStore();

  return (template) => {
    if (drafts.lostByUsing(draft.getState(), template, records.live("templates"))) {
      offeredTemplate.setState({ template });
    } else {
      draft.setState((now) => drafts.applyTemplate(now, template));
    }
  };
}

/** The template that is waiting for an answer, if any, and the answers. */
export function useTemplateOffer(shown: Draft) {
  const { draft, offeredTemplate } = useComposer();
  const template = useStore(offeredTemplate, (state) => state.template);
  if (!template) return undefined;

  const onClose = () => offeredTemplate.setState({ template: undefined });
  const answer = (settle: (draft: Draft) => Draft) => () => {
    draft.setState((now) => settle(drafts.applyTemplate(now, template)));
    onClose();
  };
  return {
    title: template.title,
    editCount: drafts.countHandEdits(shown),
    onClose,
    onKeepEdits: answer(drafts.keepChanges),
    onReplace: answer(drafts.dropHandEdits)
  };
}

/** Ways into Send. Each sets the people or the message, and keeps the other. */
export function useStartMessage() {
  const router = useRouter();
  const { draft, freshStarts } = useComposer();
  const addressBook = useAddressBookStore();
  const offerTemplate = useOfferTemplate();

  function openSend() {
    freshStarts.setState((count) => count + 1);
    if (router.canDismiss()) router.dismissAll();
    router.navigate("/send");
  }

  return {
    textFilter(filter: TagFilter) {
      draft.setState((now) => drafts.draftForFilter(now, filter));
      openSend();
    },
    /** `filter` is the one that they were listed by, whose left-out tags still hold. */
    textPeople(contactIds: Iterable<string>, filter?: TagFilter) {
      const people = contactsWithIds(addressBook.getState().directory, contactIds);
      draft.setState((now) => drafts.draftForPeople(now, people, filter));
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
