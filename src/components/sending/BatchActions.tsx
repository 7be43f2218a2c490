import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Callout } from "@/components/ui/Callout";
import { Column } from "@/components/ui/Layout";
import { MenuRow } from "@/components/ui/MenuRow";
import { countOf } from "@/logic/counting";
import { describeBatch } from "@/logic/sending/batchSummary";
import type { WaitingSend } from "@/logic/sending/history";
import type { SendBatch } from "@/types/sendBatch";

interface BatchActionsProps {
  batch: SendBatch;
  rest?: WaitingSend;
  onTextAgain: () => void;
  onTag: () => void;
  onChangeRest: () => void;
  onCancelRest: () => void;
}

/** Heads the list of a batch that is at rest: whom it was for, what is left, and what can be done. */
export function BatchActions({ batch, rest, ...on }: BatchActionsProps) {
  return (
    <Column>
      <AppText size="secondary" tone="muted">
        {describeBatch(batch)}
      </AppText>
      {rest && batch.parts > 1 && (
        <Callout
          icon="clock-outline"
          message={`${countOf(rest.left, "person is", "people are")} left to text.`}
        />
      )}
      <View>
        {batch.status === "done" && (
          <MenuRow icon="send-outline" label="Text these people again" onPress={on.onTextAgain} />
        )}
        <MenuRow icon="tag-outline" label="Tag these people" onPress={on.onTag} />
        {rest && (
          <>
            <MenuRow
              icon="pencil-outline"
              label="Change the message for the rest"
              onPress={on.onChangeRest}
            />
            <MenuRow danger icon="close" label="Cancel the rest" onPress={on.onCancelRest} />
          </>
        )}
      </View>
    </Column>
  );
}
