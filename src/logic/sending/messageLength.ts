import { split } from "split-sms";
import { TEXT_LIMITS } from "@protocol/limits";
import { countCodePoints } from "@protocol/text";
import { countOf, formatNumber } from "@/logic/counting";

const ONE_SEGMENT = 160;
const EACH_OF_SEVERAL = 153;

/** A field stops taking text here, far past the limit, so that a stray paste can't fill storage. */
export const LONGEST_TYPED_TEXT = 10_000;

/** One character outside the SMS alphabet makes carriers fit 70, then 67, in a segment. */
export function countSegments(text: string): number {
  const { characterSet, parts } = split(text, { summary: true });
  if (characterSet === "Unicode") return parts.length;
  return text.length <= ONE_SEGMENT ? 1 : Math.ceil(text.length / EACH_OF_SEVERAL);
}

/** Undefined for a text that fits one segment. */
export function describeSegments(text: string): string | undefined {
  const segments = countSegments(text);
  if (segments === 1) return undefined;
  return `${countOf(countCodePoints(text), "character")} · ${countOf(segments, "segment")}`;
}

export function lengthError(text: string): string | undefined {
  const limit = TEXT_LIMITS.templateBody;
  const over = text.length > limit ? countCodePoints(text.trim()) - limit : 0;
  if (over <= 0) return undefined;
  return `A text can have ${formatNumber(limit)} characters. Remove ${formatNumber(over)}.`;
}
