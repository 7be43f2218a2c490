/** A phone applies its owner's text size by itself. */
export const BROWSER_TEXT_SCALE: number = 1;
