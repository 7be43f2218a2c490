import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Glyph } from "@/components/ui/Glyph";
import { IconAction } from "@/components/ui/IconAction";
import { themedStyles } from "@/components/ui/themedStyles";
import { SPACE, TOUCH_TARGET } from "@/constants/tokens";

const INDENT_STEP = SPACE.md;

/** Deeper rows are indented no further and show their level instead, so their names keep room. */
const DEEPEST_INDENT = 4;

export function indentOf(depth: number): number {
  return Math.min(depth, DEEPEST_INDENT) * INDENT_STEP;
}

/** "Level 7", for a row whose indent no longer says it. */
function levelNote(depth: number): string | undefined {
  return depth > DEEPEST_INDENT ? `Level\u00a0${depth + 1}` : undefined;
}

interface TreeIndentProps {
  name: string;
  depth: number;
  /** Undefined for a tag with nothing inside. */
  open: boolean | undefined;
  onToggle: () => void;
}

/** The start of a tree row: a guide line for each level above, then the arrow that opens it. */
export function TreeIndent({ name, depth, open, onToggle }: TreeIndentProps) {
  const styles = useStyles();
  return (
    <View style={[styles.start, { paddingStart: indentOf(depth) }]}>
      {Array.from({ length: Math.min(depth, DEEPEST_INDENT) }, (_, level) => (
        <View key={level} style={[styles.guide, { start: TOUCH_TARGET / 2 + indentOf(level) }]} />
      ))}
      {open === undefined ? (
        <View style={styles.leaf}>
          <Glyph name="circle-small" size={24} tone="muted" />
        </View>
      ) : (
        <IconAction
          icon={open ? "chevron-down" : "chevron-right"}
          label={`Tags inside ${name}`}
          aria-expanded={open}
          onPress={onToggle}
        />
      )}
    </View>
  );
}

interface TagRowTextProps {
  name: string;
  depth: number;
  childCount: number;
  isContext: boolean;
  /** For the second line. Those that are absent are skipped. */
  details: readonly (string | false | undefined)[];
}

/** A tag's name and second line, which look the same on the Tags tab and in a picker. */
export function TagRowText({ name, depth, childCount, isContext, details }: TagRowTextProps) {
  const note = [...details, levelNote(depth)].filter(Boolean).join(" · ");
  return (
    <>
      <AppText
        strong={!isContext && (childCount > 0 || depth === 0)}
        tone={isContext ? "muted" : "text"}
      >
        {name}
      </AppText>
      {note !== "" && (
        <AppText size="pill" tone="muted">
          {note}
        </AppText>
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  start: { alignSelf: "stretch", flexDirection: "row" },
  guide: { position: "absolute", top: 0, bottom: 0, width: 1, backgroundColor: palette.hairline },
  leaf: { width: TOUCH_TARGET, alignItems: "center", justifyContent: "center" }
}));
