import { Platform, View } from "react-native";
import { Badge } from "react-native-paper";
import { AppText } from "@/components/ui/AppText";
import { Glyph, type GlyphName } from "@/components/ui/Glyph";
import { Tappable } from "@/components/ui/Tappable";
import { themedStyles } from "@/components/ui/themedStyles";
import { CORNER, SPACE } from "@/constants/tokens";

// VoiceOver has no trait for a tab, and would read one as plain text.
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

export interface CapsuleTab {
  name: string;
  label: string;
  icon: GlyphName;
  /** Shows a dot, and is spoken after the label. */
  waiting?: string;
}

interface TabCapsuleProps {
  tabs: readonly CapsuleTab[];
  activeName: string | undefined;
  onSelect: (name: string) => void;
}

export function TabCapsule({ tabs, activeName, onSelect }: TabCapsuleProps) {
  const styles = useStyles();
  return (
    <View role="navigation" style={styles.margin}>
      <View role="tablist" style={styles.capsule}>
        {tabs.map(({ name, label, icon, waiting }) => {
          const active = name === activeName;
          const tone = active ? "onAccent" : "muted";
          return (
            <Tappable
              key={name}
              role={TAB_ROLE}
              label={waiting ? `${label}, ${waiting}` : label}
              aria-selected={active}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => onSelect(name)}
              style={[styles.tab, active && styles.active]}
            >
              <View>
                <Glyph name={icon} tone={tone} />
                {waiting ? <Badge aria-hidden size={9} style={styles.dot} /> : null}
              </View>
              {/* Five labels share one row, so they barely grow with large text. */}
              <AppText size="caption" tone={tone} maxFontSizeMultiplier={1.1} style={styles.label}>
                {label}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  margin: { padding: SPACE.xs, backgroundColor: palette.page },
  capsule: {
    flexDirection: "row",
    padding: 4,
    borderRadius: CORNER.full,
    backgroundColor: palette.tint
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    paddingHorizontal: 4,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.full
  },
  active: { backgroundColor: palette.accent },
  label: { letterSpacing: -0.2, textAlign: "center" },
  dot: { position: "absolute", top: -1, end: -5 }
}));
