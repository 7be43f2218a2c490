import { afterEach, expect, test, vi } from "vitest";
import { checkSignInFields } from "@/logic/signInForms";
import { apiAddress } from "@/services/session/apiAddress";

const BLANK = { email: "", password: "", newPassword: "", code: "" };

afterEach(() => {
  vi.unstubAllEnvs();
  vi.unstubAllGlobals();
});

test("an address and a code are cleaned, and a password is left exactly as typed", () => {
  const typed = { ...BLANK, email: " Ana@Example.COM ", code: "1234 56-78", password: " Pw " };
  expect(checkSignInFields(["email", "code", "password"], typed)).toMatchObject({
    values: { email: "ana@example.com", code: "12345678", password: " Pw " }
  });
});

test("each field that is asked for says what is wrong with it", () => {
  const typed = { ...BLANK, email: "ana", newPassword: "short" };
  expect(checkSignInFields(["email", "newPassword"], typed)).toEqual({
    errors: {
      email: "Enter an email address, like name@example.com.",
      newPassword: "A password needs at least 8 characters."
    }
  });
});

test("only a new account needs an address that mail can reach", () => {
  const typed = { ...BLANK, email: "sam@gmail", newEmail: "sam@gmail" };
  expect(checkSignInFields(["email", "newEmail"], typed)).toEqual({
    errors: { newEmail: "The address needs its ending, like .com." }
  });
});

test("only a development build of the phone app talks plain HTTP", () => {
  const addressIn = (isDevelopment, address) => {
    vi.stubGlobal("__DEV__", isDevelopment);
    vi.stubEnv("EXPO_PUBLIC_API_URL", address);
    return apiAddress();
  };
  expect(addressIn(true, "http://example.test")).toBe("http://example.test");
  expect(addressIn(false, "https://example.test")).toBe("https://example.test");
  expect(() => addressIn(false, "http://example.test")).toThrow("isn't on HTTPS");
  expect(() => addressIn(false, undefined)).toThrow("no server address");
});
