import { useIsFocused } from "expo-router";
import { useState } from "react";

/** `value`, as it last was while this screen was in front, so that a hidden screen does no work. */
export function useWhileFocused<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [held, setHeld] = useState(value);
  if (isFocused && held !== value) setHeld(value);
  return isFocused ? value : held;
}
