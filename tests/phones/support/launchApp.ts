import { act, configure, fireEvent, render, screen } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/build/testing-library/mock-config";
import { createElement } from "react";
import { DOUBLE_TAP_MS } from "@/components/ui/doubleTap";
import { openRecordStore } from "@/services/records/recordStore";
import { openAccountStorage } from "@/services/storage/phoneStorage";
import { fakeKeyboard } from "./keyboard";
import { storeSession } from "./signIn";

configure({ asyncUtilTimeout: 5000 });

export const TEST_USER = { id: "0b0e7f0e-5d0c-4c57-9f3b-1a2b3c4d5e6f", email: "rae@example.com" };

/** Lets promises and timers run, as if that much time had passed. */
export async function settle(milliseconds = 100) {
  for (let round = 0; round < 3; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(milliseconds / 3));
  }
}

/**
 * Starts the whole app at `route`, on fake timers. Call it again to restart the app with what it
 * stored. Set the fake address book first.
 */
export async function launchApp(route = "/", { records = undefined, signedIn = true } = {}) {
  jest.useFakeTimers();
  if (running) screen.unmount();
  if (signedIn) await storeSession(TEST_USER);
  if (records) {
    const storage = await openAccountStorage(TEST_USER.id);
    openRecordStore(storage, TEST_USER.id).commit(records);
    await storage.flush();
  }
  render(createElement(ExpoRoot, { context: getMockContext("./app"), location: route }));
  running = true;
  await settle();
  expectNoLooseText();
}

/** The records that a restart would find. */
export async function storedRecords(kind) {
  await settle();
  return openRecordStore(await openAccountStorage(TEST_USER.id), TEST_USER.id).live(kind);
}

/**
 * Presses a control, after checking that all on screen can be used with a screen reader. Like a
 * user, it pauses before pressing the same one again.
 */
export async function press(name, role = "button") {
  const control = await screen.findByRole(role, { name });
  expectNamedControls();
  expectNoLooseText();
  if (control.props.accessibilityState?.disabled) await settle(DOUBLE_TAP_MS);
  fireEvent.press(control);
  await settle();
}

/** Taps one spot twice, 150 ms apart. `landsOn` names the button that is there the second time. */
export async function doubleTap(name, landsOn = name) {
  await settle(DOUBLE_TAP_MS);
  for (const target of [name, landsOn]) {
    const touch = { pageX: 200, pageY: 700, timestamp: Date.now() };
    const control = screen.getAllByRole("button", { name: target }).at(-1);
    fireEvent.press(control, { nativeEvent: touch });
    await settle(150);
  }
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  fakeKeyboard.isUp = true;
  fireEvent.changeText(field, text);
  await settle();
}

export function expectNamedControls() {
  const isControl = ({ type, props }) =>
    type === "TextInput" || (typeof type === "string" && (props.onClick || props.onPress));
  const lacksNameOrRole = ({ type, props }) =>
    !(props["aria-label"] ?? props.accessibilityLabel) ||
    !(type === "TextInput" || props.role || props.accessibilityRole);
  const unnamed = screen.UNSAFE_root.findAll(isControl)
    // Toastify wraps each notice in a pressable, which the app makes untouchable.
    .filter((control) => control.props.testID !== "toast-container")
    .filter(lacksNameOrRole);
  expect(unnamed.map(({ type, props }) => `${type} ${Object.keys(props)}`)).toEqual([]);
}

/** A phone refuses text outside a Text, which the test renderer lets pass. */
function expectNoLooseText() {
  const loose = screen.UNSAFE_root.findAllByType("View").flatMap(({ children }) =>
    children.filter((child) => typeof child === "string")
  );
  expect(loose).toEqual([]);
}

let running = false;
afterEach(() => {
  running = false;
});
