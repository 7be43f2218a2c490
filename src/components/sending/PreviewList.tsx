import { useState, type ReactNode } from "react";
import { FlatList } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { Column } from "@/components/ui/Layout";
import { cardText, countWarnings, warningsOf } from "@/logic/sending/previewCards";
import type { PreviewCard } from "@/logic/sending/previewCards";
import type { Wording } from "@/types/draft";
import { useCardList } from "./useCardList";
import { RecipientCard, type CardEvents } from "./RecipientCard";

interface PreviewListProps extends CardEvents {
  cards: readonly PreviewCard[];
  wording: Wording;
  /** Goes above the count of warnings. */
  children: ReactNode;
}

const FEW_CARDS = 3;

const idOf = (card: PreviewCard) => card.recipient.contact.deviceContactId;

/** Its rows are never recycled, so a field that is being typed in can't pass to another person. */
export function PreviewList({ cards, wording, children, ...events }: PreviewListProps) {
  // Fixed when asked for, so that a card doesn't vanish as its warning is put right.
  const [onlyIds, setOnlyIds] = useState<ReadonlySet<string>>();
  const list = useCardList();
  const warnings = countWarnings(cards);

  const showWarned = () =>
    setOnlyIds(new Set(cards.filter((card) => warningsOf(card).length > 0).map(idOf)));

  return (
    <FlatList
      {...list}
      data={onlyIds ? cards.filter((card) => onlyIds.has(idOf(card))) : cards}
      keyExtractor={idOf}
      ListHeaderComponent={
        <Column>
          {children}
          {(warnings !== "" || onlyIds) && (
            <Callout
              tone={warnings ? "warning" : "muted"}
              message={warnings ? `To check: ${warnings}` : "Nothing left to check"}
            >
              {onlyIds ? (
                <ActionButton
                  kind="link"
                  label="Show everyone"
                  onPress={() => setOnlyIds(undefined)}
                />
              ) : (
                cards.length > FEW_CARDS && (
                  <ActionButton kind="link" label="Show only these" onPress={showWarned} />
                )
              )}
            </Callout>
          )}
        </Column>
      }
      renderItem={({ item: card }) => (
        <RecipientCard
          {...events}
          recipient={card.recipient}
          mark={card.mark}
          text={wording.mode === "group" ? undefined : cardText(card, wording)}
          edited={card.editedText !== undefined}
          excluded={card.excluded}
          warning={warningsOf(card).join(" ")}
        />
      )}
    />
  );
}
