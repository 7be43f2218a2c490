/** Outlives AsyncStorage when a test clears that, as the iOS keychain outlives a reinstall. */
export const fakeKeychain = { items: new Map(), isUnreadable: false };

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error("Invalid key provided to SecureStore");
  return key;
}

export async function getItemAsync(key) {
  if (fakeKeychain.isUnreadable) throw new Error("Could not decrypt the value");
  return fakeKeychain.items.get(checked(key)) ?? null;
}

export async function setItemAsync(key, value) {
  fakeKeychain.items.set(checked(key), value);
}

export async function deleteItemAsync(key) {
  fakeKeychain.items.delete(checked(key));
}

export function reset() {
  fakeKeychain.items.clear();
  fakeKeychain.isUnreadable = false;
}
