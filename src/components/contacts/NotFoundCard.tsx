import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { OutlinedCard, Row } from "@/components/ui/Layout";
import { Pill } from "@/components/ui/Pill";
import { SPACE } from "@/constants/tokens";

interface NotFoundCardProps {
  /** Their numbers, as shown. */
  title: string;
  tags: readonly string[];
  onIdentify: () => void;
  onRemove: () => void;
}

export function NotFoundCard({ title, tags, onIdentify, onRemove }: NotFoundCardProps) {
  return (
    <OutlinedCard testID="not-found-card">
      <AppText strong selectable>
        {title}
      </AppText>
      <Row wrap gap="xs" style={{ rowGap: SPACE.xs }}>
        {tags.map((label) => (
          <Pill key={label} small label={label} />
        ))}
      </Row>
      <Row wrap>
        <ActionButton
          kind="second"
          label="This is…"
          spokenLabel={`This is… (${title})`}
          onPress={onIdentify}
        />
        <ActionButton
          kind="danger"
          label="Remove"
          spokenLabel={`Remove ${title}`}
          onPress={onRemove}
        />
      </Row>
    </OutlinedCard>
  );
}
