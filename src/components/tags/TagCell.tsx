import { memo, useLayoutEffect, useRef } from "react";
import { View } from "react-native";
import { themedStyles } from "@/components/ui/themedStyles";
import { CORNER } from "@/constants/tokens";
import type { DropSpot } from "@/logic/tags/tagDrop";
import { DropMark } from "./DragMarks";
import { TagRow, type TagRowProps } from "./TagRow";

interface TagCellProps extends TagRowProps {
  /** "lifted" is the dragged row, and "traveling" a row inside it. */
  look: "highlighted" | "lifted" | "traveling" | undefined;
  dropZone: DropSpot["zone"] | undefined;
  isDropRefused: boolean;
  onHeight: (id: string, height: number) => void;
}

/** A row with its part in a drag. Its props are plain values, so only altered rows redraw. */
export const TagCell = memo(function TagCell(props: TagCellProps) {
  const { look, dropZone, isDropRefused, onHeight, ...row } = props;
  const styles = useStyles();
  const height = useRef(0);
  // A cell that is refilled with a row of the same height gets no layout event.
  useLayoutEffect(() => onHeight(row.id, height.current), [row.id, onHeight]);

  return (
    <View
      onLayout={(event) => onHeight(row.id, (height.current = event.nativeEvent.layout.height))}
    >
      {dropZone && <DropMark zone={dropZone} depth={row.depth} isRefused={isDropRefused} />}
      <TagRow {...row} style={look && styles[look]} />
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  highlighted: { borderRadius: CORNER.md, backgroundColor: palette.tint },
  lifted: { opacity: 0 },
  traveling: { opacity: 0.4 }
}));
