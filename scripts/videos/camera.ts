import type { Locator, Page } from "@playwright/test";
import type { VIDEO_SCRIPTS, VideoId } from "@/constants/howToVideos";
import { FRAMES_PER_SECOND, lengthOf, type Shot } from "./film";
import { passTime, stillPicture, type Controls, type Setting } from "./studio";

const FRAME = 1 / FRAMES_PER_SECOND;
const SECONDS = { aim: 0.56, press: 0.16, result: 1, letter: 0.08, look: 1.8 };
const FINGER_RADIUS = 24;
const SCROLL_FRAMES = 10;
const DRAG_FRAMES = 16;

const eased = (share: number) => (1 - Math.cos(Math.PI * share)) / 2;

interface Point {
  x: number;
  y: number;
}

interface Box extends Point {
  width: number;
  height: number;
}

/** Nothing in the app is this color. */
const ORANGE = "232 98 23";

/** Draws over the app: a fingertip, or a frame around what a caption is about. */
function draw(page: Page, css: string): Promise<void> {
  return page.evaluate((style) => {
    const mark = document.getElementById("mark") ?? document.createElement("div");
    mark.id = "mark";
    mark.style.cssText = `position: fixed; z-index: 99999; pointer-events: none; ${style}`;
    document.body.append(mark);
  }, css);
}

function outline({ x, y, width, height }: Box, radius: number): string {
  return `left: ${x}px; top: ${y}px; width: ${width}px; height: ${height}px; box-sizing: border-box;
    border: 3px solid rgb(${ORANGE}); border-radius: ${radius}px;`;
}

