/** The colors themselves are in public/index.html, which needs them before the app has loaded. */
export function applySystemColors(theme: "light" | "dark" | "auto", _background: string): void {
  document.documentElement.dataset.theme = theme;
}
