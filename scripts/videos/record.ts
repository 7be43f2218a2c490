// `npm run videos` records every how-to video; `npm run videos -- create-tag move-tag` only those.
import { statSync } from "node:fs";
import which from "which";
import { HOW_TO_VIDEOS } from "@/constants/howToVideos";
import { exitWithReason } from "../../server/src/foreground";
import { recordVideo } from "./recordVideo";
import { inStudio } from "./studio";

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
