import { RequestFailure } from "./requestFailure";

/** Set when the app is built. Passwords and tokens leave a release build only encrypted. */
export function apiAddress(): string {
  const address = process.env.EXPO_PUBLIC_API_URL?.trim();
  if (!address) throw new RequestFailure("This copy of the app was built with no server address.");
  if (!__DEV__ && !/^https:\/\//i.test(address)) {
    throw new RequestFailure("This copy of the app was built with a server that isn't on HTTPS.");
  }
  return address;
}
