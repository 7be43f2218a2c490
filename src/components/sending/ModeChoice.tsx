import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { BoxSwitch } from "@/components/ui/BoxSwitch";
import { Callout } from "@/components/ui/Callout";
import { Column, layout } from "@/components/ui/Layout";
import { groupHasPlaceholder, largeGroupWarning, limitError } from "@/logic/sending/sendRules";
import type { Wording } from "@/types/draft";
import type { SendMode } from "@/types/sendBatch";

const MODES = [
  { value: "individual", label: "Individual" },
  { value: "group", label: "Group" }
] as const;

export const MODE_MEANINGS = {
  individual: "Each person gets their own private text.",
  group: "One shared thread. Everyone will see each other's numbers."
} as const;

interface ModeProblemsProps {
  wording: Wording;
  recipientCount: number;
  onRemovePlaceholders: () => void;
  /** For a screen that doesn't show the switch. */
  onSwitchToIndividual?: () => void;
}

/** What is wrong with sending this text to this many people in this mode, as one note. */
export function ModeProblems(props: ModeProblemsProps) {
  const { wording, recipientCount, onRemovePlaceholders, onSwitchToIndividual } = props;
  const tooMany = limitError(wording.mode, recipientCount);
  const hasPlaceholder = groupHasPlaceholder(wording);
  const isError = tooMany !== undefined || hasPlaceholder;
  const problems = [
    hasPlaceholder && "A group gets one text, so placeholders can't be filled in.",
    tooMany ?? largeGroupWarning(wording.mode, recipientCount)
  ].filter(Boolean);
  if (problems.length === 0) return null;

  const fixes = [
    hasPlaceholder && { label: "Remove placeholders", onPress: onRemovePlaceholders },
    wording.mode === "group" &&
      onSwitchToIndividual && { label: "Switch to Individual", onPress: onSwitchToIndividual }
  ].flatMap((fix) => (fix ? <ActionButton key={fix.label} kind="link" {...fix} /> : []));
  return (
    <Callout tone={isError ? "danger" : "warning"} message={problems.join(" ")}>
      {fixes.length > 0 && fixes}
    </Callout>
  );
}

export function ModeChoice(props: ModeProblemsProps & { onChange(mode: SendMode): void }) {
  const { mode } = props.wording;
  return (
    <Column gap="xs">
      <ModeProblems {...props} />
      <BoxSwitch label="Mode" options={MODES} value={mode} onChange={props.onChange} />
      <AppText size="caption" tone="muted" style={layout.centeredText}>
        {MODE_MEANINGS[mode]}
      </AppText>
    </Column>
  );
}
