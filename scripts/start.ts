// `npm start`: the API and Expo's development server. `npm start -- --lan` opens both to a phone.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";
import { exitWithReason, serveUntilSignal } from "../server/src/foreground";
import { readSettings } from "../server/src/settings";

const LOOPBACK = "127.0.0.1";

function lanAddress(): string {
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => address);
  // Home networks mostly use 192.168, while containers and VPNs take the other private ranges.
  const address =
    process.env.LAN_ADDRESS || (addresses.find((ip) => ip.startsWith("192.168.")) ?? addresses[0]);
  if (!address) throw new Error("This computer is on no network, so a phone can't reach it.");
  return address;
}

async function start(): Promise<void> {
  const { lan } = parseArgs({ options: { lan: { type: "boolean" } } }).values;
  const host = lan ? lanAddress() : LOOPBACK;
  const { default: getPort } = await import("get-port");
  const appPort = await getPort({ host: LOOPBACK, port: Number(process.env.APP_PORT || 8081) });
  const appUrl = `http://${host}:${appPort}`;

  const api = await serveUntilSignal(
    readSettings({
      PUBLIC_URL: appUrl,
      CORS_ORIGINS: [host, LOOPBACK, "localhost"].map((name) => `http://${name}:${appPort}`).join(),
      ...process.env,
      HOST: lan ? "0.0.0.0" : LOOPBACK
    })
  );
  const apiUrl = `http://${host}:${new URL(api.url).port}`;

  const flags = [lan ? "--lan" : "--localhost", "--port", String(appPort)];
  const expo = spawn(process.execPath, ["node_modules/expo/bin/cli", "start", ...flags], {
    stdio: "inherit",
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: "1",
      EXPO_OFFLINE: "1",
      // Otherwise Expo downloads its debugger.
      EXPO_UNSTABLE_HEADLESS: "1",
      EXPO_PUBLIC_API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: host
    }
  });
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => expo.kill());

  const phone = lan
    ? `enter ${appUrl} in the development build`
    : "run `npm start -- --lan`, with the phone on the same network";
  console.log(`
  In a browser:  ${appUrl}
  On a phone:    ${phone}
  API:           ${apiUrl}
`);

  await once(expo, "exit");
  await api.stop();
  process.exitCode = expo.exitCode ?? 0;
}

start().catch(exitWithReason);
