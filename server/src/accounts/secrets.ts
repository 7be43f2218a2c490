import { MAILED_CODE_DIGITS } from "@protocol/api";
import { createHash, randomBytes, randomInt } from "node:crypto";

export function randomToken(): string {
  return randomBytes(32).toString("base64url");
}

export function randomCode(): string {
  return String(randomInt(10 ** MAILED_CODE_DIGITS)).padStart(MAILED_CODE_DIGITS, "0");
}

export function digestOf(secret: string): string {
  return createHash("sha256").update(secret).digest("base64url");
}
