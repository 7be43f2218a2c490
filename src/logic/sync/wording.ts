import { countOf } from "@/logic/counting";
import type { Refusal, UnsentSummary } from "@/types/syncStatus";

export function describeRefused(
  { kind, record }: Refusal,
  tagName: (id: string) => string | undefined
): string {
  if (kind === "contactTags") return `“${tagName(record.tagId) ?? "A deleted tag"}” on a contact`;
  if (kind === "doNotText") return `Do not text for ${record.id}`;
  if (kind === "joins") return "A match between two contacts";
  const subject =
    kind === "templates"
      ? `Template “${record.title}”`
      : `${kind === "tags" ? "Tag" : "Category"} “${record.name}”`;
  return record.deleted ? `${subject} (deleted)` : subject;
}

export function describeUnsent({ queued, refused }: UnsentSummary): string {
  if (queued > 0) return `${countOf(queued, "change is", "changes are")} waiting to sync`;
  return refused > 0 ? "Some changes failed to sync" : "Nothing is waiting to sync";
}

export function describeLastSync(syncedAt: string | undefined): string {
  if (!syncedAt) return "Not synced yet";
  const style = { dateStyle: "medium", timeStyle: "short" } as const;
  return `Last synced ${new Date(syncedAt).toLocaleString(undefined, style)}`;
}
