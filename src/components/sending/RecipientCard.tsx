import { memo } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Glyph } from "@/components/ui/Glyph";
import { layout, OutlinedCard, Row } from "@/components/ui/Layout";
import { Pill } from "@/components/ui/Pill";
import { SPACE } from "@/constants/tokens";
import { displayName } from "@/logic/contacts/names";
import type { Recipient } from "@/logic/sending/recipients";
import type { PersonMark } from "@/types/draft";
import { Addressee } from "./Addressee";
import { EditableText } from "./EditableText";

export interface CardEvents {
  onEdit: (recipient: Recipient, mark: PersonMark | undefined, text?: string) => void;
  onExclude: (recipient: Recipient, mark: PersonMark | undefined, excluded: boolean) => void;
  onCopy?: (text: string) => void;
}

// Plain values only, so that typing in one card draws no other.
interface RecipientCardProps extends CardEvents {
  recipient: Recipient;
  mark?: PersonMark;
  /** Undefined in a group, whose one text is shown once. */
  text?: string;
  edited: boolean;
  excluded: boolean;
  warning: string;
}

export const RecipientCard = memo(function RecipientCard(props: RecipientCardProps) {
  const { recipient, mark, text, edited, excluded, warning, onEdit, onExclude, onCopy } = props;
  const name = displayName(recipient.contact);
  const showsText = text !== undefined && !excluded;

  const warningLine = warning !== "" && (
    <Row gap="xs">
      <Glyph name="alert-outline" size={18} tone="warning" />
      <AppText size="secondary" tone="warning" style={layout.fill}>
        {warning}
      </AppText>
    </Row>
  );

  return (
    <OutlinedCard
      testID="preview-card"
      style={[styles.card, showsText && styles.withText, excluded && styles.excluded]}
    >
      <Addressee name={name} number={recipient.phone.number}>
        {excluded && <Pill small selected icon="minus" tone="warning" label="left out" />}
        <ActionButton
          kind="link"
          label={excluded ? "Put back" : "Leave out"}
          spokenLabel={`${excluded ? "Put back" : "Leave out"} ${name}`}
          onPress={() => onExclude(recipient, mark, !excluded)}
        />
      </Addressee>
      {showsText ? (
        <EditableText
          {...{ text, edited, onCopy }}
          addressee={name}
          warnings={warningLine}
          onEdit={(next) => onEdit(recipient, mark, next)}
        />
      ) : (
        warningLine
      )}
    </OutlinedCard>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.sm },
  withText: { paddingBottom: 0 },
  excluded: { borderStyle: "dashed" }
});
