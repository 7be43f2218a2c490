// Draws the icon, adaptive icon, splash and favicon into assets/images. Run: npx tsx scripts/icons.ts
import { chromium } from "@playwright/test";
import { DARK_PALETTE, LIGHT_PALETTE } from "@/constants/tokens";
import { findChromium } from "./chromium";

const { accent, page: paper } = LIGHT_PALETTE;

/** A tag that is also a speech bubble, in a 100-unit square. */
const mark = (color: string, scale: number) => `
  <mask id="cut">
    <path fill="#fff" stroke="#fff" stroke-width="10" stroke-linejoin="round"
      d="M19 46 35 28H77V64H70V76L57 64H35Z"/>
    <circle cx="33" cy="46" r="4.5"/>
    <path stroke="#000" stroke-width="5" stroke-linecap="round" d="M48 40H70M48 52H62"/>
  </mask>
  <g transform="translate(50 50) scale(${scale}) translate(-49 -51)">
    <rect width="100" height="100" fill="${color}" mask="url(#cut)"/>
  </g>`;

const ground = (radius: number) =>
  `<rect width="100" height="100" rx="${radius}" fill="${accent}"/>`;

const IMAGES = [
  { name: "icon", size: 1024, drawing: ground(0) + mark(paper, 1) },
  { name: "adaptive-icon", size: 1024, drawing: mark(paper, 0.66) },
  { name: "splash", size: 512, drawing: mark(accent, 0.85) },
  { name: "splash-dark", size: 512, drawing: mark(DARK_PALETTE.accent, 0.85) },
  { name: "favicon", size: 64, drawing: ground(22) + mark(paper, 1.1) }
];

async function drawAll() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, drawing } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<svg viewBox="0 0 100 100" style="position:fixed;inset:0">${drawing}</svg>`
    );
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawAll();
