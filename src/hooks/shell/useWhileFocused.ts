import { useIsFocused } from "expo-router";
import { useState } from "react";

/** `value`, as it last was while `isLive`. */
export function useWhile<Value>(isLive: boolean, value: Value): Value {
  const [held, setHeld] = useState(value);
  if (isLive && held !== value) setHeld(value);
  return isLive ? value : held;
}

/** `value`, as it last was while this screen was in front, so that a hidden screen does no work. */
export function useWhileFocused<Value>(value: Value): Value {
  return useWhile(useIsFocused(), value);
}
