import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren } from "react";
import { ThemeProvider as PaperThemeProvider } from "react-native-paper";
import { PAPER_THEMES } from "@/constants/paperThemes";
import { AppFrame } from "./AppFrame";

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
