import { useEffect, useRef, useState } from "react";
import type { TextInput } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Callout } from "@/components/ui/Callout";
import { Field } from "@/components/ui/Field";
import { Column, Row } from "@/components/ui/Layout";
import { PillButton } from "@/components/ui/Pill";
import { describeSegments, LONGEST_TYPED_TEXT } from "@/logic/sending/messageLength";
import { fixNearMisses, placeholderProblem } from "@/logic/sending/nearMisses";
import { PLACEHOLDERS } from "@/logic/sending/rendering";

interface MessageFieldProps {
  label: string;
  hideLabel?: boolean;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
  error?: string;
}

interface TextRange {
  start: number;
  end: number;
}

export function MessageField({ value, onChangeText, ...field }: MessageFieldProps) {
  const input = useRef<TextInput>(null);
  const cursor = useRef<TextRange>(undefined);
  const lastTyped = useRef(value);
  // Set only just after an insertion: a cursor that is always controlled jumps while typing.
  const [placedCursor, setPlacedCursor] = useState<TextRange>();
  const problem = placeholderProblem(value);

  // Text that came from elsewhere, such as a template, has no cursor yet.
  useEffect(() => {
    if (value !== lastTyped.current) cursor.current = undefined;
  }, [value]);

  function change(text: string, placed?: TextRange) {
    lastTyped.current = text;
    setPlacedCursor(placed);
    onChangeText(text);
  }

  function insert(token: string) {
    const { start, end } = cursor.current ?? { start: value.length, end: value.length };
    const before = value.slice(0, start) + token;
    input.current?.focus();
    cursor.current = { start: before.length, end: before.length };
    change(before + value.slice(end), cursor.current);
  }

  return (
    <Column gap="xs">
      <Field
        {...field}
        ref={input}
        multiline
        maxLength={LONGEST_TYPED_TEXT}
        value={value}
        selection={placedCursor}
        onChangeText={(text) => change(text)}
        onSelectionChange={({ nativeEvent }) => {
          cursor.current = nativeEvent.selection;
          setPlacedCursor(undefined);
        }}
      />
      <SegmentCounter text={value} />
      {problem && (
        <Callout urgent tone="warning" message={problem.message}>
          {problem.fix && (
            <ActionButton
              kind="link"
              label={problem.fix}
              onPress={() => onChangeText(fixNearMisses(value))}
            />
          )}
        </Callout>
      )}
      <Row wrap gap="xs">
        {PLACEHOLDERS.map(({ token }) => (
          <PillButton
            key={token}
            label={token}
            spokenLabel={`Insert ${token}`}
            onPress={() => insert(token)}
          />
        ))}
      </Row>
    </Column>
  );
}

export function SegmentCounter({ text }: { text: string }) {
  const description = describeSegments(text);
  return description ? (
    <AppText size="caption" tone="muted">
      {description}
    </AppText>
  ) : null;
}
