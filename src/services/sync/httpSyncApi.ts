import type { AxiosInstance } from "axios";
import { pullReplySchema, pushReplySchema } from "@protocol/api";
import { httpAccountApi } from "@/services/session/accountApi";
import { readReply } from "@/services/session/apiClient";
import type { SyncApi } from "./syncApi";

export function httpSyncApi(client: AxiosInstance): SyncApi {
  return {
    login: httpAccountApi(client).login,
    pull: (params) => readReply(pullReplySchema, client.get("/sync", { params })),
    push: (records) => readReply(pushReplySchema, client.post("/sync", records))
  };
}
