import type { AxiosInstance, AxiosResponse } from "axios";
import {
  accountReplySchema,
  deletionReplySchema,
  sessionReplySchema,
  type Credentials,
  type MailProof,
  type PasswordChoice
} from "@protocol/api";
import { readReply } from "./apiClient";
import { noAnswer } from "./requestFailure";

/** For replies with nothing to read. A hotel's Wi-Fi page answers 200, which these never do. */
async function expectStatus(status: 202 | 204, request: Promise<AxiosResponse>): Promise<void> {
  if ((await request).status !== status) throw noAnswer();
}

export function httpAccountApi(client: AxiosInstance) {
  const openSession = (path: string, body: object) =>
    readReply(sessionReplySchema, client.post(path, body));

  return {
    signUp: (credentials: Credentials) => openSession("/auth/signup", credentials),
    login: (credentials: Credentials) => openSession("/auth/login", credentials),
    mailLink: (email: string) => expectStatus(202, client.post("/auth/magic-link", { email })),
    redeemLink: (proof: MailProof, choice: PasswordChoice) =>
      openSession("/auth/magic-link/redeem", { ...proof, ...choice }),
    mailReset: (email: string) => expectStatus(202, client.post("/auth/reset", { email })),
    confirmReset: (proof: MailProof, password: string) =>
      openSession("/auth/reset/confirm", { ...proof, password }),
    readAccount: () => readReply(accountReplySchema, client.get("/auth/account")),
    setPassword: (password: string, currentPassword?: string) =>
      expectStatus(204, client.post("/auth/password", { password, currentPassword })),
    logout: () => expectStatus(204, client.post("/auth/logout")),
    deleteAccount: () => expectStatus(204, client.delete("/account")),
    async wasDeleted(id: string): Promise<boolean> {
      const reply = await readReply(deletionReplySchema, client.get(`/auth/deleted/${id}`));
      return reply.deleted && reply.id === id;
    }
  };
}
