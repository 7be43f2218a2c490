import { readdirSync } from "node:fs";
import { join } from "node:path";

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
require("react-native-gesture-handler/jestSetup");

// With no real layout every row measures zero, and FlashList would draw them all.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 70 })
}));

process.env.EXPO_PUBLIC_FEEDBACK_EMAIL = "feedback@example.com";

const fakesFolder = join(process.cwd(), "tests/phones/fakes");

beforeEach(() => {
  for (const file of readdirSync(fakesFolder)) require(join(fakesFolder, file)).reset?.();
});
