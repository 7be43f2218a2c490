import type { AxiosInstance } from "axios";
import { z } from "zod";
import { pullReplySchema, pushReplySchema } from "@protocol/api";
import { contactTagId, type ContactTag } from "@protocol/records";
import { httpAccountApi } from "@/services/session/accountApi";
import { readReply } from "@/services/session/apiClient";
import type { SyncApi } from "./syncApi";

const TIME = z.regexes.datetime({ precision: 3 });
const isFlag = (value: unknown) => value === undefined || typeof value === "boolean";

function hasLinkShape(link: Partial<ContactTag> | null): boolean {
  return (
    typeof link?.tagId === "string" &&
    typeof link.contactKey === "string" &&
    link.id === contactTagId(link.tagId, link.contactKey) &&
    (link.nameHint === null || typeof link.nameHint === "string") &&
    typeof link.userId === "string" &&
    isFlag(link.sole) &&
    isFlag(link.parked) &&
    typeof link.deleted === "boolean" &&
    typeof link.updatedAt === "string" &&
    TIME.test(link.updatedAt)
  );
}

// A first sync brings tens of thousands of links, whose limits the server has already checked.
const pageSchema = pullReplySchema.extend({
  contactTags: z
    .custom<ContactTag[]>((links) => Array.isArray(links) && links.every(hasLinkShape))
    .or(pullReplySchema.shape.contactTags)
});

export function httpSyncApi(client: AxiosInstance): SyncApi {
  return {
    login: httpAccountApi(client).login,
    pull: (params) => readReply(pageSchema, client.get("/sync", { params })),
    push: (records) => readReply(pushReplySchema, client.post("/sync", records))
  };
}
