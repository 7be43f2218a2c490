import { showNotice } from "./notices";

/** The practice people are invented, so nobody is really called or looked up. */
export async function openInOtherApp(links: readonly string[]): Promise<boolean> {
  showNotice(`Practice mode: a phone would open ${links[0]}`);
  return true;
}
