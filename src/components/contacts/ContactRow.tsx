import { memo } from "react";
import { useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Glyph } from "@/components/ui/Glyph";
import { layout } from "@/components/ui/Layout";
import { Pill } from "@/components/ui/Pill";
import { Tappable } from "@/components/ui/Tappable";
import { themedStyles } from "@/components/ui/themedStyles";
import { Tick } from "@/components/ui/Tick";
import { useFontScale } from "@/components/ui/useFontScale";
import { COLUMN_WIDTH, SPACE } from "@/constants/tokens";
import { displayName } from "@/logic/contacts/names";
import { pillsThatFit, rowTags } from "@/logic/contacts/rowTags";
import { tagsOfPerson, type TagIndex } from "@/logic/filter/tagIndex";
import type { Contact } from "@/types/contact";
import { Initials, INITIALS_SIZE } from "./Initials";

interface ContactRowProps {
  row: number;
  contact: Contact;
  index: TagIndex;
  /** The contact's place in the index. */
  position: number;
  wantedTagIds: readonly string[];
  /** Shown when someone else has the same name. */
  number?: string;
  doNotText: boolean;
  /** Makes the row a checkbox. */
  ticked?: boolean;
  onPress: (row: number) => void;
  onLongPress?: (row: number) => void;
  onTickUpTo: (row: number) => void;
}

export const TICK_LANE_WIDTH = SPACE.md + INITIALS_SIZE + SPACE.sm;

const TWO_LINES = 45;
const BESIDE_TEXT = 110;
const LETTER_WIDTH = 6.8;
const DO_NOT_TEXT = "Do not text";
const RANGE_ACTIONS = [{ name: "tickUpTo", label: "Select up to here" }];

/** Room for a name above a line of company and tags, at the user's text size. */
export function contactRowHeight(fontScale: number): number {
  return Math.ceil(TWO_LINES * Math.max(1, fontScale)) + SPACE.sm;
}

/** Its props keep their identity, so a list that scrolls or is measured redraws no row. */
export const ContactRow = memo(function ContactRow(props: ContactRowProps) {
  const { row, contact, index, position, wantedTagIds, number, doNotText, ticked } = props;
  const { onPress, onLongPress, onTickUpTo } = props;
  const tags = rowTags(index.tree, tagsOfPerson(index, position), wantedTagIds);
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const name = displayName(contact);
  const company = contact.company?.trim() === name ? "" : (contact.company?.trim() ?? "");

  // The second line goes first to what prevents a wrong text, then to the company and the tags.
  const letters = (Math.min(width, COLUMN_WIDTH) - BESIDE_TEXT) / (LETTER_WIDTH * fontScale);
  const detail = number ?? (doNotText && tags.length > 0 ? "" : company);
  const detailLetters = number ? number.length + 3 : Math.min(detail.length + 1, letters * 0.4);
  const room = letters - detailLetters - (doNotText ? DO_NOT_TEXT.length + 3 : 0);
  const shown = pillsThatFit(tags, room);
  const more = shown < tags.length && `+${tags.length - shown}`;
  const spoken = [name, number, company, doNotText && DO_NOT_TEXT, ...tags.map((tag) => tag.label)];

  return (
    <View>
      <Tappable
        testID="contact-row"
        label={spoken.filter(Boolean).join(", ")}
        role={ticked === undefined ? "button" : "checkbox"}
        aria-checked={ticked}
        accessibilityActions={ticked === undefined ? undefined : RANGE_ACTIONS}
        onAccessibilityAction={() => onTickUpTo(row)}
        onPress={() => onPress(row)}
        onLongPress={onLongPress && (() => onLongPress(row))}
        style={[styles.row, { height: contactRowHeight(fontScale) }]}
      >
        <View style={styles.lines}>
          <AppText numberOfLines={1}>{name}</AppText>
          <View style={[layout.row, styles.details]}>
            {doNotText && (
              <View style={[layout.row, styles.doNotText]}>
                <Glyph name="message-off-outline" size={14} tone="danger" />
                <AppText strong size="caption" tone="danger" numberOfLines={1}>
                  {DO_NOT_TEXT}
                </AppText>
              </View>
            )}
            {detail !== "" && (
              <AppText
                numberOfLines={1}
                size="pill"
                tone="muted"
                style={number && room > 0 ? styles.number : styles.company}
              >
                {detail}
              </AppText>
            )}
            {shown > 0 && (
              <View
                style={[
                  layout.row,
                  styles.pills,
                  { maxWidth: Math.max(0, room) * LETTER_WIDTH * fontScale }
                ]}
              >
                {tags.slice(0, shown).map((tag, place) => (
                  <Pill key={place} small label={tag.label} selected={tag.matched} />
                ))}
                {more && (
                  <AppText strong size="caption" tone="muted" style={styles.number}>
                    {more}
                  </AppText>
                )}
              </View>
            )}
          </View>
        </View>
      </Tappable>
      {/* Outside the control, so that the initials aren't part of its spoken name. */}
      <View style={styles.picture}>
        {ticked === undefined ? <Initials contact={contact} /> : <Tick checked={ticked} />}
      </View>
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  row: { paddingStart: TICK_LANE_WIDTH },
  picture: {
    position: "absolute",
    top: 0,
    bottom: 0,
    start: SPACE.md,
    width: INITIALS_SIZE,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none"
  },
  lines: {
    flex: 1,
    justifyContent: "center",
    paddingEnd: SPACE.xs,
    borderBottomWidth: 1,
    borderColor: palette.hairline
  },
  details: { gap: SPACE.xs, overflow: "hidden" },
  doNotText: { gap: 3 },
  number: { flexShrink: 0 },
  company: { flexShrink: 1 },
  pills: { gap: 4 }
}));
