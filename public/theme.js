// Runs before the first paint, so that the page never flashes in the wrong theme.
const storedTheme = localStorage.getItem("groupTexting/device/settings")?.match(/"theme":"(\w+)"/);
document.documentElement.dataset.theme = storedTheme?.[1] ?? "auto";
