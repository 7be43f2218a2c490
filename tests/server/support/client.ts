import { pullReplySchema, pushReplySchema } from "@protocol/api";
import { RECORD_KINDS } from "@protocol/records";
import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { aTag } from "../../support/builders";

export const PASSWORD = "correct horse";

export const newEmail = () => `${randomUUID()}@example.test`;

export const manyTags = (prefix, count, fields = {}) =>
  Array.from({ length: count }, (_, index) => aTag(`${prefix} ${index}`, fields));

export const namesOf = (records) => records.map((record) => record.name).sort();

/** Calls the API over HTTP. Replies to `push` and `pull` must fit the shapes that the app reads. */
export function clientOf(url, token?, headers = {}) {
  async function send(method, path, body?) {
    const reply = await fetch(url + path, {
      method,
      headers: { ...headers, ...(token && { authorization: `Bearer ${token}` }) },
      body: typeof body === "string" ? body : JSON.stringify(body)
    });
    const text = await reply.text();
    return { status: reply.status, headers: reply.headers, body: text && JSON.parse(text) };
  }

  async function pullPage(query = {}) {
    const given = Object.entries(query).filter(([, value]) => value);
    const reply = await send("GET", `/sync?${new URLSearchParams(given)}`);
    expect(reply.status).toBe(200);
    return pullReplySchema.parse(reply.body);
  }

  return {
    token,
    send,
    pullPage,
    post: (path, body?) => send("POST", path, body),
    isSignedIn: async () => (await send("GET", "/sync")).status !== 401,
    async push(lists) {
      const reply = await send("POST", "/sync", lists);
      expect(reply.status).toBe(200);
      return pushReplySchema.parse(reply.body);
    },
    /** Every page, joined. */
    async pull(since?, page?) {
      const pages = [await pullPage({ since, page })];
      while (pages.at(-1).nextPage)
        pages.push(await pullPage({ since, page: pages.at(-1).nextPage }));
      const lists = RECORD_KINDS.map((kind) => [kind, pages.flatMap((one) => one[kind])]);
      return { ...pages.at(-1), ...Object.fromEntries(lists), pages };
    }
  };
}

export async function signUp(url, email = newEmail(), password = PASSWORD) {
  const { status, body } = await clientOf(url).post("/auth/signup", { email, password });
  expect(status).toBe(201);
  return { ...clientOf(url, body.token), ...body.user };
}

export const logIn = (url, email, password = PASSWORD, headers = {}) =>
  clientOf(url, undefined, headers).post("/auth/login", { email, password });