function drawFinger(page: Page, { x, y }: Point, radius: number, pressed = false) {
  const circle = { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
  const fill = `background: rgb(${ORANGE} / ${pressed ? 0.55 : 0.16})`;
  return draw(page, outline(circle, radius) + fill);
}

function drawFrame(page: Page, { x, y, width, height }: Box) {
  return draw(page, outline({ x: x - 7, y: y - 5, width: width + 14, height: height + 10 }, 14));
}

function clearMark(page: Page) {
  return draw(page, "display: none");
}

/** The part of an element that its contents fill, or all of a field. */
function contentOf(target: Locator): Promise<Box> {
  return target.evaluate((element) => {
    const contents = new Range();
    contents.selectNodeContents(element);
    const filled = contents.getBoundingClientRect();
    return (filled.width > 0 ? filled : element.getBoundingClientRect()).toJSON();
  });
}

/**
 * Uses the app and films it in stop motion. Each picture is given its time on screen, so the pace
 * is the same on a slow machine as on a fast one.
 */
export function cameraOn(page: Page) {
  const shots: Shot[] = [];
  let secondsPassed = 0;

  /** Lets the app's long timers run for as long as the film has so far. */
  async function keepTime() {
    await passTime(page, lengthOf(shots) - secondsPassed);
    secondsPassed = lengthOf(shots);
  }

  async function shoot(seconds: number) {
    shots.push({ picture: await page.screenshot(), seconds });
  }

  async function shootAtRest(seconds: number) {
    await clearMark(page);
    await keepTime();
    shots.push({ picture: await stillPicture(page), seconds });
  }

  /** Scrolls on camera, if any of the target is out of view. */
  async function reveal(target: Locator): Promise<Box> {
    const scrolling = await target.evaluateHandle((element) => {
      const around = [];
      for (let box = element.parentElement; box; box = box.parentElement) {
        around.push({ box, x: box.scrollLeft, y: box.scrollTop });
      }
      element.style.scrollMargin = "12px";
      element.scrollIntoView({ block: "nearest", inline: "nearest" });
      return around
        .map(({ box, x, y }) => ({ box, x, y, dx: box.scrollLeft - x, dy: box.scrollTop - y }))
        .filter(({ dx, dy }) => dx !== 0 || dy !== 0);
    });
    const frames = (await scrolling.evaluate((moves) => moves.length)) > 0 ? SCROLL_FRAMES : 0;
    for (let frame = 1; frame <= frames; frame += 1) {
      await scrolling.evaluate(
        (moves, share) => {
          // react-native-web replaces `scrollTo` with one that takes other arguments.
          for (const { box, x, y, dx, dy } of moves) {
            box.scrollLeft = x + dx * share;
            box.scrollTop = y + dy * share;
          }
        },
        eased(frame / frames)
      );
      await shoot(frame < frames ? FRAME : SECONDS.aim);
    }
    const box = await target.boundingBox();
    if (!box) throw new Error(`${target} is not on screen.`);
    return box;
  }

  /** `down` and `across` say where on the target, from 0 to 1. */
  async function pointOn(target: Locator, down = 0.5, across = 0.5): Promise<Point> {
    const { x, y, width, height } = await reveal(target);
    return { x: x + width * across, y: y + height * down };
  }

  /** A row can be far wider than its words, and a tap on blank space is hard to follow. */
  async function pointOnWords(target: Locator): Promise<Point> {
    const { x, y } = await pointOn(target);
    const words = target.getByText(/\p{L}{3}/u).first();
    if ((await words.count()) === 0) return { x, y };
    const box = await contentOf(words);
    return { x: box.x + box.width / 2, y };
  }

  async function lowerFinger(at: Point) {
    for (const size of [1.9, 1.4]) {
      await drawFinger(page, at, FINGER_RADIUS * size);
      await shoot(2 * FRAME);
    }
    await drawFinger(page, at, FINGER_RADIUS);
    await shoot(SECONDS.aim);
    await drawFinger(page, at, FINGER_RADIUS, true);
    await shoot(SECONDS.press);
  }

  const camera = {
    shots,
    shootAtRest,

    /** Keeps the last picture on screen for longer. */
    hold(seconds: number) {
      const last = shots.at(-1);
      if (last && seconds > 0) last.seconds += seconds;
    },

    async tap(...targets: Locator[]) {
      for (const target of targets) {
        await lowerFinger(await pointOnWords(target));
        await keepTime();
        await target.click();
        await shootAtRest(SECONDS.result);
      }
    },

    /** Types at the end of a field, tapping it first if it lacks the cursor. */
    async write(field: Locator, text: string) {
      const hasCursor = await field.evaluate((input) => input === document.activeElement);
      if (!hasCursor) await camera.tap(field);
      await field.evaluate((input: HTMLInputElement) =>
        input.setSelectionRange(input.value.length, input.value.length)
      );
      for (const letters of text.match(/.{1,2}/g) ?? []) {
        await page.keyboard.type(letters);
        await shoot(letters.length * SECONDS.letter);
      }
      await shootAtRest(SECONDS.aim);
    },

    async drag(
      handle: Locator,
      onto: Locator,
      { fromDown = 0.5, toDown = 0.5, across = 0.5 } = {}
    ) {
      const to = await pointOn(onto, toDown);
      const from = await pointOn(handle, fromDown, across);
      await lowerFinger(from);
      await page.mouse.move(from.x, from.y);
      await page.mouse.down();
      for (let frame = 0; frame <= DRAG_FRAMES; frame += 1) {
        const at = { x: from.x, y: from.y + (to.y - from.y) * eased(frame / DRAG_FRAMES) };
        await page.mouse.move(at.x, at.y);
        await drawFinger(page, at, FINGER_RADIUS, true);
        await shoot(2 * FRAME);
      }
      shots.push({ picture: await stillPicture(page), seconds: SECONDS.look / 2 });
      await keepTime();
      await page.mouse.up();
      await shootAtRest(SECONDS.result);
    },

    /** Frames what the caption is about. The recording fails if it isn't there. */
    async show(target: Locator) {
      await reveal(target);
      await drawFrame(page, await contentOf(target));
      await shoot(SECONDS.look);
      await clearMark(page);
    }
  };
  return camera;
}

type Action = (phone: ReturnType<typeof cameraOn> & Controls) => Promise<void>;

export interface Scene<Step extends PropertyKey = string> extends Setting {
  steps: Record<Step, Action>;
}

type Scripts = typeof VIDEO_SCRIPTS;

/** A scene for each video of a group, with an action for each of its written steps and no others. */
export type ScenesOf<Group extends Scripts[VideoId]["group"]> = {
  [Id in VideoId as Scripts[Id]["group"] extends Group ? Id : never]: Scene<
    keyof Scripts[Id]["steps"]
  >;
};
