// What the recorder draws over the app: a fingertip, and a frame around what a caption is about.
import type { Page } from "@playwright/test";

export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

/** Nothing in the app is this colour. */
const ORANGE = "232 98 23";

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

export function drawFinger(page: Page, { x, y }: Point, radius: number, pressed = false) {
  const circle = { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
  const fill = `background: rgb(${ORANGE} / ${pressed ? 0.55 : 0.16})`;
  return draw(page, outline(circle, radius) + fill);
}

export function drawFrame(page: Page, { x, y, width, height }: Box) {
  return draw(page, outline({ x: x - 8, y: y - 5, width: width + 16, height: height + 10 }, 14));
}

export function clearMark(page: Page) {
  return draw(page, "display: none");
}
