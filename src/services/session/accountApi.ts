import type { AxiosInstance } from "axios";
import { sessionReplySchema, type Credentials, type MailProof } from "@protocol/api";
import { readReply } from "./apiClient";

export function httpAccountApi(client: AxiosInstance) {
  const openSession = (path: string, body: object) =>
    readReply(sessionReplySchema, client.post(path, body));
  const post = async (path: string, body?: object) => void (await client.post(path, body));

  return {
    signUp: (credentials: Credentials) => openSession("/auth/signup", credentials),
    login: (credentials: Credentials) => openSession("/auth/login", credentials),
    mailLink: (email: string) => post("/auth/magic-link", { email }),
    redeemLink: (proof: MailProof) => openSession("/auth/magic-link/redeem", proof),
    mailReset: (email: string) => post("/auth/reset", { email }),
    confirmReset: (proof: MailProof, password: string) =>
      openSession("/auth/reset/confirm", { ...proof, password }),
    setPassword: (password: string) => post("/auth/password", { password }),
    logout: () => post("/auth/logout"),
    deleteAccount: async () => void (await client.delete("/account"))
  };
}
