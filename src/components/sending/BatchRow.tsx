import { AppText } from "@/components/ui/AppText";
import { Glyph } from "@/components/ui/Glyph";
import { Column, layout, OutlinedCard, Row } from "@/components/ui/Layout";
import { Pill } from "@/components/ui/Pill";
import { Tappable } from "@/components/ui/Tappable";
import { SPACE } from "@/constants/tokens";
import { describeBatch, describeResults } from "@/logic/sending/batchSummary";
import { isUnfinished } from "@/logic/sending/history";
import type { SendBatch } from "@/types/sendBatch";

export function BatchRow({ batch, onOpen }: { batch: SendBatch; onOpen(id: string): void }) {
  const results = describeResults(batch);
  const when = describeBatch(batch);
  const state = batch.status === "draft" ? "Waiting" : isUnfinished(batch) && "Paused";

  return (
    <Tappable
      label={`${state ? `${state}, ` : ""}${results}, ${batch.excerpt}, ${when}`}
      onPress={() => onOpen(batch.id)}
    >
      <OutlinedCard>
        <Row>
          <Column gap="xs" style={layout.fill}>
            <Row wrap style={{ rowGap: SPACE.xs }}>
              {state && <Pill small selected tone="warning" icon="pause" label={state} />}
              <AppText strong>{results}</AppText>
            </Row>
            <AppText size="secondary" numberOfLines={2}>
              {batch.excerpt}
            </AppText>
            <AppText size="caption" tone="muted">
              {when}
            </AppText>
          </Column>
          <Glyph name="chevron-right" tone="muted" />
        </Row>
      </OutlinedCard>
    </Tappable>
  );
}
