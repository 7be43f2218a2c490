import { useEffect, useId, useLayoutEffect, useRef, type RefObject } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import type { GestureResponderEvent, NativeTouchEvent, View } from "react-native";
import { createStore, useStore } from "zustand";

// The second tap of a double tap lands on the same control, or on whatever the first one put in its
// place. So after a tap, the controls under the finger wait for a moment, and all others stay ready.

/** A little longer than the 300 ms in which Android counts two taps as one gesture. */
export const DOUBLE_TAP_MS = 350;

/** A finger rarely lands twice on the very same point. */
const SAME_SPOT = 20;
const EDGE = 4;

const IS_BROWSER = Platform.OS === "web";

interface Tap {
  controlId: string;
  x: number;
  y: number;
  time: number;
}

const controls = new Map<string, RefObject<View | null>>();
const waitingIds = createStore<readonly string[]>(() => []);
let lastTap: Tap | undefined;
let wait: { tap: Tap; frame?: number; timer?: ReturnType<typeof setTimeout> } | undefined;

// A screen reader can't press twice that fast, and would say "dimmed" after every press.
let screenReaderIsOn = false;
if (!IS_BROWSER) {
  const remember = (isOn: boolean) => void (screenReaderIsOn = isOn);
  void AccessibilityInfo.isScreenReaderEnabled().then(remember);
  AccessibilityInfo.addEventListener("screenReaderChanged", remember);
}

/** Undefined for a press by keyboard, which a browser reports as a click with no count. */
function readTap(controlId: string, event: GestureResponderEvent | undefined): Tap | undefined {
  const touch: Partial<NativeTouchEvent> & { detail?: number } = event?.nativeEvent ?? {};
  const isByKeyboard = IS_BROWSER && (touch.pageX === undefined || touch.detail === 0);
  if (isByKeyboard || screenReaderIsOn) return undefined;
  return { controlId, x: touch.pageX ?? NaN, y: touch.pageY ?? NaN, time: touch.timestamp ?? NaN };
}

function isUnder({ x, y }: Tap, view: View | null) {
  const box = view?.getBoundingClientRect?.();
  if (!box?.width) return false;
  return x > box.left - EDGE && x < box.right + EDGE && y > box.top - EDGE && y < box.bottom + EDGE;
}

function markWaitingControls() {
  if (wait?.frame === undefined) return;
  cancelAnimationFrame(wait.frame);
  wait.frame = undefined;
  // The wait runs from the first frame after the tap, however long the tap took to handle.
  wait.timer ??= setTimeout(endWait, DOUBLE_TAP_MS);
  const ids = [wait.tap.controlId];
  for (const [id, view] of controls) if (isUnder(wait.tap, view.current)) ids.push(id);
  waitingIds.setState(ids, true);
}

function lookAgainNextFrame() {
  if (wait) wait.frame ??= requestAnimationFrame(markWaitingControls);
}

function endWait() {
  if (wait?.frame !== undefined) cancelAnimationFrame(wait.frame);
  clearTimeout(wait?.timer);
  wait = undefined;
  waitingIds.setState([], true);
}

function isSecondTap(tap: Tap) {
  if (waitingIds.getState().includes(tap.controlId)) return true;
  // A phone takes touches while JavaScript is busy, so one may be handled after the wait is over.
  return (
    lastTap !== undefined &&
    tap.time - lastTap.time < DOUBLE_TAP_MS &&
    (tap.controlId === lastTap.controlId ||
      Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) < SAME_SPOT)
  );
}

/**
 * Give `view` to the control, and act on a press only if `takeTap` returns true. A `repeatable`
 * control's own taps start no wait.
 */
export function useDoubleTapGuard({ disabled = false, repeatable = false } = {}) {
  const id = useId();
  const view = useRef<View>(null);
  const isWaiting = useStore(waitingIds, (ids) => ids.includes(id));

  useEffect(() => {
    controls.set(id, view);
    lookAgainNextFrame();
    return () => {
      controls.delete(id);
      if (controls.size === 0) endWait();
      lookAgainNextFrame();
    };
  }, [id]);

  // react-native-web turns the prop into a disabled button, which would lose the keyboard's focus.
  useLayoutEffect(() => {
    if (!IS_BROWSER || disabled) return;
    const element = view.current as unknown as Element | null;
    if (isWaiting) element?.setAttribute("aria-disabled", "true");
    else element?.removeAttribute("aria-disabled");
  }, [isWaiting, disabled]);

  return {
    view,
    isWaiting,
    takeTap: (event?: GestureResponderEvent) => takeTap(readTap(id, event), repeatable)
  };
}

/** Starts the wait that follows a tap. False, with no new wait, for the second tap of a double. */
function takeTap(tap: Tap | undefined, repeatable: boolean): boolean {
  if (!tap) return true;
  markWaitingControls();
  if (isSecondTap(tap)) return false;
  endWait();
  lastTap = repeatable ? undefined : tap;
  if (lastTap) wait = { tap: lastTap };
  lookAgainNextFrame();
  return true;
}
