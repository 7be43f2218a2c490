import type { HowToVideo, VideoId } from "@/constants/howToVideos";
import { VIDEO_FRAME } from "@/constants/videoFrame";
import { cameraOn } from "./camera";
import { drawCaptions } from "./captions";
import { controlsOn } from "./controls";
import { encodeFilm, lengthOf, type Shot } from "./film";
import type { Scene } from "./scene";
import { CONTACT_SCENES } from "./scenes/contacts";
import { FILTER_SCENES } from "./scenes/filters";
import { SENDING_SCENES } from "./scenes/sending";
import { TAG_SCENES } from "./scenes/tags";
import { TEMPLATE_SCENES } from "./scenes/templates";
import { setScene, type Studio } from "./studio";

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

/** Returns the video's length in seconds. */
export async function recordVideo(studio: Studio, video: HowToVideo, file: string) {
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
