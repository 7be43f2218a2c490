import { memo, useRef } from "react";
import { View } from "react-native";
import { themedStyles } from "@/components/ui/themedStyles";
import { CORNER } from "@/constants/tokens";
import type { DropSpot } from "@/logic/tags/tagDrop";
import { DropMark } from "./DropMark";
import { TagRow, type TagRowProps } from "./TagRow";

interface TagCellProps extends Omit<TagRowProps, "onGrab"> {
  /** "lifted" is the dragged row, and "travelling" a row inside it. */
  look: "spotlit" | "lifted" | "travelling" | undefined;
  dropZone: DropSpot["zone"] | undefined;
  isDropRefused: boolean;
  startDrag: () => void;
  onGrab: (cell: View | null, startDrag: () => void) => void;
  onHeight: (id: string, height: number) => void;
}

/** A row with its part in a drag. Its props are plain values, so only altered rows redraw. */
export const TagCell = memo(function TagCell(props: TagCellProps) {
  const { look, dropZone, isDropRefused, startDrag, onGrab, onHeight, ...row } = props;
  const styles = useStyles();
  const cell = useRef<View>(null);

  return (
    <View ref={cell} onLayout={(event) => onHeight(row.id, event.nativeEvent.layout.height)}>
      {dropZone && <DropMark zone={dropZone} depth={row.depth} isRefused={isDropRefused} />}
      <View style={look && styles[look]}>
        <TagRow {...row} onGrab={() => onGrab(cell.current, startDrag)} />
      </View>
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  spotlit: { borderRadius: CORNER.md, backgroundColor: palette.tint },
  lifted: { opacity: 0 },
  travelling: { opacity: 0.4 }
}));
