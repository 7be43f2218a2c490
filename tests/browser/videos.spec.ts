import { createHash } from "node:crypto";
import { readdirSync } from "node:fs";
import { HOW_TO_VIDEOS } from "@/constants/howToVideos";
import { expect, test } from "./support/test";

const read = (video, property) => video.evaluate((element, name) => element[name], property);

test("all 21 videos play, last 10 to 40 seconds, differ, and fit in 8 MB", async ({
  page,
  phone
}) => {
  await phone.open("/settings/videos");
  const video = page.locator("video");
  const digests = new Set();
  let bytes = 0;

  for (const [index, { id, title, steps }] of HOW_TO_VIDEOS.entries()) {
    await phone.button(index === 0 ? title : `Next: ${title}`).click();
    await expect(page.getByRole("heading", { name: title })).toBeVisible();
    await expect(page.getByRole("listitem")).toContainText(Object.values(steps));
    await expect(video).toHaveAttribute("src", new RegExp(`/${id}\\.`));
    await expect.poll(() => read(video, "currentTime"), { intervals: [50] }).toBeGreaterThan(0);

    const seconds = await read(video, "duration");
    expect(seconds, id).toBeGreaterThanOrEqual(10);
    expect(seconds, id).toBeLessThanOrEqual(40);
    expect(await read(video, "videoWidth"), id).toBeGreaterThan(0);

    const file = await (await page.request.get(await read(video, "src"))).body();
    expect(file.includes("avc1"), `${id} is H.264`).toBe(true);
    digests.add(createHash("sha256").update(file).digest("hex"));
    bytes += file.length;
  }

  expect(digests.size).toBe(21);
  expect(readdirSync("assets/videos")).toHaveLength(21);
  expect(bytes).toBeLessThanOrEqual(8_000_000);
});

test("the library and the player are accessible, and a video plays to its end", async ({
  page,
  phone
}) => {
  await phone.open("/settings");
  await phone.button("How-to videos").click();
  await expect(page.getByRole("heading", { name: "Sending" })).toBeVisible();
  await phone.expectAccessible();

  await phone.button("Text everyone in a tag").click();
  const video = page.locator("video");
  await expect.poll(() => read(video, "currentTime")).toBeGreaterThan(0);
  await phone.expectAccessible();
  await video.evaluate((element) => (element.currentTime = element.duration - 0.3));
  await expect.poll(() => read(video, "ended")).toBe(true);
});

test("a link to a video that does not exist opens the library", async ({ page, phone }) => {
  await phone.open("/settings/video/constructor");
  await expect(page.getByRole("heading", { name: "How-to videos" })).toBeVisible();
});
