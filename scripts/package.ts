// `npm run package`: a tarball of the server with the browser build, in dist/.
import { execSync } from "node:child_process";
import { cpSync, mkdirSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import lockfile from "../package-lock.json";
import manifest from "../server/package.json";
import { exitWithReason } from "../server/src/foreground";
import { bundleServer } from "./bundleServer";
import { ensureWebBuild } from "./webBuild";

const STAGE = "build/package";

const INSTALLED_DEFAULTS = `#!/usr/bin/env node
process.env.NODE_ENV ||= "production";
process.env.WEB_DIR ||= require("node:path").join(__dirname, "web");`;

/** An installed server gets the versions that were tested, not the newest that fit. */
function lockedDependencies(): Record<string, string | undefined> {
  const locked = lockfile.packages as Record<string, { version?: string }>;
  return Object.fromEntries(
    Object.keys(manifest.dependencies).map((name) => [
      name,
      (locked[`server/node_modules/${name}`] ?? locked[`node_modules/${name}`])?.version
    ])
  );
}

async function buildPackage(): Promise<void> {
  const webBuild = await ensureWebBuild();
  rmSync(STAGE, { recursive: true, force: true });
  cpSync(webBuild, join(STAGE, "web"), { recursive: true });
  cpSync("docs/09-self-hosting.md", join(STAGE, "README.md"));
  bundleServer(join(STAGE, "server.cjs"), { banner: { js: INSTALLED_DEFAULTS } });
  const packaged = {
    ...manifest,
    bin: { [manifest.name]: "server.cjs" },
    dependencies: lockedDependencies()
  };
  writeFileSync(join(STAGE, "package.json"), JSON.stringify(packaged, null, 2));

  mkdirSync("dist", { recursive: true });
  execSync("npm pack --loglevel=error --pack-destination ../../dist", { cwd: STAGE });
  console.log(`Wrote dist/${manifest.name}-${manifest.version}.tgz`);
}

buildPackage().catch(exitWithReason);
