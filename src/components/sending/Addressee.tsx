import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Heading } from "@/components/ui/Heading";
import { Row } from "@/components/ui/Layout";

interface AddresseeProps {
  name: string;
  number?: string;
  /** Pills or a button, at the end of the line. */
  children?: ReactNode;
}

export function Addressee({ name, number, children }: AddresseeProps) {
  return (
    <Row wrap gap="xs">
      <View style={styles.lines}>
        <Heading>{name}</Heading>
        {number ? (
          <AppText size="secondary" tone="muted">
            {number}
          </AppText>
        ) : null}
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ lines: { flexGrow: 1, flexShrink: 1, flexBasis: 130 } });
