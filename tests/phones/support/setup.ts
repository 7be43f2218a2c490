import { readdirSync } from "node:fs";
import { join } from "node:path";

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
require("react-native-gesture-handler/jestSetup");

process.env.EXPO_PUBLIC_FEEDBACK_EMAIL = "feedback@example.com";

const fakesFolder = join(process.cwd(), "tests/phones/fakes");

beforeEach(() => {
  for (const file of readdirSync(fakesFolder)) require(join(fakesFolder, file)).reset?.();
});
