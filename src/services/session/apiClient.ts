import axios, { isAxiosError, type AxiosInstance, type AxiosResponse } from "axios";
import { z } from "zod";
import { refusalReasonSchema } from "@protocol/api";
import { noAnswer, RequestFailure } from "./requestFailure";

const TIMEOUT_MS = 15_000;
const errorBodySchema = z.object({
  message: z.string(),
  reason: refusalReasonSchema.optional().catch(undefined)
});

interface Bearer {
  token: string;
  onExpired(): void;
}

function toFailure(response: AxiosResponse | undefined): RequestFailure {
  if (!response) return noAnswer();
  const body = errorBodySchema.safeParse(response.data).data;
  const message =
    body?.message ??
    `The server couldn't answer (error ${response.status}). Try again in a moment.`;
  const retryAfterSeconds = Number(response.headers["retry-after"]) || 0;
  return new RequestFailure(message, response.status, retryAfterSeconds * 1000, body?.reason);
}

/** A client keeps one token for life, so one account's request can never carry another's. */
export function createApiClient(address: () => string, bearer?: Bearer): AxiosInstance {
  const client = axios.create({ timeout: TIMEOUT_MS });
  client.interceptors.request.use((request) => {
    request.baseURL = address();
    if (bearer) request.headers.setAuthorization(`Bearer ${bearer.token}`);
    return request;
  });
  client.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError(error)) throw error;
    if (error.response?.status === 401) bearer?.onExpired();
    throw toFailure(error.response);
  });
  return client;
}

/** Checks the reply, because a hotel's Wi-Fi page also answers 200. */
export async function readReply<Reply>(
  schema: z.ZodType<Reply>,
  request: Promise<AxiosResponse>
): Promise<Reply> {
  const reply = schema.safeParse((await request).data);
  if (!reply.success) throw noAnswer();
  return reply.data;
}
