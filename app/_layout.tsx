import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";
import { router, SplashScreen, Stack, type ErrorBoundaryProps } from "expo-router";
import { useEffect, useState } from "react";
import { Platform, useColorScheme } from "react-native";
import { StorageWarnings } from "@/components/shell/StorageWarnings";
import { ThemedApp } from "@/components/shell/ThemedApp";
import { ActionButton, type ActionButtonProps } from "@/components/ui/ActionButton";
import { EmptyState } from "@/components/ui/EmptyState";
import type { GlyphName } from "@/components/ui/Glyph";
import { Page } from "@/components/ui/Page";
import { PAPER_THEMES } from "@/constants/paperThemes";
import { DeviceProvider, useDeviceStorage, usePreference } from "@/context/DeviceContext";
import { SessionProvider } from "@/context/SessionContext";
import { useStackOptions } from "@/hooks/shell/useStackOptions";
import { useStorageWarnings } from "@/hooks/shell/useStorageWarnings";
import { applySystemColors } from "@/services/systemColors";

// The splash stays until the stored theme is known, so the wrong one never flashes.
void SplashScreen.preventAutoHideAsync();

const FONTS = { Inter_400Regular, Inter_600SemiBold, ...MaterialCommunityIcons.font };

export default function AppLayout() {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const takeOver = useOtherTab();
  if (takeOver) {
    return (
      <FallbackPage
        icon="tab"
        title="Open in another tab"
        message="Only one tab can be used at a time, so that neither overwrites the other."
        action={{ label: "Use it here", onPress: takeOver }}
      />
    );
  }

  return (
    <DeviceProvider>
      <SessionProvider>{(fontsLoaded || fontError) && <Screens />}</SessionProvider>
    </DeviceProvider>
  );
}

function Screens() {
  const scheme = useAppliedScheme();
  const stackOptions = useStackOptions();
  const storageWarnings = useStorageWarnings(useDeviceStorage());
  useEffect(() => void SplashScreen.hideAsync(), []);

  return (
    <ThemedApp scheme={scheme}>
      <StorageWarnings {...storageWarnings} />
      <Stack screenOptions={stackOptions}>
        <Stack.Screen name="index" />
        {/* On the stack twice, it would open two copies of the account that overwrite each other. */}
        <Stack.Screen name="(signed-in)" dangerouslySingular={() => "account"} />
      </Stack>
    </ThemedApp>
  );
}

/** Light or dark, from the user's choice and the system's. */
function useAppliedScheme(): "light" | "dark" {
  const [theme] = usePreference("theme");
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = theme === "auto" ? system : theme;

  useEffect(() => applySystemColors(theme, PAPER_THEMES[scheme].palette.page), [theme, scheme]);
  return scheme;
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <FallbackPage
      icon="alert-circle-outline"
      title="Something went wrong"
      message="What you saved is still here, and any texts you were sending are paused."
      action={{ label: "Back to Contacts", onPress: () => retry().then(() => router.replace("/")) }}
    />
  );
}

interface FallbackPageProps {
  icon: GlyphName;
  title: string;
  message: string;
  action: ActionButtonProps;
}

/** Shown in place of the whole app, so it brings its own theme. */
function FallbackPage({ action, ...explanation }: FallbackPageProps) {
  return (
    <ThemedApp scheme={useColorScheme() === "dark" ? "dark" : "light"}>
      <Page list title="Group Texting">
        <EmptyState {...explanation}>
          <ActionButton {...action} />
        </EmptyState>
      </Page>
    </ThemedApp>
  );
}

// The router forgets the address when its screens unmount, so it is put back before reloading.
function reopenAt(address: string) {
  history.replaceState(null, "", address);
  location.reload();
}

/**
 * Browser tabs share storage but not memory, so the newest takes over. In an older tab this returns
 * the function that takes over again, which also runs when the user comes back to that tab.
 */
function useOtherTab(): (() => void) | undefined {
  const [displacedAt, setDisplacedAt] = useState<string>();

  useEffect(() => {
    if (Platform.OS !== "web") return;
    if (displacedAt) {
      const reopen = () => reopenAt(displacedAt);
      addEventListener("focus", reopen);
      return () => removeEventListener("focus", reopen);
    }
    const tabs = new BroadcastChannel("group-texting");
    tabs.onmessage = () => setDisplacedAt(location.href);
    tabs.postMessage("opened");
    return () => tabs.close();
  }, [displacedAt]);

  return displacedAt ? () => reopenAt(displacedAt) : undefined;
}
