import type { MenuRowProps } from "@/components/ui/MenuRow";

/** What a menu offers in place of a drag, for the item at `position` of `count`. */
export function moveMenuItems(
  position: number,
  count: number,
  moveTo: (position: number) => void
): MenuRowProps[] {
  return [
    {
      label: "Move up",
      icon: "arrow-up",
      disabled: position === 0,
      onPress: () => moveTo(position - 1)
    },
    {
      label: "Move down",
      icon: "arrow-down",
      disabled: position === count - 1,
      onPress: () => moveTo(position + 1)
    }
  ];
}
