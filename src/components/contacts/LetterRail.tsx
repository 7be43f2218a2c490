import { useMemo, useRef, useState, type KeyboardEvent } from "react";
import { Platform, Text, View, type GestureResponderEvent } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { themedStyles } from "@/components/ui/themedStyles";
import { CORNER, FONT, SPACE, TOUCH_TARGET } from "@/constants/tokens";
import { railStops, type RailStop } from "@/logic/contacts/railStops";
import type { Directory } from "@/types/contact";

interface LetterRailProps {
  directory: Directory;
  onJump: (stop: RailStop) => void;
}

const WIDTH = 32;
const LETTER_HEIGHT = 10;
const BUBBLE = 56;
// A phone measures a touch from the letter under it; a browser already measures from the rail.
const TOUCH_THE_RAIL_ITSELF = Platform.select({ native: "box-only" as const });
const ADJUSTMENTS = [{ name: "increment" }, { name: "decrement" }];
const KEY_STEPS: Record<string, number> = {
  ArrowDown: 1,
  ArrowRight: 1,
  ArrowUp: -1,
  ArrowLeft: -1,
  Home: -Infinity,
  End: Infinity
};

/** Follows a finger. To a screen reader or a keyboard it is a slider that steps by letter. */
export function LetterRail({ directory, onJump }: LetterRailProps) {
  const styles = useStyles();
  const stops = useMemo(() => railStops(directory), [directory]);
  const top = useRef(0);
  const [height, setHeight] = useState(0);
  const [chosen, setChosen] = useState(0);
  const [held, setHeld] = useState(false);
  const current = Math.min(chosen, stops.length - 1);
  const letter = stops[current]?.letter;
  const slotHeight = height / stops.length;
  const shownEvery = height > 0 ? Math.ceil(LETTER_HEIGHT / slotHeight) : 1;

  function goTo(wanted: number) {
    const index = Math.max(0, Math.min(wanted, stops.length - 1));
    setChosen(index);
    if (stops[index]) onJump(stops[index]);
  }

  function follow({ nativeEvent }: GestureResponderEvent) {
    goTo(Math.floor((nativeEvent.pageY - top.current) / slotHeight));
  }

  function hold(event: GestureResponderEvent) {
    // On Android `locationY` goes wrong once the finger leaves the rail, so it is read only here.
    top.current = event.nativeEvent.pageY - event.nativeEvent.locationY;
    setHeld(true);
    follow(event);
  }

  const keyboard = {
    onKeyDown(event: KeyboardEvent) {
      const typed = stops.findIndex((stop) => stop.letter === event.key.toUpperCase());
      const step = typed >= 0 ? typed - current : KEY_STEPS[event.key];
      if (step === undefined || event.ctrlKey || event.metaKey || event.altKey) return;
      event.preventDefault();
      goTo(current + step);
    }
  };

  return (
    <View style={styles.lane}>
      <View
        accessible
        tabIndex={0}
        // Not role="slider", which VoiceOver does not let its user adjust.
        accessibilityRole="adjustable"
        aria-label="Jump to letter"
        aria-valuemin={0}
        aria-valuemax={stops.length - 1}
        aria-valuenow={current}
        aria-valuetext={letter}
        accessibilityActions={ADJUSTMENTS}
        onAccessibilityAction={({ nativeEvent }) =>
          goTo(current + (nativeEvent.actionName === "increment" ? 1 : -1))
        }
        {...keyboard}
        pointerEvents={TOUCH_THE_RAIL_ITSELF}
        hitSlop={{ left: TOUCH_TARGET - WIDTH }}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={hold}
        onResponderMove={follow}
        onResponderRelease={() => setHeld(false)}
        onResponderTerminate={() => setHeld(false)}
        style={[styles.rail, { maxHeight: stops.length * SPACE.lg }, held && styles.held]}
      >
        {stops.map((stop, index) => (
          <Text key={stop.letter} allowFontScaling={false} style={styles.letter}>
            {index % shownEvery === 0 && stop.letter}
          </Text>
        ))}
        {held && (
          <View style={[styles.bubble, { top: (current + 0.5) * slotHeight - BUBBLE / 2 }]}>
            <AppText strong size="title" tone="onAccent" allowFontScaling={false}>
              {letter}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  lane: { justifyContent: "center", paddingVertical: SPACE.xs },
  rail: {
    flex: 1,
    width: WIDTH,
    alignItems: "center",
    justifyContent: "space-around",
    borderRadius: CORNER.full,
    touchAction: "none",
    userSelect: "none"
  },
  held: { backgroundColor: palette.tint },
  // It takes up no height, so each is at the middle of its stop however short the rail is.
  letter: {
    height: 14,
    marginVertical: -7,
    fontFamily: FONT.semibold,
    fontSize: 11,
    lineHeight: 14,
    color: palette.accent
  },
  bubble: {
    position: "absolute",
    end: WIDTH + SPACE.lg,
    width: BUBBLE,
    height: BUBBLE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CORNER.full,
    backgroundColor: palette.accent
  }
}));
