import { foldText } from "@/logic/foldText";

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

const MOBILE =
  /\b(?:mobil\w*|mob|cell(?:phone|ular|ulare|ulaire)?|cel(?:ular)?|iphone|mms|movil|movel|telemovel|handy|portable|gsm)\b|мобил|сотов|手机|手機|携帯/;
const FAX_OR_PAGER = /\b(?:(?:tele|e|home|work)?fax|facsimile|telex|pager|beeper)\b|факс|传真|傳真/;
const OLD = /\b(?:old|former|previous|disconnected)\b/;

/** A book has few different labels, so each is tested once. */
function labelTest(words: RegExp): (label: string) => boolean {
  const answers = new Map<string, boolean>();
  return (label) => {
    let answer = answers.get(label);
    if (answer === undefined) {
      const spaced = label.replace(/([a-z]{2})([A-Z])/g, "$1 $2").replace(/[\d_]/g, " ");
      answers.set(label, (answer = words.test(foldText(spaced))));
    }
    return answer;
  };
}

/** True of the phones' own labels, and of a custom one such as "Cell 2". */
export const saysMobile = labelTest(MOBILE);
export const saysFaxOrPager = labelTest(FAX_OR_PAGER);
export const saysOld = labelTest(OLD);
