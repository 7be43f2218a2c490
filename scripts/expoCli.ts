import { execFile } from "node:child_process";
import { resolve } from "node:path";
import { promisify } from "node:util";

const expoBin = resolve("node_modules/expo/bin/cli");

/** Runs a one-off Expo command, with no telemetry and no need for a network. */
export async function runExpo(args: string[], cwd = process.cwd()): Promise<void> {
  await promisify(execFile)(process.execPath, [expoBin, ...args], {
    cwd,
    maxBuffer: 2 ** 26,
    env: { ...process.env, NODE_ENV: "production", EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" }
  });
}
