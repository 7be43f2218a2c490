import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { describeResults } from "@/logic/sending/batchSummary";
import type { SendBatch } from "@/types/sendBatch";

export function WaitingBatchNote({
  batch,
  onOpen
}: {
  batch: SendBatch;
  onOpen(id: string): void;
}) {
  return (
    <Callout
      tone="warning"
      icon="pause-circle-outline"
      message={`A batch is paused: ${describeResults(batch)}.`}
    >
      <ActionButton kind="link" label="Open paused batch" onPress={() => onOpen(batch.id)} />
    </Callout>
  );
}
