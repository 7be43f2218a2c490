import { useRouter } from "expo-router";
import { useMemo, useState } from "react";
import { useStore } from "zustand";
import { useAddressBook } from "@/context/AddressBookContext";
import { useComposer, useDraft } from "@/context/ComposerContext";
import { useWhileFocused } from "@/hooks/shell/useWhileFocused";
import { lengthError } from "@/logic/sending/messageLength";
import { buildCards, includedCards } from "@/logic/sending/previewCards";
import { listRecipients } from "@/logic/sending/recipients";
import { bodyError } from "@/logic/sending/sendRules";
import { copyText } from "@/services/clipboard";
import { useAudience } from "./useAudience";

/** The Send tab's view of the draft. */
export function useComposing() {
  const router = useRouter();
  const draft = useWhileFocused(useDraft((whole) => whole));
  const { people, lost, index } = useAudience(draft);
  const { body, cardChanges } = draft;
  const region = useAddressBook((book) => book.region);
  const arrivals = useStore(useComposer().arrivals);
  const [wasRefused, setWasRefused] = useState(false);

  const included = useMemo(() => {
    const { recipients } = listRecipients(people, region);
    // Who is included doesn't depend on the wording, and there may be thousands of them.
    return includedCards(
      buildCards(index.directory, recipients, { mode: "group", body: "", cardChanges })
    );
  }, [people, region, index, cardChanges]);

  const isForNobody = people.length === 0;
  return {
    draft,
    arrivals,
    people,
    lost,
    included,
    index,
    peopleError: wasRefused && isForNobody ? "Choose at least one person first." : undefined,
    messageError: wasRefused ? bodyError(body) : lengthError(body),
    openPreview() {
      const isReady = !isForNobody && bodyError(body) === undefined;
      setWasRefused(!isReady);
      if (isReady) router.navigate("/send/preview");
    },
    copyBody: () => (body.trim() === "" ? setWasRefused(true) : void copyText(body)),
    saveAsTemplate: () => router.navigate("/template/edit?from=message")
  };
}
