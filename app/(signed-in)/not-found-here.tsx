import { FlatList } from "react-native";
import { NotFoundCard } from "@/components/contacts/NotFoundCard";
import { PickPeopleSheet } from "@/components/contacts/PickPeopleSheet";
import { useCardList } from "@/components/sending/useCardList";
import { UndoBar } from "@/components/tags/UndoBar";
import { AppText } from "@/components/ui/AppText";
import { Callout } from "@/components/ui/Callout";
import { EmptyState } from "@/components/ui/EmptyState";
import { Column } from "@/components/ui/Layout";
import { Page } from "@/components/ui/Page";
import { useUndoOffer } from "@/context/UndoContext";
import { useNotFoundList } from "@/hooks/contacts/useNotFoundList";
import { usePickList } from "@/hooks/contacts/usePickList";
import { useGoBack } from "@/hooks/shell/useGoBack";

const ALL_FOUND = {
  icon: "account-check-outline",
  title: "Everyone is here",
  message: "Each person you've tagged has a contact on this phone."
} as const;
const NOT_KNOWN_YET = {
  icon: "account-question-outline",
  title: "Nothing to compare yet",
  message: "This list fills in once your tags have synced and the app has read your contacts."
} as const;

export default function NotFoundHereRoute() {
  const goBack = useGoBack("/contacts");
  const { people, canTell, isLimited, cardFor, question } = useNotFoundList();
  const pickList = usePickList();
  const cardList = useCardList();
  const undoOffer = useUndoOffer({ sinceOpened: true });

  const explanation = (
    <Column>
      <AppText size="secondary" tone="muted">
        These people have tags, but no contact here matches them, so they won&apos;t be texted. Say
        who each one is, or remove their tags from all your phones.
      </AppText>
      {isLimited && (
        <Callout message="The app can see only some of your contacts. These may be among the rest." />
      )}
    </Column>
  );

  return (
    <Page list title="Not found on this phone" onBack={goBack}>
      {people.length === 0 ? (
        <EmptyState {...(canTell ? ALL_FOUND : NOT_KNOWN_YET)} />
      ) : (
        <FlatList
          {...cardList}
          data={people}
          keyExtractor={({ card }) => `${card.number}:${card.name}`}
          ListHeaderComponent={explanation}
          renderItem={({ item }) => <NotFoundCard {...cardFor(item)} />}
        />
      )}
      {undoOffer && <UndoBar {...undoOffer} />}
      {question && <PickPeopleSheet list={pickList} {...question} />}
    </Page>
  );
}
