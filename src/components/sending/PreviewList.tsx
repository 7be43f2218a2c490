import { memo, useState, type ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Glyph } from "@/components/ui/Glyph";
import { Heading } from "@/components/ui/Heading";
import { IconAction } from "@/components/ui/IconAction";
import { Column, layout, OutlinedCard, Row, Words } from "@/components/ui/Layout";
import { LiveText } from "@/components/ui/LiveText";
import type { MenuRowProps } from "@/components/ui/MenuRow";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { SPACE } from "@/constants/tokens";
import { displayName } from "@/logic/contacts/names";
import { countPeople } from "@/logic/counting";
import { phoneLabelText } from "@/logic/numbers/phoneLabels";
import type { RecipientNumber } from "@/logic/sending/audience";
import {
  canPutBack,
  cardText,
  type CardFacts,
  type PreviewCard
} from "@/logic/sending/previewCards";
import { likelyNameOf, notesOn, type CardGroup, type CardNote } from "@/logic/sending/previewNotes";
import type { LeftOutReason } from "@/types/sendBatch";
import { EditableText } from "./EditableText";
import { useCardList } from "./useCardList";

interface ShowOnly {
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
  header: (showOnly: ShowOnly) => ReactNode;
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
        contentContainerStyle={[list.contentContainerStyle, styles.list]}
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

export interface CardActions {
  leaveOut(cards: readonly PreviewCard[]): void;
  putBack(cards: readonly PreviewCard[], only?: LeftOutReason): void;
  takeLikelyNames(cards: readonly PreviewCard[]): void;
  chooseNumber(card: PreviewCard, number: RecipientNumber): void;
  editText(card: PreviewCard, text: string): void;
  undoEdit(card: PreviewCard): void;
  addToDoNotText(card: PreviewCard): void;
  openContact(card: PreviewCard): void;
}

interface RecipientCardProps {
  card: PreviewCard;
  facts: CardFacts;
  actions: CardActions;
  onMenu: (card: PreviewCard) => void;
  onCopy?: (text: string) => void;
}

const RecipientCard = memo(function RecipientCard(props: RecipientCardProps) {
  const { card, facts, actions, onMenu, onCopy } = props;
  const { number, numbers, leftOut, change } = card;
  const name = displayName(card.contact);
  const likelyName = likelyNameOf(card);
  const toggle = leftOut ? "Put back" : "Leave out";
  const notes = notesOn(card, facts);
  const showsText = facts.wording.mode === "individual" && !leftOut;
  const others = numbers.length > 1 ? ` · ${numbers.length - 1} more` : "";

  return (
    <OutlinedCard
      testID="preview-card"
      style={[
        styles.card,
        (showsText || notes.length > 0) && styles.withBody,
        leftOut && styles.leftOut
      ]}
    >
      <Row wrap style={styles.top}>
        <Words>
          <Heading size="secondary">{name}</Heading>
          {number && (
            <AppText size="caption" tone="muted">
              {number.phone.number + others}
            </AppText>
          )}
        </Words>
        {(!leftOut || canPutBack(leftOut)) && (
          <ActionButton
            kind="link"
            label={toggle}
            spokenLabel={`${toggle} ${name}`}
            onPress={() => (leftOut ? actions.putBack([card]) : actions.leaveOut([card]))}
          />
        )}
        <IconAction
          icon="dots-horizontal"
          label={`More for ${name}`}
          onPress={() => onMenu(card)}
        />
      </Row>
      {showsText && (
        <EditableText
          addressee={name}
          text={cardText(card, facts.wording)}
          edited={change?.text !== undefined}
          onEdit={(text) => actions.editText(card, text)}
          onUndo={() => actions.undoEdit(card)}
          onCopy={onCopy}
        />
      )}
      {notes.map((note) => (
        <Row wrap key={note.kind} gap="xs" style={styles.note}>
          <NoteText {...note} leftOut={leftOut} />
          {note.kind === "greeting" && likelyName !== undefined && (
            <ActionButton
              kind="link"
              label={`Use “${likelyName}”`}
              spokenLabel={`Use “${likelyName}” for ${name}`}
              onPress={() => actions.takeLikelyNames([card])}
              style={styles.fix}
            />
          )}
        </Row>
      ))}
    </OutlinedCard>
  );
});

function NoteText({ kind, text, leftOut }: CardNote & Pick<PreviewCard, "leftOut">) {
  const isLeftOut = leftOut !== undefined;
  const isCalm = isLeftOut || kind === "lastTexted";
  const tone = isCalm ? "muted" : kind === "unsendable" ? "danger" : "warning";
  return (
    <Words style={layout.row}>
      {kind !== "lastTexted" && (
        <View style={styles.noteIcon}>
          <Glyph
            name={isLeftOut ? "minus-circle-outline" : "alert-outline"}
            size={16}
            tone={tone}
          />
        </View>
      )}
      <AppText size="pill" tone={tone} style={layout.fill}>
        {kind === leftOut && kind !== "byHand" ? `Left out. ${text}` : text}
      </AppText>
    </Words>
  );
}

interface CardMenuProps extends Pick<RecipientCardProps, "card" | "actions"> {
  onClose: () => void;
}

function CardMenu({ card, actions, onClose }: CardMenuProps) {
  const { numbers, leftOut, change } = card;
  const items: MenuRowProps[] = [];
  if (numbers.length > 1 && leftOut !== "doNotText") {
    for (const number of numbers) {
      const isChosen = number === card.number;
      items.push({
        role: "radio",
        "aria-checked": isChosen,
        icon: isChosen ? "radiobox-marked" : "radiobox-blank",
        label: number.phone.number,
        detail: phoneLabelText(number.phone.label),
        onPress: () => actions.chooseNumber(card, number)
      });
    }
  }
  if (change?.likelyName && change.text === undefined) {
    const label = "Use the name as it is saved";
    items.push({ icon: "undo", label, onPress: () => actions.undoEdit(card) });
  }
  items.push({
    icon: "pencil-outline",
    label: "Edit contact",
    onPress: () => actions.openContact(card)
  });
  if (numbers.length > 0 && leftOut !== "doNotText") {
    items.push({
      danger: true,
      icon: "message-off-outline",
      label: "Do not text",
      detail: "Now, and in every later send",
      onPress: () => actions.addToDoNotText(card)
    });
  }
  return <MenuSheet title={displayName(card.contact)} items={items} onClose={onClose} />;
}

const styles = StyleSheet.create({
  list: { gap: SPACE.xs },
  card: { gap: 0, paddingVertical: 0, paddingHorizontal: SPACE.sm },
  withBody: { paddingBottom: SPACE.xs },
  leftOut: { borderStyle: "dashed" },
  top: { columnGap: 0, justifyContent: "flex-end", marginEnd: -SPACE.xs },
  note: { paddingTop: 2 },
  noteIcon: { marginEnd: SPACE.xs },
  fix: { marginBottom: -SPACE.xs, marginTop: -2 }
});
