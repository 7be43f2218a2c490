import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join, resolve } from "node:path";
import { runExpo } from "./expoCli";

const OUTPUT = resolve("build/web");
const STAMP = resolve("build/web.stamp");
const INPUTS = [
  ...["app", "assets", "plugins", "protocol", "public", "src"],
  ...[
    "app.json",
    "babel.config.js",
    "metro.config.js",
    "package-lock.json",
    "patches",
    ".env",
    ".env.local"
  ]
];

function filesIn(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path).flatMap((name) => filesIn(join(path, name)));
}

function fingerprint(): string {
  const hash = createHash("sha256");
  for (const file of INPUTS.filter(existsSync).flatMap(filesIn)) {
    hash.update(file).update(readFileSync(file));
  }
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_"));
  return hash.update(JSON.stringify(settings.sort())).digest("hex");
}

/** The folder of the browser build, which is made again whenever one of its inputs has changed. */
export async function ensureWebBuild(): Promise<string> {
  const wanted = fingerprint();
  const isBuilt = existsSync(join(OUTPUT, "index.html")) && existsSync(STAMP);
  if (!isBuilt || readFileSync(STAMP, "utf8") !== wanted) {
    console.log("Building the browser app…");
    await runExpo(["export", "--platform", "web", "--output-dir", OUTPUT]);
    writeFileSync(STAMP, wanted);
  }
  return OUTPUT;
}
