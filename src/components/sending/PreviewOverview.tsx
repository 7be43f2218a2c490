import type { ReactNode } from "react";
import { View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText, type Tone } from "@/components/ui/AppText";
import { Glyph, type GlyphName } from "@/components/ui/Glyph";
import { Heading } from "@/components/ui/Heading";
import { layout, Row, Words } from "@/components/ui/Layout";
import { LiveText } from "@/components/ui/LiveText";
import { Tappable } from "@/components/ui/Tappable";
import { themedStyles } from "@/components/ui/themedStyles";
import { CORNER, SPACE } from "@/constants/tokens";
import { countPeople, formatNumber } from "@/logic/counting";
import { messageOf } from "@/logic/sending/draft";
import { placeholderProblem } from "@/logic/sending/nearMisses";
import type { PreviewCard } from "@/logic/sending/previewCards";
import * as notes from "@/logic/sending/previewNotes";
import type { Wording } from "@/types/draft";
import { MODE_MEANINGS } from "./ModeChoice";
import type { CardActions } from "./PreviewList";

type Group = notes.CardGroup<string>;

interface GroupsProps {
  cards: readonly PreviewCard[];
  actions: CardActions;
  /** The kind of the line whose cards alone are shown. */
  onlyKind?: string;
  onToggleOnly: (group: Group) => void;
}

interface WhoIsTextedProps extends GroupsProps {
  mode: Wording["mode"];
  recipientCount: number;
  /** The filter in words, if a filter chose them. */
  sentence?: string;
  /** Picked people who are no longer in the address book. */
  lost: number;
  /** People in the filter's tags who have no contact on this phone. */
  notFound: number;
  onOpenNotFound: () => void;
}

const NAMES_SHOWN = 3;

/** How many will be texted, and a line for each reason why the others won't. */
export function WhoIsTexted(props: WhoIsTextedProps) {
  const { cards, actions, mode, recipientCount, sentence, lost, notFound } = props;
  const styles = useStyles();
  const total = cards.length + lost + notFound;
  const share = recipientCount < total ? `${formatNumber(recipientCount)} of ` : "";
  const how = [sentence && `${sentence}.`, mode === "group" && MODE_MEANINGS.group];

  return (
    <View role="group" aria-label="Who is texted">
      <Row wrap gap="xs" style={styles.summary}>
        <LiveText strong>{`Texting ${share}${countPeople(total)}`}</LiveText>
        <AppText size="pill" tone="muted" style={styles.sentence}>
          {how.filter(Boolean).join(" ")}
        </AppText>
      </Row>
      {notes.leftOutGroups(cards).map((group) => (
        <GroupLine
          {...props}
          key={group.kind}
          group={group}
          icon="minus-circle-outline"
          tone="text"
          detail={notes.listNames(
            group.cards.map((card) => card.contact),
            NAMES_SHOWN
          )}
        >
          {(group.kind === "repeat" || group.kind === "byHand") && (
            <ActionButton
              kind="link"
              label="Put back"
              spokenLabel={`Put back all: ${group.label}`}
              onPress={() => actions.putBack(group.cards, group.kind)}
            />
          )}
        </GroupLine>
      ))}
      {lost > 0 && (
        <Line
          icon="minus-circle-outline"
          text={`${countPeople(lost)} you picked can't be found in your contacts now`}
        />
      )}
      {notFound > 0 && (
        <Line
          icon="minus-circle-outline"
          text={`${countPeople(notFound)} not found on this phone will be missed`}
        >
          <ActionButton kind="link" label="See who" onPress={props.onOpenNotFound} />
        </Line>
      )}
    </View>
  );
}

/** A line for each kind of warning, about the message or about some of the cards. */
export function ToCheck(props: GroupsProps & { wording: Wording; onFixPlaceholders: () => void }) {
  const { cards, actions, wording, onFixPlaceholders } = props;
  const styles = useStyles();
  const groups = notes.warningGroups(cards);
  const problem = placeholderProblem(messageOf(wording));
  if (groups.length === 0 && !problem) return null;

  return (
    <View role="group" aria-label="To check" style={styles.box}>
      <Heading size="pill" tone="warning">
        To check
      </Heading>
      {problem && (
        <Line icon="alert-outline" tone="warning" text={problem.message}>
          {problem.fix && (
            <ActionButton kind="link" label={problem.fix} onPress={onFixPlaceholders} />
          )}
        </Line>
      )}
      {groups.map((group) => {
        const fixable =
          group.kind === "greeting"
            ? group.cards.filter((card) => notes.likelyNameOf(card) !== undefined)
            : [];
        const fix = `Fix ${fixable.length < group.cards.length ? formatNumber(fixable.length) : "all"}`;
        const tone = group.kind === "unsendable" ? "danger" : "warning";
        return (
          <GroupLine {...props} key={group.kind} group={group} icon="alert-outline" tone={tone}>
            {fixable.length > 0 && (
              <ActionButton
                kind="link"
                label={fix}
                spokenLabel={`${fix}: use the likely names`}
                onPress={() => actions.takeLikelyNames(fixable)}
              />
            )}
            <ActionButton
              kind="link"
              label="Leave out"
              spokenLabel={`Leave out all: ${group.label}`}
              onPress={() => actions.leaveOut(notes.cardsWith(group.kind, cards))}
            />
          </GroupLine>
        );
      })}
    </View>
  );
}

interface LineProps {
  icon: GlyphName;
  tone?: Tone;
  /** Link buttons. */
  children?: ReactNode;
}

function Line({ icon, tone = "text", text, children }: LineProps & { text: string }) {
  const styles = useStyles();
  return (
    <Row wrap gap="xs" style={styles.line}>
      <Words style={[styles.words, styles.plain]}>
        <Glyph name={icon} size={18} tone={tone} />
        <AppText size="pill" tone={tone} style={layout.fill}>
          {text}
        </AppText>
      </Words>
      {children}
    </Row>
  );
}

/** A tap on its words shows only its cards. */
function GroupLine(props: LineProps & GroupsProps & { group: Group; detail?: string }) {
  const { group, detail, icon, tone, onlyKind, onToggleOnly, children } = props;
  const styles = useStyles();
  const isOnly = onlyKind === group.kind;
  return (
    <Row wrap gap="xs" style={styles.line}>
      <Words>
        <Tappable
          role="checkbox"
          aria-checked={isOnly}
          label={`Show only ${group.label}${detail ? `: ${detail}` : ""}`}
          onPress={() => onToggleOnly(group)}
          style={styles.words}
        >
          <Glyph name={isOnly ? "check" : icon} size={18} tone={tone} />
          <View style={layout.fill}>
            <AppText size="pill" tone={tone} strong={isOnly} style={styles.tappable}>
              {group.label}
            </AppText>
            {detail && (
              <AppText size="caption" tone="muted">
                {detail}
              </AppText>
            )}
          </View>
        </Tappable>
      </Words>
      {children}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    paddingTop: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    borderRadius: CORNER.sm,
    backgroundColor: palette.field
  },
  summary: { alignItems: "baseline" },
  sentence: { flexShrink: 1 },
  line: { justifyContent: "flex-end" },
  words: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  plain: { paddingVertical: SPACE.xs },
  tappable: { textDecorationLine: "underline" }
}));
