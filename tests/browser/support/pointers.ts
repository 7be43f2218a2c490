/** A finger, through the browser's own touch input. */
export async function fingerOn(page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  return {
    press: (point) => send("touchStart", [point]),
    moveTo: (point) => send("touchMove", [point]),
    lift: () => send("touchEnd", []),
    cancel: () => send("touchCancel", [])
  };
}

export function mouseOn({ mouse }) {
  return {
    press: ({ x, y }) => mouse.move(x, y).then(() => mouse.down()),
    moveTo: ({ x, y }) => mouse.move(x, y),
    lift: () => mouse.up()
  };
}

/** Taps the middle of `control`, then whatever is there `gap` milliseconds later. */
export async function doubleTap(control, gap = 150) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  await control.page().mouse.click(x + width / 2, y + height / 2);
  await control.page().waitForTimeout(gap);
  await control.page().mouse.click(x + width / 2, y + height / 2);
}

export async function slide(pointer, from, to) {
  for (const share of [0.2, 0.4, 0.6, 0.8, 1]) {
    await pointer.moveTo({ x: from.x, y: from.y + (to.y - from.y) * share });
  }
}
