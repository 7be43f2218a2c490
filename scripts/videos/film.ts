import { execFile } from "node:child_process";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

export const FRAMES_PER_SECOND = 25;

/** A PNG, and how long the video shows it. */
export interface Shot {
  picture: Buffer;
  seconds: number;
}

export function lengthOf(shots: readonly Shot[]): number {
  return shots.reduce((sum, shot) => sum + shot.seconds, 0);
}

async function writePlaylist(folder: string, name: string, shots: readonly Shot[]) {
  const lines = [];
  // ffmpeg ignores the last entry's duration, so the last picture is listed twice.
  for (const [index, { picture, seconds }] of [...shots, ...shots.slice(-1)].entries()) {
    await writeFile(join(folder, `${name}${index}.png`), picture);
    lines.push(`file ${name}${index}.png`, `duration ${seconds}`);
  }
  const playlist = join(folder, `${name}.txt`);
  await writeFile(playlist, lines.join("\n"));
  return ["-f", "concat", "-i", playlist];
}

/** Writes an H.264 file with the captions in a band of their own, above the screen. */
export async function encodeFilm(captions: readonly Shot[], screen: readonly Shot[], file: string) {
  const folder = await mkdtemp(join(tmpdir(), "group-texting-film-"));
  const steady = `scale=out_color_matrix=bt709,format=yuv420p,fps=${FRAMES_PER_SECOND}`;
  try {
    await promisify(execFile)("ffmpeg", [
      ...["-y", "-loglevel", "error"],
      ...(await writePlaylist(folder, "caption", captions)),
      ...(await writePlaylist(folder, "screen", screen)),
      ...["-filter_complex", `[0]${steady}[above];[1]${steady}[below];[above][below]vstack`],
      ...["-t", lengthOf(screen).toFixed(2)],
      ...["-c:v", "libx264", "-crf", "31", "-g", "1000", "-level", "4.0"],
      ...["-colorspace", "bt709", "-color_primaries", "bt709", "-color_trc", "iec61966-2-1"],
      ...["-movflags", "+faststart", file]
    ]);
  } finally {
    await rm(folder, { recursive: true });
  }
}
