import { StyleSheet } from "react-native";
import { Heading } from "@/components/ui/Heading";
import { SPACE } from "@/constants/tokens";

export function GroupHeading({ name }: { name: string }) {
  return (
    <Heading size="secondary" tone="muted" style={styles.heading}>
      {name}
    </Heading>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: SPACE.md, paddingBottom: SPACE.xs } });
