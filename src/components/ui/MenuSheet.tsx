import { View } from "react-native";
import { MenuRow, type MenuRowProps } from "./MenuRow";
import { Sheet } from "./Sheet";

interface MenuSheetProps {
  title: string;
  items: readonly MenuRowProps[];
  /** Also called just before the chosen item's `onPress`. */
  onClose: () => void;
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {items.map((item, index) => (
          <MenuRow
            key={index}
            {...item}
            onPress={() => {
              onClose();
              item.onPress?.();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
