import AsyncStorage from "@react-native-async-storage/async-storage";
import { installMarker, TOKEN_KEY } from "../../support/session";
import { fakeApi } from "../fakes/axios";
import { fakeKeychain } from "../fakes/expo-secure-store";

export const TEST_PASSWORD = "correct horse battery";

/** A session on the in-memory server, which gets the account if it has none. */
export async function serverSession(user) {
  const credentials = { email: user.email, password: TEST_PASSWORD };
  const { server } = fakeApi;
  try {
    return server.signUp(credentials, user.id);
  } catch {
    return server.connect().login(credentials);
  }
}

/** Leaves the phone as a sign-in would. */
export async function storeSession(user) {
  fakeKeychain.items.set(TOKEN_KEY, (await serverSession(user)).token);
  for (const [key, value] of Object.entries(installMarker(user))) {
    await AsyncStorage.setItem(key, value);
  }
}
