import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { extractExpoPathFromURL } from "expo-router/build/fork/extractPathFromURL";
import { AppState } from "react-native";
import { aTemplate } from "../support/builders";
import { fakeNetwork } from "./fakes/@react-native-community__netinfo";
import { fakeApi } from "./fakes/axios";
import { fakeKeychain } from "./fakes/expo-secure-store";
import { launchApp, press, settle, storedRecords, TEST_USER, type } from "./support/launchApp";
import { serverSession, storeSession, TEST_PASSWORD } from "./support/signIn";

const OFFLINE = "Offline — changes will sync";
const OTHER_USER = { id: "other-user", email: "kim@example.com" };
const records = { templates: [aTemplate("Welcome", "Hello")] };

const heading = (name) => screen.findByRole("heading", { name });
const storedToken = () => [...fakeKeychain.items.values()][0];
const requestsTo = (route) => fakeApi.requests.filter((request) => request.route === route);
const asServer = async () => fakeApi.server.connect((await serverSession(TEST_USER)).token);
const titlesOnServer = async () =>
  (await (await asServer()).pull({})).templates.map((t) => t.title);

async function signIn() {
  await type("Email", TEST_USER.email);
  await type("Password", TEST_PASSWORD);
  await press("Sign in");
}

test("signing in keeps the token in the keychain only, and sends it as a Bearer", async () => {
  await serverSession(TEST_USER);
  await launchApp("/", { signedIn: false });
  await signIn();
  await heading("Contacts");

  expect(requestsTo("GET /sync")[0]).toMatchObject({ token: storedToken(), timeout: 15_000 });
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain(storedToken());
  expect(fakeNetwork.polledGoogle).toBe(false);
});

test("a token left in the keychain by an earlier install is dropped unused", async () => {
  await storeSession(TEST_USER);
  for (const key of await AsyncStorage.getAllKeys()) await AsyncStorage.removeItem(key);
  await launchApp("/", { signedIn: false });
  await heading("Sign in");
  expect([storedToken(), fakeApi.requests]).toEqual([undefined, []]);
});

test("a keychain that can't be read costs a sign-in and no records", async () => {
  fakeKeychain.isUnreadable = true;
  await launchApp("/", { records });
  await signIn();
  expect(await titlesOnServer()).toEqual(["Welcome"]);
});

test("the app opens with no network, and syncs on reconnect and on foreground", async () => {
  const onAppState = jest.spyOn(AppState, "addEventListener");
  fakeNetwork.isConnected = false;
  await launchApp("/templates", { records });
  await screen.findByText("Welcome");
  await screen.findByText(OFFLINE);

  act(() => fakeNetwork.setConnected(true));
  await settle();
  expect(screen.queryByText(OFFLINE)).toBeNull();
  expect(await titlesOnServer()).toEqual(["Welcome"]);

  await (await asServer()).push({ templates: [aTemplate("From afar", "Hi")] });
  act(() => onAppState.mock.calls.forEach(([, listener]) => listener("active")));
  await settle();
  expect(screen.getByText("From afar")).toBeTruthy();
});

test("a refused record shows its reason, holds up sign-out, and syncs on Retry", async () => {
  fakeApi.server.faults.refuse = () => "This account is full.";
  await launchApp("/templates", { records });
  await press("Review");
  await screen.findByText("Template “Welcome”");
  await screen.findByText("This account is full.");
  await press("Sign out");
  await press("Stay signed in");

  fakeApi.server.faults.refuse = undefined;
  await press("Retry");
  expect(await titlesOnServer()).toEqual(["Welcome"]);
  const token = storedToken();
  await press("Sign out");
  await heading("Sign in");
  expect([storedToken(), requestsTo("POST /auth/logout")]).toMatchObject([undefined, [{ token }]]);
});

test("signing out offline ends the session on reconnecting", async () => {
  await launchApp("/settings/account");
  const asPhone = fakeApi.server.connect(storedToken());
  act(() => fakeNetwork.setConnected(false));
  await press("Sign out");
  await heading("Sign in");
  await asPhone.pull({});

  act(() => fakeNetwork.setConnected(true));
  await settle();
  await expect(asPhone.pull({})).rejects.toMatchObject({ status: 401 });
  expect(fakeKeychain.items.size).toBe(0);
});

test("deleting the account while offline says why and deletes nothing", async () => {
  fakeNetwork.isConnected = false;
  await launchApp("/settings/account", { records });
  await press("Delete account");
  await press("Delete it for good");
  expect(screen.getAllByRole("alert", { name: /Can't reach the server/ })).toHaveLength(1);
  expect(await storedRecords("templates")).toHaveLength(1);
});

test("a link handed over for someone else is not used unasked, and can be declined", async () => {
  const offered = await serverSession(OTHER_USER);
  const redeem = jest.fn(() => offered);
  fakeApi.routes["POST /auth/magic-link/redeem"] = redeem;
  await launchApp("/templates", { records });
  const token = storedToken();
  const path = extractExpoPathFromURL([], "grouptexting://sign-in/link?token=a-b_c");
  act(() => router.navigate(`/${path}`));
  await heading("Finish signing in");
  expect(redeem).not.toHaveBeenCalled();

  await press("Sign in here");
  expect(redeem.mock.calls).toEqual([[{ token: "a-b_c", askFirst: true }]]);
  await press("Stay in my account");
  expect(storedToken()).toBe(token);
  expect(requestsTo("POST /auth/logout")).toMatchObject([{ token: offered.token }]);
  // Two copies of the signed-in screens would write over each other's records.
  expect(screen.getAllByLabelText("Templates", { includeHiddenElements: true })).toHaveLength(1);
});
