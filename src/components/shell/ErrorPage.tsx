import { useColorScheme } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page } from "@/components/ui/Page";
import { ThemedApp } from "./ThemedApp";

interface ErrorPageProps {
  onRestart: () => void;
}

/** Brings its own theme, since it stands in for the whole app. */
export function ErrorPage({ onRestart }: ErrorPageProps) {
  return (
    <ThemedApp scheme={useColorScheme() === "dark" ? "dark" : "light"}>
      <Page list title="Group Texting">
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          message="What you saved is still here, and any texts you were sending are paused."
        >
          <ActionButton label="Back to Contacts" onPress={onRestart} />
        </EmptyState>
      </Page>
    </ThemedApp>
  );
}
