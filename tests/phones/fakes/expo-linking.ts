/** `tried` holds every link in order. One whose scheme is in `missingApps` is rejected. */
export const fakeLinks = { tried: [], missingApps: [], settingsOpened: 0 };

export async function openURL(url) {
  fakeLinks.tried.push(url);
  if (fakeLinks.missingApps.includes(url.split(":")[0])) {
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
  Object.assign(fakeLinks, { tried: [], missingApps: [], settingsOpened: 0 });
}
