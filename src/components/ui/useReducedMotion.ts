import { AccessibilityInfo } from "react-native";
import { createStore, useStore } from "zustand";

// Reanimated has such a hook, but loading that library would hold up the first screen.
const reducesMotion = createStore(() => false);
const remember = (isOn: boolean) => reducesMotion.setState(isOn);
void AccessibilityInfo.isReduceMotionEnabled().then(remember);
AccessibilityInfo.addEventListener("reduceMotionChanged", remember);

export function useReducedMotion(): boolean {
  return useStore(reducesMotion);
}
