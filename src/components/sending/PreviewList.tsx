import { useState, type ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { Column, Row, Words } from "@/components/ui/Layout";
import { LiveText } from "@/components/ui/LiveText";
import { SPACE } from "@/constants/tokens";
import { countPeople } from "@/logic/counting";
import type { CardFacts, PreviewCard } from "@/logic/sending/previewCards";
import type { CardGroup } from "@/logic/sending/previewNotes";
import { CardMenu, RecipientCard, type CardActions } from "./RecipientCard";
import { useCardList } from "./useCardList";

interface Narrowing {
  onlyKind?: string;
  onToggleOnly: (group: CardGroup<string>) => void;
}

interface PreviewListProps {
  cards: readonly PreviewCard[];
  facts: CardFacts;
  actions: CardActions;
  /** While there is a search, the ids of the contacts that it finds. */
  foundIds?: ReadonlySet<string>;
  onCopy?: (text: string) => void;
  /** What goes above the cards, unless they are being searched. */
  header: (narrowing: Narrowing) => ReactNode;
}

const idOf = (card: PreviewCard) => card.contact.deviceContactId;

/** Its rows are never recycled, so a field that is being typed in can't pass to another person. */
export function PreviewList({ cards, foundIds, header, ...cardProps }: PreviewListProps) {
  // Fixed when asked for, so that a card doesn't vanish as its warning is put right.
  const [only, setOnly] = useState<{ kind: string; ids: ReadonlySet<string> }>();
  const [menuCard, setMenuCard] = useState<PreviewCard>();
  const list = useCardList();
  const ids = foundIds ?? only?.ids;
  // Those with no number are named at the top, and have a card only when it is asked for.
  const shown = cards.filter((card) => (ids ? ids.has(idOf(card)) : card.number !== undefined));

  const onToggleOnly = ({ kind, cards: members }: CardGroup<string>) =>
    setOnly(only?.kind === kind ? undefined : { kind, ids: new Set(members.map(idOf)) });

  return (
    <>
      <FlatList
        {...list}
        contentContainerStyle={[list.contentContainerStyle, styles.close]}
        data={shown}
        keyExtractor={idOf}
        ListHeaderComponent={
          <Column gap="xs">
            {!foundIds && header({ onlyKind: only?.kind, onToggleOnly })}
            {ids && (
              <Row wrap>
                <Words>
                  <LiveText urgent size="pill" tone="muted">
                    {shown.length === 0
                      ? "Nobody in this send matches."
                      : `Showing only ${countPeople(shown.length)}`}
                  </LiveText>
                </Words>
                {!foundIds && (
                  <ActionButton
                    kind="link"
                    label="Show everyone"
                    onPress={() => setOnly(undefined)}
                  />
                )}
              </Row>
            )}
          </Column>
        }
        renderItem={({ item }) => <RecipientCard {...cardProps} card={item} onMenu={setMenuCard} />}
      />
      {menuCard && (
        <CardMenu
          card={menuCard}
          actions={cardProps.actions}
          onClose={() => setMenuCard(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ close: { gap: SPACE.xs } });
