import { normalizeText } from "@protocol/text";
import { randomBytes, scrypt, timingSafeEqual, type ScryptOptions } from "node:crypto";
import { promisify } from "node:util";

const scryptAsync = promisify<string, string, number, ScryptOptions, Buffer>(scrypt);

/** One of OWASP's equivalent scrypt settings; it takes 32 MB a hash where N = 2^17 takes 128. */
const COST = { N: 2 ** 15, r: 8, p: 3 };

/** Gives a function that runs tasks in the order given, two at a time. */
export function twoAtATime() {
  const lanes: Promise<unknown>[] = [Promise.resolve(), Promise.resolve()];
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = Promise.resolve(lanes.shift()).then(task);
    lanes.push(result.catch(() => {}));
    return result;
  };
}

// Hashes use two of Node's four worker threads. With all four, a rush of sign-ins would stall
// compression, files and new database connections, which use the same threads.
const inHashingTurn = twoAtATime();

function deriveKey(password: string, salt: string, cost: typeof COST): Promise<Buffer> {
  // Keyboards differ in how they compose accents.
  const text = normalizeText(password, "NFKC");
  const options = { ...cost, maxmem: 256 * cost.N * cost.r };
  return inHashingTurn(() => scryptAsync(text, salt, 32, options));
}

/** The result names its cost, so that the cost can be raised later. */
export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16).toString("base64url");
  const key = await deriveKey(password, salt, COST);
  return ["scrypt", COST.N, COST.r, COST.p, salt, key.toString("base64url")].join("$");
}

/** Takes as long with no hash as with one, so the wait says nothing about the account. */
export async function passwordMatches(password: string, hash?: string | null): Promise<boolean> {
  if (!hash) return hashPassword(password).then(() => false);

  const [, N, r, p, salt = "", expected = ""] = hash.split("$");
  const key = await deriveKey(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(key, Buffer.from(expected, "base64url"));
}
