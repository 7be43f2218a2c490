import { Toast } from "toastify-react-native";

const READING_MS_PER_CHARACTER = 60;

/** A passing message, shown and spoken. Anything the user must act on belongs on the screen. */
export function showNotice(text: string): void {
  Toast.show({ text1: text, visibilityTime: 3000 + text.length * READING_MS_PER_CHARACTER });
}
