import { ESLint } from "eslint";
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from "vitest";
import { runExpo } from "../../scripts/expoCli";

const scratch = mkdtempSync(join(tmpdir(), "group-texting-phones-"));
const read = (path) => readFileSync(join(scratch, path), "utf8");

afterAll(() => rmSync(scratch, { recursive: true }));

describe("the native projects", () => {
  beforeAll(async () => {
    for (const name of ["app.json", "package.json", "assets", "plugins"]) {
      cpSync(name, join(scratch, name), { recursive: true });
    }
    symlinkSync(resolve("node_modules"), join(scratch, "node_modules"));
    await runExpo(["prebuild", "--no-install"], scratch);
  });

  it("ask Android for contacts and the network, and nothing else", () => {
    const manifest = read("android/app/src/main/AndroidManifest.xml");
    const asked = [...manifest.matchAll(/<uses-permission [^>]*permission\.(\w+)[^>]*>/g)]
      .filter(([element]) => !element.includes('tools:node="remove"'))
      .map(([, name]) => name);

    expect(asked.sort()).toEqual(["INTERNET", "READ_CONTACTS", "WRITE_CONTACTS"]);
    expect(manifest).toContain('android:scheme="grouptexting"');
  });

  it("raise Android's storage size", () => {
    expect(read("android/gradle.properties")).toMatch(/^AsyncStorage_db_size_in_MB=64$/m);
  });

  it("ask iOS for contacts, in our own words", () => {
    const plist = read("ios/GroupTexting/Info.plist");
    // The development client adds the local network's, and removes it from release builds.
    const asked = plist.match(/NS(?!LocalNetwork)\w+UsageDescription/g);

    expect(asked).toEqual(["NSContactsUsageDescription"]);
    expect(plist).toContain("The numbers of people you tag sync to your account.");
    expect(plist).toContain("<string>grouptexting</string>");
  });

  it("give iOS the scene life cycle that it needs to launch, and still pass links on", () => {
    expect(read("ios/GroupTexting/Info.plist")).toMatch(
      /UIApplicationSceneManifest[^]*UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/
    );
    const appDelegate = read("ios/GroupTexting/AppDelegate.swift");
    expect(appDelegate).toContain("ExpoReactNativeFactoryProvider");
    expect(appDelegate).not.toContain("UIWindow(frame:");
    // The scene delegate forwards each link to this.
    expect(appDelegate).toContain("RCTLinkingManager.application(app, open: url");
  });
});

it("stops a store build that has no server or feedback address", async () => {
  vi.stubEnv("EXPO_NO_DOTENV", "1");
  vi.stubEnv("EXPO_PUBLIC_API_URL", "http://example.com");
  vi.stubEnv("EXPO_PUBLIC_FEEDBACK_EMAIL", "");
  onTestFinished(() => void vi.unstubAllEnvs());
  const output = ["--bundle-output", join(scratch, "main.jsbundle")];

  await expect(
    runExpo(["export:embed", "--platform", "android", "--dev", "false", ...output])
  ).rejects.toThrow(/set EXPO_PUBLIC_API_URL .* and EXPO_PUBLIC_FEEDBACK_EMAIL/);
});

it.each([
  "list.toSorted()",
  "Object.groupBy(list, String)",
  "Array.fromAsync(list)",
  "new Set(list).values().map(String)",
  "Iterator.from(list)"
])("refuses %s in app code, since Hermes lacks it", async (code) => {
  const source = `export const run = (list: string[]) => ${code};`;
  const [{ messages }] = await new ESLint().lintText(source, { filePath: "src/logic/sample.ts" });
  expect(messages).toMatchObject([{ message: expect.stringContaining("Hermes") }]);
});

describe.each(["ios", "android"])("the %s bundle", (platform) => {
  const output = join(scratch, platform + "-export");
  let code;

  beforeAll(async () => {
    await runExpo(["export", "--platform", platform, "--no-bytecode", "--output-dir", output]);
    const folder = join(output, "_expo/static/js", platform);
    code = readFileSync(join(folder, readdirSync(folder)[0]), "utf8");
  });

  it("has the real phone services and none of the practice phone", () => {
    expect(code.includes("ExpoSMS")).toBe(true);
    expect(
      code.match(/Practice mode|practice\.(\$|sheets|device|addressBook)|555.?01\d\d/g)
    ).toBeNull();
  });

  it("ships two font weights, one icon set and the videos", () => {
    const { assets } = JSON.parse(readFileSync(join(output, "metadata.json"), "utf8")).fileMetadata[
      platform
    ];
    const count = (extension) => assets.filter(({ ext }) => ext === extension).length;

    expect({ fonts: count("ttf"), videos: count("mp4") }).toEqual({ fonts: 3, videos: 21 });
  });
});
