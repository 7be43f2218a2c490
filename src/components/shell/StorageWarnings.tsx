import { StyleSheet } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { Column } from "@/components/ui/Layout";
import { SPACE } from "@/constants/tokens";

export interface StorageWarningsProps {
  writeFailed: boolean;
  dataSetAside: boolean;
  onRetry: () => void;
  onDismiss: () => void;
}

export function StorageWarnings(props: StorageWarningsProps) {
  const { writeFailed, dataSetAside, onRetry, onDismiss } = props;
  if (!writeFailed && !dataSetAside) return null;

  return (
    <Column gap="xs" style={styles.warnings}>
      {writeFailed && (
        <Callout
          tone="danger"
          message="Your latest changes could not be saved on this phone. Free some space before you close the app."
        >
          <ActionButton kind="link" label="Try saving again" onPress={onRetry} />
        </Callout>
      )}
      {dataSetAside && (
        <Callout
          urgent
          tone="warning"
          message="Some saved data could not be read, so it was set aside. Tags and templates that had synced come back from your account."
        >
          <ActionButton kind="link" label="Dismiss" onPress={onDismiss} />
        </Callout>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ warnings: { padding: SPACE.xs } });
