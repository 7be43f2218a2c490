import { TEXT_LIMITS } from "@protocol/limits";
import { tagNameSchema } from "@protocol/records";
import { cleanName, nameKey } from "@protocol/text";

/** Why a typed name can't be a tag's. Stored names are not held to this, so old ones still sync. */
export function nameProblem(name: string): string | undefined {
  const parsed = tagNameSchema.safeParse(name);
  if (!parsed.success) return parsed.error.issues[0]!.message;
  return nameKey(name) === "" ? "A tag's name can't be empty." : undefined;
}

/** "Hot (2)", cut to fit. */
export function numberedName(name: string, number: number): string {
  const ending = ` (${number})`;
  return cleanName([...name].slice(0, TEXT_LIMITS.tagName - ending.length).join("") + ending);
}

/** The first of "Hot (2)", "Hot (3)"… that is free. Adds its key to `taken`. */
export function claimNumberedName(name: string, taken: Set<string>): string {
  for (let number = 2; ; number++) {
    const numbered = numberedName(name, number);
    if (!taken.has(nameKey(numbered))) {
      taken.add(nameKey(numbered));
      return numbered;
    }
  }
}

export function quoted(name: string): string {
  return `“${name}”`;
}
