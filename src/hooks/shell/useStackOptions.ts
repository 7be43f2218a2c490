import { useReducedMotion } from "@/components/ui/useReducedMotion";

/** Each route draws its own header, with `Page`. */
export function useStackOptions() {
  const animation = useReducedMotion() ? "none" : "fade";
  return { headerShown: false, animation, animationDuration: 180 } as const;
}
