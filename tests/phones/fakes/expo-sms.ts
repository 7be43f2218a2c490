import { Platform } from "react-native";

const refusal = (code) => Object.assign(new Error(code), { code });

let pending;

export const fakeSms = {
  /** Every sheet that opened, as `{ numbers, body }`. */
  sheets: [],
  /** On Android, whether the hardware is there. */
  canText: true,
  hasMessagingApp: true,

  /** Closes the open sheet by "send", "cancel" or "fail". Android reports them all alike. */
  close(action) {
    const { resolve, reject } = pending;
    pending = undefined;
    if (Platform.OS === "android") resolve({ result: "unknown" });
    else if (action === "fail") reject(refusal("ERR_S_MS_SENDING"));
    else resolve({ result: action === "send" ? "sent" : "cancelled" });
  },

  /** The open sheet goes with the process, and never reports. */
  killApp() {
    pending = undefined;
  }
};

export async function isAvailableAsync() {
  return fakeSms.canText;
}

export async function sendSMSAsync(numbers, body) {
  if (Platform.OS === "ios") {
    if (!fakeSms.canText) throw refusal("ERR_S_MS_UNAVAILABLE");
    if (pending) throw refusal("ERR_S_MS_PENDING");
  } else if (!fakeSms.hasMessagingApp) {
    throw refusal("ERR_MISSING_SM_SAPP");
  }
  fakeSms.sheets.push({ numbers, body });
  return new Promise((resolve, reject) => {
    pending = { resolve, reject };
  });
}

export function reset() {
  pending = undefined;
  Object.assign(fakeSms, { sheets: [], canText: true, hasMessagingApp: true });
}
