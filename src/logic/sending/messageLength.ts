import { count } from "sms-length";
import { TEXT_LIMITS } from "@protocol/limits";
import { countCodePoints } from "@protocol/text";
import { countOf, formatNumber } from "@/logic/counting";

/** A field stops taking text here, far past the limit, so that a stray paste can't fill storage. */
export const LONGEST_TYPED_TEXT = 10_000;

/** Undefined for a text that fits one segment. */
export function describeSegments(text: string): string | undefined {
  const segments = count(text).messages;
  if (segments <= 1) return undefined;
  return `${countOf(countCodePoints(text), "character")} · ${countOf(segments, "segment")}`;
}

export function lengthError(text: string): string | undefined {
  const limit = TEXT_LIMITS.templateBody;
  const over = text.length > limit ? countCodePoints(text.trim()) - limit : 0;
  if (over <= 0) return undefined;
  return `A text can have ${formatNumber(limit)} characters. Remove ${formatNumber(over)}.`;
}

export function textError(text: string): string | undefined {
  return text.trim() === "" ? "This text is empty." : lengthError(text);
}
