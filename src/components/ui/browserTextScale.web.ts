const USUAL_ROOT_SIZE = 16;

/** The browser's own text size setting, which sizes given in pixels would ignore. */
export const BROWSER_TEXT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_ROOT_SIZE;
