import type { TagFilter } from "@/types/tagFilter";

type ParamName = "tags" | "match" | "without" | "untagged";

/** A parameter that an address repeats arrives as a list. */
export type FilterParams = { [Name in ParamName]?: string | string[] };

/** An id that names no tag is kept, so that a mistyped address never means everyone. */
export function filterFromParams(params: FilterParams): TagFilter {
  return {
    tagIds: valuesOf(params.tags),
    match: valuesOf(params.match).join().toLowerCase() === "any" ? "any" : "all",
    withoutIds: valuesOf(params.without),
    untagged: valuesOf(params.untagged).some((value) => /^(1|true)$/i.test(value))
  };
}

/** Every parameter is named, so that `setParams` clears those that are not in use. */
export function filterToParams(filter: TagFilter): Record<ParamName, string | undefined> {
  return {
    tags: filter.tagIds.join(",") || undefined,
    match: filter.match === "any" ? "any" : undefined,
    without: filter.withoutIds.join(",") || undefined,
    untagged: filter.untagged ? "1" : undefined
  };
}

function valuesOf(param: string | string[] = []): string[] {
  const values = [param].flat().flatMap((text) => text.split(","));
  return [...new Set(values.map((value) => value.trim()).filter(Boolean))];
}
