export const PHONE_LABELS = ["mobile", "home", "work", "main", "other"] as const;

// iOS passes on a system label that expo-contacts does not know as "_$!<Name>!$_".
const SYSTEM_LABEL = /^_\$!<(.*)>!\$_$/;
const BUILT_IN = /^[a-z]{2,}(?:[A-Z][a-z]+)*$/;

/** "workMobile" reads "Work mobile". "iPhone", and a label of the user's own, stay as they are. */
export function phoneLabelText(label: string): string {
  const name = label.replace(SYSTEM_LABEL, "$1").trim();
  if (!BUILT_IN.test(name)) return name || "Phone";
  const words = name.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
  return words.charAt(0).toUpperCase() + words.slice(1);
}
