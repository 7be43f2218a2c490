import { ActivityIndicator, StyleSheet } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { EmptyState } from "@/components/ui/EmptyState";
import { Column, layout } from "@/components/ui/Layout";
import { LiveText } from "@/components/ui/LiveText";
import { usePalette } from "@/components/ui/themedStyles";

export interface ContactsGateProps {
  reason: "loading" | "undetermined" | "denied" | "failed";
  onAllow: () => void;
  onOpenSettings: () => void;
  onRetry: () => void;
}

/** Stands in for a screen's content until the address book can be read. It scrolls by itself. */
export function ContactsGate({ reason, onAllow, onOpenSettings, onRetry }: ContactsGateProps) {
  const { accent } = usePalette();
  switch (reason) {
    case "loading":
      return (
        <Column gap="md" style={styles.waiting}>
          {/* Paper's spinner takes long to set up, and this one shows at every start. */}
          <ActivityIndicator aria-hidden color={accent} />
          <LiveText tone="muted">Reading your contacts…</LiveText>
        </Column>
      );
    case "undetermined":
      return (
        <EmptyState
          icon="account-multiple-outline"
          title="Start with your contacts"
          message="Group Texting works straight from your address book, so it needs access to show, tag and text your contacts."
        >
          <ActionButton label="Continue" onPress={onAllow} />
          <AppText size="secondary" tone="muted" style={layout.centeredText}>
            Names, companies and emails stay on this phone. The numbers of people you tag or mark Do
            not text are saved to your account, so that they follow you to a new phone.
          </AppText>
        </EmptyState>
      );
    case "denied":
      return (
        <EmptyState
          icon="account-lock-outline"
          title="Access to contacts is off"
          message="Turn it on in Settings to tag and text people. Tags and Templates work without it."
        >
          <ActionButton label="Open Settings" onPress={onOpenSettings} />
        </EmptyState>
      );
    case "failed":
      return (
        <EmptyState
          icon="alert-circle-outline"
          title="Couldn't read your contacts"
          message="The address book didn't answer. Your contacts and their tags are unchanged."
        >
          <ActionButton label="Try again" onPress={onRetry} />
        </EmptyState>
      );
  }
}

const styles = StyleSheet.create({
  waiting: { flex: 1, alignItems: "center", justifyContent: "center" }
});
