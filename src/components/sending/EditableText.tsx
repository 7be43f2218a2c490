import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { Field } from "@/components/ui/Field";
import { Column, layout, Row } from "@/components/ui/Layout";
import { LiveText } from "@/components/ui/LiveText";
import { Pill } from "@/components/ui/Pill";
import { LONGEST_TYPED_TEXT } from "@/logic/sending/messageLength";
import { textError } from "@/logic/sending/sendRules";
import { SegmentCounter } from "./SegmentCounter";
import { TextBubble } from "./TextBubble";

interface EditableTextProps {
  /** Who it goes to, for the spoken labels. */
  addressee: string;
  text: string;
  edited: boolean;
  /** With no text, the edit is undone. */
  onEdit: (text?: string) => void;
  onCopy?: (text: string) => void;
  warnings?: ReactNode;
}

/** A text exactly as it will go out, which turns into a field to be edited by hand. */
export function EditableText(props: EditableTextProps) {
  const { addressee, text, edited, onEdit, onCopy, warnings } = props;
  const [isEditing, setIsEditing] = useState(false);
  // A browser would start at the beginning. Let go at once, since a controlled cursor jumps.
  const [firstCursor, setFirstCursor] = useState<{ start: number; end: number }>();
  const error = textError(text);
  const link = (label: string, spokenLabel: string, onPress: () => void) => (
    <ActionButton kind="link" {...{ label, spokenLabel, onPress }} />
  );

  function startEditing() {
    setFirstCursor({ start: text.length, end: text.length });
    setIsEditing(true);
  }

  return (
    <Column gap="xs">
      {isEditing ? (
        <Field
          hideLabel
          multiline
          autoFocus
          label={`Text to ${addressee}`}
          maxLength={LONGEST_TYPED_TEXT}
          value={text}
          selection={firstCursor}
          onSelectionChange={() => setFirstCursor(undefined)}
          onChangeText={(next) => {
            setFirstCursor(undefined);
            onEdit(next);
          }}
        />
      ) : (
        <TextBubble text={text} />
      )}
      <SegmentCounter text={text} />
      {error && (
        <LiveText urgent size="secondary" tone="danger">
          {error}
        </LiveText>
      )}
      {warnings}
      <Row wrap>
        {isEditing
          ? link("Done", `Done editing text to ${addressee}`, () => setIsEditing(false))
          : link("Edit", `Edit text to ${addressee}`, startEditing)}
        {edited && link("Undo edit", `Undo edit for ${addressee}`, () => onEdit())}
        {onCopy && link("Copy", `Copy text to ${addressee}`, () => onCopy(text))}
        <View style={layout.fill} />
        {edited && <Pill small label="edited" />}
      </Row>
    </Column>
  );
}
