import type { Page } from "@playwright/test";

/** What a user could not read or reach on the screen or dialog that is showing, even by scrolling. */
export function findCutOffs(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const SHORTEST_SCROLLING_AREA = 80;
    const scope = document.querySelector("[aria-modal=true]") ?? document.body;
    const shown = [...scope.querySelectorAll<HTMLElement>("*")].filter(
      (element) => element.checkVisibility() && !element.closest("[aria-hidden=true]")
    );
    const areas = shown.filter((element) => /auto|scroll/.test(getComputedStyle(element).overflow));
    const faults = [];

    for (const area of areas.filter((each) => each.scrollHeight > each.clientHeight + 1)) {
      if (area.clientHeight < SHORTEST_SCROLLING_AREA) faults.push(`No room: ${area.textContent}`);
    }

    for (const element of shown) {
      const { textOverflow, webkitLineClamp } = getComputedStyle(element);
      const isExcerpt = textOverflow === "ellipsis" || webkitLineClamp !== "none";
      const inStrip = areas.some(
        (area) => area.contains(element) && getComputedStyle(area).overflowX !== "hidden"
      );
      for (const text of element.childNodes) {
        if (!(text instanceof Text) || isExcerpt || inStrip) continue;
        for (const { 0: word, index } of text.data.matchAll(
          /(?<=^|[\s“{])\+?\w{2,12}(?![\w@-])/g
        )) {
          const range = new Range();
          range.setStart(text, index);
          range.setEnd(text, index + word.length);
          const { left, right } = range.getBoundingClientRect();
          if (range.getClientRects().length > 1) faults.push(`Broken word: ${word}`);
          if (left < 0 || right > innerWidth) faults.push(`Off the side: ${word}`);
        }
      }
    }

    const controls = "button, input, textarea, [role=checkbox], [role=radio], [role=tab]";
    for (const control of shown.filter((each) => each.matches(`:is(${controls}):not(:disabled)`))) {
      const around = areas.filter((area) => area !== control && area.contains(control)).reverse();
      const places = around.map((area) => [area.scrollLeft, area.scrollTop] as const);
      const middleOf = (element: Element) => {
        const { x, y, width, height } = element.getBoundingClientRect();
        return [x + width / 2, y + height / 2] as const;
      };
      for (const area of around) {
        const [[x, y], [areaX, areaY]] = [middleOf(control), middleOf(area)];
        area.scrollLeft += x - areaX;
        area.scrollTop += y - areaY;
      }
      const isReached = control.contains(document.elementFromPoint(...middleOf(control)));
      const { bottom } = control.getBoundingClientRect();
      if (!isReached || (around.length === 0 && bottom > innerHeight)) {
        faults.push(`Out of reach: ${control.ariaLabel}`);
      }
      around.forEach((area, index) => ([area.scrollLeft, area.scrollTop] = places[index]));
    }
    return [...new Set(faults)];
  });
}
