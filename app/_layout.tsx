import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";
import { router, SplashScreen, Stack, type ErrorBoundaryProps } from "expo-router";
import { useEffect } from "react";
import { StandInPage } from "@/components/shell/StandInPage";
import { StorageWarnings } from "@/components/shell/StorageWarnings";
import { ThemedApp } from "@/components/shell/ThemedApp";
import { DeviceProvider, useDeviceStorage } from "@/context/DeviceContext";
import { SessionProvider } from "@/context/SessionContext";
import { useAppliedScheme } from "@/hooks/shell/useAppliedScheme";
import { useOtherWindow } from "@/hooks/shell/useOtherWindow";
import { useStackOptions } from "@/hooks/shell/useStackOptions";
import { useStorageWarnings } from "@/hooks/shell/useStorageWarnings";

// The splash stays until the stored theme is known, so the wrong one never flashes.
void SplashScreen.preventAutoHideAsync();

const FONTS = { Inter_400Regular, Inter_600SemiBold, ...MaterialCommunityIcons.font };

export default function AppLayout() {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const takeOver = useOtherWindow();
  if (takeOver) {
    return (
      <StandInPage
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
        {/* Twice on the stack, it would open the account twice, and one copy would overwrite the other. */}
        <Stack.Screen name="(signed-in)" dangerouslySingular={() => "account"} />
      </Stack>
    </ThemedApp>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <StandInPage
      icon="alert-circle-outline"
      title="Something went wrong"
      message="What you saved is still here, and any texts you were sending are paused."
      action={{ label: "Back to Contacts", onPress: () => retry().then(() => router.replace("/")) }}
    />
  );
}
