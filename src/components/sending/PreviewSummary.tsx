import { useState } from "react";
import { View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Callout } from "@/components/ui/Callout";
import { LiveText } from "@/components/ui/LiveText";
import { countPeople } from "@/logic/counting";
import { listNames, NAMES_AT_A_GLANCE } from "@/logic/sending/nameList";
import type { Contact } from "@/types/contact";
import type { SendMode } from "@/types/sendBatch";
import { MODE_MEANINGS } from "./ModeStep";

interface PreviewSummaryProps {
  mode: SendMode;
  recipientCount: number;
  /** The filter in words, if a filter chose them. */
  sentence?: string;
  numberless: readonly Contact[];
}

export function PreviewSummary({
  mode,
  recipientCount,
  sentence,
  numberless
}: PreviewSummaryProps) {
  const [namesShown, setNamesShown] = useState(NAMES_AT_A_GLANCE);
  const names = listNames(numberless, namesShown);

  return (
    <>
      <View>
        <LiveText strong>{countPeople(recipientCount)}</LiveText>
        {sentence && <AppText size="secondary">{sentence}</AppText>}
        <AppText size="secondary" tone="muted">
          {MODE_MEANINGS[mode]}
        </AppText>
      </View>
      {numberless.length > 0 && (
        <Callout icon="phone-off-outline" message={`No number to text, so left out: ${names}`}>
          {numberless.length > namesShown && (
            <ActionButton
              kind="link"
              label="Show more names"
              onPress={() => setNamesShown(namesShown * 10)}
            />
          )}
        </Callout>
      )}
    </>
  );
}
