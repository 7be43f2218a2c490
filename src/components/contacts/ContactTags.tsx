import { ActionButton } from "@/components/ui/ActionButton";
import { Heading } from "@/components/ui/Heading";
import { Column, Row } from "@/components/ui/Layout";
import { PillButton } from "@/components/ui/Pill";

interface ContactTagsProps {
  tags: readonly { id: string; label: string }[];
  onRemove: (tagId: string) => void;
  onAdd: () => void;
}

export function ContactTags({ tags, onRemove, onAdd }: ContactTagsProps) {
  return (
    <Column gap="xs">
      <Heading>Tags</Heading>
      <Row wrap gap="xs">
        {tags.map(({ id, label }) => (
          <PillButton
            key={id}
            label={label}
            spokenLabel={`Remove tag ${label}`}
            endIcon="close"
            onPress={() => onRemove(id)}
          />
        ))}
        <ActionButton kind="link" icon="plus" label="Add tags" onPress={onAdd} />
      </Row>
    </Column>
  );
}
