import { StyleSheet, View, type ViewStyle } from "react-native";
import { DragHandle } from "@/components/ui/DragHandle";
import { IconAction } from "@/components/ui/IconAction";
import { Words } from "@/components/ui/Layout";
import { Tappable } from "@/components/ui/Tappable";
import { countOf, countPeople } from "@/logic/counting";
import {
  commandsFor,
  TAG_COMMANDS,
  type RoomToMove,
  type TagCommand
} from "@/logic/tags/tagCommands";
import { TagRowText, TreeIndent } from "./TreeRowParts";

export const TAG_ROW_HEIGHT = 56;

export type TagRowAction = TagCommand | "toggle" | "showPeople" | "openMenu";

export interface TagRowProps extends RoomToMove {
  id: string;
  name: string;
  /** From `tagLabel`, so that two tags of one name are spoken differently. */
  label: string;
  depth: number;
  childCount: number;
  peopleCount: number | undefined;
  open: boolean | undefined;
  isContext: boolean;
  onAction: (action: TagRowAction, id: string) => void;
  onGrab: () => void;
  style?: ViewStyle;
}

export function TagRow(props: TagRowProps) {
  const { id, name, label, depth, childCount, peopleCount, open, isContext, onAction } = props;
  const people = peopleCount !== undefined && countPeople(peopleCount);
  const tags = childCount > 0 && countOf(childCount, "tag");
  const state = open !== undefined && (open ? "open" : "closed");
  const spoken = [label, people, tags, `level ${depth + 1}`, state];
  const actions = commandsFor(props).map((name) => ({ name, label: TAG_COMMANDS[name] }));

  return (
    <View style={[styles.row, props.style]}>
      <TreeIndent name={label} depth={depth} open={open} onToggle={() => onAction("toggle", id)} />
      <View style={styles.rest}>
        <Words>
          <Tappable
            label={spoken.filter(Boolean).join(", ")}
            accessibilityHint="Shows its people in Contacts"
            accessibilityActions={actions}
            onAccessibilityAction={(event) =>
              onAction(event.nativeEvent.actionName as TagCommand, id)
            }
            onPress={() => onAction("showPeople", id)}
            onLongPress={() => onAction("openMenu", id)}
            style={styles.words}
          >
            <TagRowText {...{ name, depth, childCount, isContext }} details={[people, tags]} />
          </Tappable>
        </Words>
        <View style={styles.controls}>
          <IconAction
            icon="dots-horizontal"
            tone="muted"
            label={`Actions for ${label}`}
            onPress={() => onAction("openMenu", id)}
          />
          <DragHandle testID={`drag-${id}`} onGrab={props.onGrab} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", minHeight: TAG_ROW_HEIGHT },
  rest: { flex: 1, flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end" },
  words: { flexGrow: 1, minHeight: TAG_ROW_HEIGHT, paddingVertical: 4 },
  controls: { flexDirection: "row" }
});
