import { AppText } from "@/components/ui/AppText";
import { BoxSwitch } from "@/components/ui/BoxSwitch";
import { Heading } from "@/components/ui/Heading";
import { Column } from "@/components/ui/Layout";
import type { SendMode } from "@/types/sendBatch";

const MODES = [
  { value: "individual", label: "Individual" },
  { value: "group", label: "Group" }
] as const;

export const MODE_MEANINGS = {
  individual: "Each person gets their own private text.",
  group: "One shared thread. Everyone will see each other's numbers."
} as const;

export function ModeStep({ mode, onChange }: { mode: SendMode; onChange(mode: SendMode): void }) {
  return (
    <Column>
      <Heading>How should it go out?</Heading>
      <BoxSwitch label="Mode" options={MODES} value={mode} onChange={onChange} />
      <AppText size="secondary" tone="muted">
        {MODE_MEANINGS[mode]}
      </AppText>
    </Column>
  );
}
