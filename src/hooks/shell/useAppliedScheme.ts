import { useEffect } from "react";
import { useColorScheme } from "react-native";
import { PAPER_THEMES } from "@/constants/paperThemes";
import { usePreference } from "@/context/DeviceContext";
import { applySystemColors } from "@/services/systemColors";

/** Light or dark, from the user's choice and the system's. */
export function useAppliedScheme(): "light" | "dark" {
  const [theme] = usePreference("theme");
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = theme === "auto" ? system : theme;

  useEffect(() => applySystemColors(theme, PAPER_THEMES[scheme].palette.page), [theme, scheme]);
  return scheme;
}
