import { Keyboard } from "react-native";

/** Typing brings it up, and it stays up until the app dismisses it. */
export const fakeKeyboard = { isUp: false };

beforeEach(() => {
  fakeKeyboard.isUp = false;
  jest.spyOn(Keyboard, "dismiss").mockImplementation(() => void (fakeKeyboard.isUp = false));
});
