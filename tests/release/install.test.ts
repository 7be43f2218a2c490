import getPort from "get-port";
import { readdirSync, readFileSync } from "node:fs";
import { join, resolve } from "node:path";
import { pathToFileURL } from "node:url";
import { test } from "vitest";
import { doCoreJob, EMAIL, expectSoon, openPhone } from "./support/coreJob";
import { emptyFolder, run } from "./support/terminal";

const filesIn = (folder) => readdirSync(folder, { recursive: true }).sort();

// Each install may compile the SQLite driver, so the two run side by side.

test.concurrent(
  "the tarball installs in an empty folder and does the core job",
  async (context) => {
    const { expect, onTestFinished } = context;
    const tarball = resolve(/Wrote (.+)/.exec((await run("npm run package", ".")).stdout)[1]);
    const folder = emptyFolder(onTestFinished);
    await folder.run(`npm install --prefix . --prefer-offline "${tarball}"`);
    const installed = join(folder.path, "node_modules/group-texting-server");
    expect(filesIn(join(installed, "web"))).toEqual(filesIn("build/web"));

    const server = folder.start("npx --no group-texting-server", { PORT: "0" });
    const url = await server.printed(/listening on (\S+) /);
    const phone = await openPhone(url, onTestFinished);
    await doCoreJob(phone);
    expect(phone.faults).toEqual([]);

    const mailRequest = { method: "POST", body: JSON.stringify({ email: EMAIL }) };
    expect((await fetch(`${url}/auth/reset`, mailRequest)).status).toBe(503);
    expect((await folder.run("npx --no group-texting-server backup copy")).stdout).toContain(
      "Backed up"
    );
  }
);

test.concurrent(
  "a fresh clone does the core job, and mails a link, after npm start",
  async (context) => {
    const { expect, onTestFinished } = context;
    const folder = emptyFolder(onTestFinished);
    await folder.run(`git clone --quiet "${pathToFileURL(".")}" .`);
    const APP_PORT = String(await getPort({ host: "127.0.0.1" }));
    const job = folder.start("npm start", {
      PORT: "0",
      APP_PORT,
      npm_config_prefer_offline: "true"
    });
    const url = await job.printed(/In a browser: +(\S+)\n/);
    await job.printed(/Waiting on/);
    const phone = await openPhone(url, onTestFinished);
    await doCoreJob(phone);

    const second = await openPhone(url, onTestFinished);
    await second.open("/sign-in/link", { signedIn: false });
    await second.page.getByLabel("Email").fill(EMAIL);
    await second.button("Send the link").click();
    const mail = readFileSync(await job.printed(/saved as (.+)\n/), "utf8");
    await second.page.goto(/http\S+/.exec(mail)[0]);
    await second.button("Sign in here").click();
    await second.button("Sign in without it").click();
    await expectSoon(second.button("Save password")).toBeVisible();
    // The one refusal is the server asking whether to keep the password.
    const question = expect.stringMatching(/\/auth\/magic-link\/redeem$/);
    expect([...phone.faults, ...second.faults]).toEqual([question]);

    await job.interrupt();
    expect((await folder.run("git status --porcelain")).stdout).toBe("");
  }
);
