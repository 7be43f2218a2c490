import { ActionButton } from "@/components/ui/ActionButton";
import { Heading } from "@/components/ui/Heading";
import { Column, Row } from "@/components/ui/Layout";
import { MessageField } from "./MessageField";

interface MessageStepProps {
  body: string;
  error?: string;
  onChange: (body: string) => void;
  onChooseTemplate: () => void;
  onSaveAsTemplate: () => void;
}

export function MessageStep({ body, error, onChange, ...templates }: MessageStepProps) {
  return (
    <Column>
      <Heading>What do you want to say?</Heading>
      <Column gap="xs">
        <MessageField
          hideLabel
          label="Message"
          placeholder="Hi {First Name}, …"
          value={body}
          error={error}
          onChangeText={onChange}
        />
        <Row wrap>
          <ActionButton kind="link" label="Use a template" onPress={templates.onChooseTemplate} />
          {body.trim() !== "" && (
            <ActionButton
              kind="link"
              label="Save as template"
              onPress={templates.onSaveAsTemplate}
            />
          )}
        </Row>
      </Column>
    </Column>
  );
}
