import { useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { layout } from "@/components/ui/Layout";
import { Pill } from "@/components/ui/Pill";
import { Tappable } from "@/components/ui/Tappable";
import { themedStyles } from "@/components/ui/themedStyles";
import { Tick } from "@/components/ui/Tick";
import { useFontScale } from "@/components/ui/useFontScale";
import { COLUMN_WIDTH, SPACE } from "@/constants/tokens";
import { displayName } from "@/logic/contacts/names";
import { pillsThatFit, type RowTag } from "@/logic/contacts/rowTags";
import type { Contact } from "@/types/contact";
import { Initials, INITIALS_SIZE } from "./Initials";

interface ContactRowProps {
  contact: Contact;
  tags?: readonly RowTag[];
  /** Makes the row a checkbox. */
  selected?: boolean;
  onPress: (contact: Contact) => void;
  onLongPress?: (contact: Contact) => void;
}

const THREE_LINES = 68;
const BESIDE_PILLS = 130;
const PILL_LETTER_WIDTH = 6.6;
const NO_TAGS: readonly RowTag[] = [];

/** Room for a name, a company and a line of pills, at the user's text size. */
export function contactRowHeight(fontScale: number): number {
  return Math.ceil(THREE_LINES * Math.max(1, fontScale)) + 2 * SPACE.xs;
}

export function ContactRow({
  contact,
  tags = NO_TAGS,
  selected,
  onPress,
  onLongPress
}: ContactRowProps) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const name = displayName(contact);
  const company = contact.company?.trim() === name ? "" : contact.company?.trim();
  const room = (Math.min(width, COLUMN_WIDTH) - BESIDE_PILLS) / (PILL_LETTER_WIDTH * fontScale);
  const shown = pillsThatFit(tags, room);
  const more = shown < tags.length && `+${tags.length - shown}`;
  const spokenTags = tags.map(({ label }, place) =>
    place === shown ? `${more}: ${label}` : label
  );

  return (
    <View>
      <Tappable
        testID="contact-row"
        label={[name, company, ...spokenTags].filter(Boolean).join(", ")}
        role={selected === undefined ? "button" : "checkbox"}
        aria-checked={selected}
        onPress={() => onPress(contact)}
        onLongPress={onLongPress && (() => onLongPress(contact))}
        style={[styles.row, { height: contactRowHeight(fontScale) }]}
      >
        <View style={styles.lines}>
          <AppText numberOfLines={1}>{name}</AppText>
          {company ? (
            <AppText numberOfLines={1} size="pill" tone="muted">
              {company}
            </AppText>
          ) : null}
          {shown > 0 && (
            <View style={[layout.row, styles.pills]}>
              {tags.slice(0, shown).map((tag, place) => (
                <Pill key={place} small label={tag.label} selected={tag.matched} />
              ))}
              {more && (
                <AppText strong size="caption" tone="muted">
                  {more}
                </AppText>
              )}
            </View>
          )}
        </View>
      </Tappable>
      {/* Beside the control, so that initials are no part of the name it answers to. */}
      <View style={styles.picture}>
        {selected === undefined ? <Initials contact={contact} /> : <Tick checked={selected} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { paddingStart: SPACE.md + INITIALS_SIZE + SPACE.sm },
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
  pills: { gap: 4, marginTop: 2 }
}));
