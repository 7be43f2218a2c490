import { Platform } from "react-native";

const fresh = () => ({ tried: [], missingApps: [], cancelsCalls: false, settingsOpened: 0 });

/**
 * `tried` holds every link in order. One whose scheme is in `missingApps` is rejected, and so is a
 * call whose prompt is cancelled on iOS, with the same error.
 */
export const fakeLinks = fresh();

export async function openURL(url) {
  fakeLinks.tried.push(url);
  const [scheme] = url.split(":");
  const prompts = Platform.OS === "ios" && ["tel", "facetime"].includes(scheme);
  if (fakeLinks.missingApps.includes(scheme) || (prompts && fakeLinks.cancelsCalls)) {
    throw new Error(`Unable to open URL: ${url}`);
  }
  return true;
}

export async function openSettings() {
  fakeLinks.settingsOpened += 1;
}

// The router asks for these as it starts.
export const createURL = (path) => `grouptexting://${path}`;
export const getLinkingURL = () => null;
export const getInitialURL = async () => null;
export const addEventListener = () => ({ remove() {} });

export function reset() {
  Object.assign(fakeLinks, fresh());
}
