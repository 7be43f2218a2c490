/** Longest texts, in code points. */
export const TEXT_LIMITS = {
  tagName: 40,
  categoryName: 40,
  templateTitle: 60,
  templateBody: 1600,
  contactKey: 300,
  nameHint: 32
} as const;

/** `sortIndex` must fit a 32-bit column. */
export const MAX_SORT_INDEX = 2 ** 31 - 1;

export const MAX_RECORDS_PER_PUSH = 1000;

export const SOFT_DELETE_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

export const PASSWORD_LENGTH = { min: 8, max: 256 } as const;
