import { useState } from "react";
import { View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { Field } from "@/components/ui/Field";
import { layout, Row } from "@/components/ui/Layout";
import { Pill } from "@/components/ui/Pill";
import { Tappable } from "@/components/ui/Tappable";
import { LONGEST_TYPED_TEXT } from "@/logic/sending/messageLength";
import { SegmentCounter } from "./MessageField";
import { TextBubble } from "./TextBubble";

interface EditableTextProps {
  /** Who it goes to, for the spoken labels. */
  addressee: string;
  text: string;
  edited: boolean;
  onEdit: (text: string) => void;
  onUndo: () => void;
  onCopy?: (text: string) => void;
}

/** A text exactly as it will go out. A tap turns it into a field. */
export function EditableText(props: EditableTextProps) {
  const { addressee, text, edited, onEdit, onUndo, onCopy } = props;
  const [isEditing, setIsEditing] = useState(false);
  // Puts the cursor at the end, as a browser wouldn't. It is then cleared, or the cursor would jump.
  const [firstCursor, setFirstCursor] = useState<{ start: number; end: number }>();
  const link = (label: string, spokenLabel: string, onPress: () => void) => (
    <ActionButton kind="link" {...{ label, spokenLabel, onPress }} />
  );

  function startEditing() {
    setFirstCursor({ start: text.length, end: text.length });
    setIsEditing(true);
  }

  return (
    <View>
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
        <Tappable label={`Edit text to ${addressee}: ${text}`} onPress={startEditing}>
          <TextBubble compact text={text} />
        </Tappable>
      )}
      <SegmentCounter text={text} />
      {(isEditing || edited || onCopy) && (
        <Row wrap>
          {edited && <Pill small label="edited" />}
          <View style={layout.fill} />
          {onCopy && link("Copy", `Copy text to ${addressee}`, () => onCopy(text))}
          {edited && link("Undo edit", `Undo edit for ${addressee}`, onUndo)}
          {isEditing &&
            link("Done", `Done editing text to ${addressee}`, () => setIsEditing(false))}
        </Row>
      )}
    </View>
  );
}
