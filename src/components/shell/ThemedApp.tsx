import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { ThemeProvider as PaperThemeProvider } from "react-native-paper";
import { SafeAreaView } from "react-native-safe-area-context";
import { layout } from "@/components/ui/Layout";
import { themedStyles } from "@/components/ui/themedStyles";
import { PAPER_THEMES } from "@/constants/paperThemes";
import { COLUMN_WIDTH } from "@/constants/tokens";
import { BuildLabel } from "./BuildLabel";
import { NoticeHost } from "./NoticeHost";

export function ThemedApp({ scheme, children }: PropsWithChildren<{ scheme: "light" | "dark" }>) {
  const theme = PAPER_THEMES[scheme];
  const base = theme.dark ? DarkTheme : DefaultTheme;
  const navigationTheme = { ...base, colors: { ...base.colors, background: theme.palette.page } };

  return (
    <PaperThemeProvider theme={theme}>
      <ThemeProvider value={navigationTheme}>
        <StatusBar style={theme.dark ? "light" : "dark"} />
        <AppFrame>{children}</AppFrame>
      </ThemeProvider>
    </PaperThemeProvider>
  );
}

/**
 * Keeps every screen clear of the system bars and the keyboard, in a phone-width column. Each list
 * that can be dragged has its own gesture root, since one here would load Reanimated at every start.
 */
function AppFrame({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.window}>
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <SafeAreaView style={layout.fill}>
          <BuildLabel />
          <View style={layout.fill}>
            {children}
            <NoticeHost />
          </View>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  window: { flex: 1, alignItems: "center", backgroundColor: palette.page },
  column: { flex: 1, width: "100%", maxWidth: COLUMN_WIDTH }
}));
