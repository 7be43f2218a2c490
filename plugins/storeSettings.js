// Xcode and Gradle bundle with the first of these. Plain `expo export` makes nothing to install.
const BUILD_COMMANDS = ["export:embed", "run:ios", "run:android"];

/** Stops a release build that could never sign in, or whose feedback would go to nobody. */
function requireStoreSettings({ argv, env }) {
  if (env.NODE_ENV !== "production" || !argv.some((word) => BUILD_COMMANDS.includes(word))) return;
  const missing = [
    !/^https:\/\/\S+$/i.test(env.EXPO_PUBLIC_API_URL?.trim() ?? "") &&
      "EXPO_PUBLIC_API_URL to your server's https:// address",
    !/^\S+@\S+$/.test(env.EXPO_PUBLIC_FEEDBACK_EMAIL ?? "") &&
      "EXPO_PUBLIC_FEEDBACK_EMAIL to the address that gets feedback"
  ].filter(Boolean);
  if (missing.length === 0) return;
  throw new Error(
    `A release build needs its settings. In .env.local, set ${missing.join(", and ")}. See docs/11-building.md.`
  );
}

module.exports = { requireStoreSettings };
