import { DragHandle } from "@/components/ui/DragHandle";
import { layout, Row } from "@/components/ui/Layout";
import { MenuRow } from "@/components/ui/MenuRow";
import { View } from "react-native";
import { countOf } from "@/logic/counting";

interface CategoryRowProps {
  name: string;
  templateCount: number;
  onGrab: () => void;
  onMenu: () => void;
}

export function CategoryRow({ name, templateCount, onGrab, onMenu }: CategoryRowProps) {
  return (
    <Row gap="xs">
      <View style={layout.fill}>
        <MenuRow
          label={name}
          detail={countOf(templateCount, "template")}
          endIcon="dots-horizontal"
          onPress={onMenu}
        />
      </View>
      <DragHandle onGrab={onGrab} testID={`drag-${name}`} />
    </Row>
  );
}
