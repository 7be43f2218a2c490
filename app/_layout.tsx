import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";
import { router, SplashScreen, Stack, type ErrorBoundaryProps } from "expo-router";
import { useEffect } from "react";
import { ErrorPage } from "@/components/shell/ErrorPage";
import { StorageWarnings } from "@/components/shell/StorageWarnings";
import { ThemedApp } from "@/components/shell/ThemedApp";
import { DeviceProvider, useDeviceStorage } from "@/context/DeviceContext";
import { SessionProvider } from "@/context/SessionContext";
import { useAppliedScheme } from "@/hooks/useAppliedScheme";
import { useStackOptions } from "@/hooks/useStackOptions";
import { useStorageWarnings } from "@/hooks/useStorageWarnings";

// The splash stays until the stored theme is known, so the wrong one never flashes.
void SplashScreen.preventAutoHideAsync();

const FONTS = { Inter_400Regular, Inter_600SemiBold, ...MaterialCommunityIcons.font };

export default function AppLayout() {
  const [fontsLoaded, fontError] = useFonts(FONTS);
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
      <Stack screenOptions={stackOptions} />
    </ThemedApp>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return <ErrorPage onRestart={() => void retry().then(() => router.replace("/"))} />;
}
