import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Heading } from "@/components/ui/Heading";
import { Column, layout, Row } from "@/components/ui/Layout";
import { SPACE } from "@/constants/tokens";

export function VideoSteps({ steps }: { steps: readonly string[] }) {
  return (
    <Column>
      <Heading>Steps</Heading>
      <Column role="list">
        {steps.map((step, index) => (
          <Row key={step} accessible role="listitem" style={styles.step}>
            <AppText strong tone="accent" style={styles.number}>
              {index + 1}
            </AppText>
            <AppText style={layout.fill}>{step}</AppText>
          </Row>
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: "flex-start" },
  number: { minWidth: SPACE.md }
});
