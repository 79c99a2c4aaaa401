/**
 * Draws the app's icons and splash from the mark: `npx tsx scripts/assets/icons.ts PATH_TO_CHROMIUM`.
 */
import { fileURLToPath } from "node:url";
import { chromium } from "@playwright/test";
import { MARK } from "@/domain/common/mark";
import { LIGHT_PALETTE as colors } from "@/domain/common/palette";

function gate(scale: number, lamp = colors.lamp): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -49)">
    <g fill="none" stroke="${colors.onFill}" stroke-linecap="round">
      <path d="${MARK.arch}" stroke-width="${MARK.archWidth}"/>
      <path d="${MARK.bars}" stroke-width="${MARK.barWidth}"/>
    </g>
    <path d="${MARK.light}" fill="${lamp}"/>
  </g>`;
}

function ground(corner: number): string {
  return `<linearGradient id="brand">
    <stop stop-color="${colors.brand}"/><stop offset="1" stop-color="${colors.brandEnd}"/>
  </linearGradient>
  <rect width="100" height="100" rx="${corner}" fill="url(#brand)"/>`;
}

const PICTURES = [
  { name: "icon", size: 1024, drawing: ground(0) + gate(1) },
  { name: "favicon", size: 64, drawing: ground(24) + gate(1.15) },
  // Android may crop these two to a circle of three fifths of their width.
  { name: "adaptive-icon", size: 1024, drawing: gate(0.66) },
  { name: "splash", size: 1024, drawing: gate(0.72) },
  // Android draws only its silhouette.
  { name: "notification-icon", size: 96, drawing: gate(1.4, colors.onFill) },
];

const browser = await chromium.launch({ executablePath: process.argv[2] });
for (const { name, size, drawing } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<svg viewBox="${MARK.viewBox}" style="position: fixed; inset: 0">${drawing}</svg>`,
  );
  const path = fileURLToPath(new URL(`../../assets/${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
