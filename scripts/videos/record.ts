// `npm run videos` records every how-to video; `npm run videos -- nest-tags move-tag` only those.
import type { Browser } from "@playwright/test";
import { readFileSync, statSync } from "node:fs";
import which from "which";
import { HOW_TO_VIDEOS, VIDEO_FRAME, type HowToVideo, type VideoId } from "@/constants/howToVideos";
import { LIGHT_PALETTE } from "@/constants/tokens";
import { exitWithReason } from "../../server/src/foreground";
import { cameraOn, type Scene } from "./camera";
import { encodeFilm, lengthOf, type Shot } from "./film";
import { CONTACT_SCENES } from "./scenes/contacts";
import { FILTER_SCENES } from "./scenes/filters";
import { SENDING_SCENES } from "./scenes/sending";
import { TAG_SCENES } from "./scenes/tags";
import { TEMPLATE_SCENES } from "./scenes/templates";
import { controlsOn, inStudio, setScene, type Studio } from "./studio";

const SCENES: Record<VideoId, Scene> = {
  ...TAG_SCENES,
  ...FILTER_SCENES,
  ...SENDING_SCENES,
  ...TEMPLATE_SCENES,
  ...CONTACT_SCENES
};

const LENS = {
  viewport: { width: VIDEO_FRAME.width, height: VIDEO_FRAME.screenHeight },
  deviceScaleFactor: VIDEO_FRAME.scale
};

const READING_SECONDS_PER_WORD = 0.32;
/** How much of a caption can be read before the finger moves. */
const HEAD_START = 0.55;
const CLOSING_SECONDS = 1.2;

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
async function drawCaptions(browser: Browser, steps: readonly string[]): Promise<Buffer[]> {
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

/** Returns the video's length in seconds. */
async function recordVideo(studio: Studio, video: HowToVideo, file: string) {
  const scene = SCENES[video.id];
  const pictures = await drawCaptions(studio.browser, Object.values(video.steps));
  const page = await setScene(studio, LENS, scene);
  const camera = cameraOn(page);
  const captions: Shot[] = [];

  for (const [index, [step, words]] of Object.entries(video.steps).entries()) {
    const elapsed = () => lengthOf(camera.shots) - lengthOf(captions);
    const readingTime = words.split(" ").length * READING_SECONDS_PER_WORD;
    await camera.shootAtRest(readingTime * HEAD_START);
    await scene.steps[step]!({ ...camera, ...controlsOn(page) });
    camera.hold(readingTime - elapsed());
    if (index === pictures.length - 1) camera.hold(CLOSING_SECONDS);
    captions.push({ picture: pictures[index]!, seconds: elapsed() });
  }

  await page.close();
  await encodeFilm(captions, camera.shots, file);
  return lengthOf(camera.shots);
}

async function record(wanted: readonly string[]): Promise<void> {
  const ids: string[] = HOW_TO_VIDEOS.map(({ id }) => id);
  const unknown = wanted.find((id) => !ids.includes(id));
  if (unknown) throw new Error(`There is no video "${unknown}". Choose from: ${ids.join(", ")}`);
  if (!which.sync("ffmpeg", { nothrow: true })) {
    throw new Error("Recording needs ffmpeg, which is not on PATH. Install it and try again.");
  }

  await inStudio(async (studio) => {
    for (const video of HOW_TO_VIDEOS) {
      if (wanted.length > 0 && !wanted.includes(video.id)) continue;
      const file = `assets/videos/${video.id}.mp4`;
      process.stdout.write(`${file}: `);
      const seconds = await recordVideo(studio, video, file);
      console.log(`${seconds.toFixed(0)} s, ${Math.round(statSync(file).size / 1000)} KB`);
    }
  });
}

record(process.argv.slice(2)).catch(exitWithReason);
