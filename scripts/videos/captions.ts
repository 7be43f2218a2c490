import type { Browser } from "@playwright/test";
import { readFileSync } from "node:fs";
import { LIGHT_PALETTE } from "@/constants/tokens";
import { VIDEO_FRAME } from "@/constants/videoFrame";

const FONT_FILE = require.resolve("@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf");
const { text, tint, onAccent } = LIGHT_PALETTE;

const BAND = `
  <style>
    @font-face { font-family: Inter; src: url(data:font/ttf;base64,${readFileSync(FONT_FILE, "base64")}) }
    body { display: flex; align-items: center; gap: 12px; height: 100vh; margin: 0 14px;
      font: 20px/25px Inter; color: ${onAccent}; background: ${text} }
    #number { flex: 0 0 32px; border-radius: 50%; line-height: 32px; text-align: center;
      color: ${text}; background: ${tint} }
  </style>
  <div id="number">1</div><div id="words"></div>`;

/** A picture of each step, numbered as it is under the video. */
export async function drawCaptions(browser: Browser, steps: readonly string[]): Promise<Buffer[]> {
  const { width, captionHeight: height, scale } = VIDEO_FRAME;
  const page = await browser.newPage({ viewport: { width, height }, deviceScaleFactor: scale });
  await page.setContent(BAND);
  const pictures = [];
  for (const [index, step] of steps.entries()) {
    const write = (id: string, words: string) =>
      page.locator(id).evaluate((part, content) => {
        part.textContent = content;
        return part.clientHeight;
      }, words);
    await write("#number", String(index + 1));
    if ((await write("#words", step)) > height) throw new Error(`Too long for a caption: ${step}`);
    pictures.push(await page.screenshot());
  }
  await page.close();
  return pictures;
}
