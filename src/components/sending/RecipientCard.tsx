import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Glyph } from "@/components/ui/Glyph";
import { Heading } from "@/components/ui/Heading";
import { IconAction } from "@/components/ui/IconAction";
import { layout, OutlinedCard, Row, Words } from "@/components/ui/Layout";
import type { MenuRowProps } from "@/components/ui/MenuRow";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { SPACE } from "@/constants/tokens";
import { displayName } from "@/logic/contacts/names";
import { phoneLabelText } from "@/logic/numbers/phoneLabels";
import type { RecipientNumber } from "@/logic/sending/audience";
import { canPutBack, cardText } from "@/logic/sending/previewCards";
import type { CardFacts, PreviewCard } from "@/logic/sending/previewCards";
import { likelyNameOf, notesOn, type CardNote } from "@/logic/sending/previewNotes";
import type { LeftOutReason } from "@/types/sendBatch";
import { EditableText } from "./EditableText";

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

export const RecipientCard = memo(function RecipientCard(props: RecipientCardProps) {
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

export function CardMenu({ card, actions, onClose }: CardMenuProps) {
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
  card: { gap: 0, paddingVertical: 0, paddingHorizontal: SPACE.sm },
  withBody: { paddingBottom: SPACE.xs },
  leftOut: { borderStyle: "dashed" },
  top: { columnGap: 0, justifyContent: "flex-end", marginEnd: -SPACE.xs },
  note: { paddingTop: 2 },
  noteIcon: { marginEnd: SPACE.xs },
  fix: { marginBottom: -SPACE.xs, marginTop: -2 }
});
