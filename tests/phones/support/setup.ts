import { readdirSync } from "node:fs";
import { join } from "node:path";
import { setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
require("react-native-gesture-handler/jestSetup");

process.env.EXPO_PUBLIC_FEEDBACK_EMAIL = "feedback@example.com";

const fakesFolder = join(process.cwd(), "tests/phones/fakes");

beforeEach(() => {
  for (const file of readdirSync(fakesFolder)) require(join(fakesFolder, file)).reset?.();
});

// Each file leaves a whole app behind as garbage. A worker that holds a gigabyte of it takes longer
// to exit than the half second that Jest allows, and is reported as a leak.
afterAll(() => {
  setFlagsFromString("--expose-gc");
  runInNewContext("gc")();
});
