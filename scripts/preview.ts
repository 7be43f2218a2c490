// `npm run preview`: the production browser build and the API, on one port.
import { exitWithReason, serveUntilSignal } from "../server/src/foreground";
import { readSettings } from "../server/src/settings";
import { ensureWebBuild } from "./webBuild";

async function preview(): Promise<void> {
  const settings = readSettings(process.env);
  const { url } = await serveUntilSignal({ ...settings, WEB_DIR: await ensureWebBuild() });
  console.log(`Open Group Texting at ${url}`);
}

preview().catch(exitWithReason);
