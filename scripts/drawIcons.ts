// Renders assets/images/ from the brand mark. Run `npx tsx scripts/drawIcons.ts` at the repository root.
import { chromium } from '@playwright/test';
import playwrightConfig from '../playwright.config';
import tokens from '../src/themes/tokens.json';

const OUTPUT_DIRECTORY = 'assets/images';

/** The path of `Logo`. With its stroke it is 25 units wide, centered on (14, 10). */
const MARK_PATH = 'M7 2h19q-.6 6-5 6H2q.6-6 5-6Zm0 10h19q-.6 6-5 6H2q.6-6 5-6Z';
const MARK_WIDTH = 25;

interface IconDefinition {
  name: string;
  sizePixels: number;
  markWidthRatio: number;
  markColor: string;
  /** Transparent when absent. */
  backgroundColor?: string;
}

const { accent, brand, onBrand } = tokens.colors.light;

/**
 * The mark spans 1.2 times its width diagonally. That fits the safe zone of an Android launcher
 * icon, a circle of 66/108 of the side. On the splash screen, `imageWidth` supplies the margin.
 */
const ICONS: IconDefinition[] = [
  {
    name: 'icon',
    sizePixels: 1024,
    markWidthRatio: 0.6,
    markColor: accent,
    backgroundColor: brand,
  },
  { name: 'adaptive-icon', sizePixels: 1024, markWidthRatio: 0.4, markColor: accent },
  { name: 'monochrome-icon', sizePixels: 1024, markWidthRatio: 0.4, markColor: onBrand },
  { name: 'splash-icon', sizePixels: 1024, markWidthRatio: 0.7, markColor: accent },
  { name: 'notification-icon', sizePixels: 96, markWidthRatio: 0.88, markColor: onBrand },
];

function createIconHtml({ markWidthRatio, markColor, backgroundColor }: IconDefinition): string {
  const side = MARK_WIDTH / markWidthRatio;
  return `<body style="margin: 0; background: ${backgroundColor ?? 'transparent'}">
    <svg style="display: block" viewBox="${14 - side / 2} ${10 - side / 2} ${side} ${side}">
      <path d="${MARK_PATH}" fill="${markColor}" stroke="${markColor}" stroke-linejoin="round" />
    </svg>
  </body>`;
}

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await page.setViewportSize({ width: icon.sizePixels, height: icon.sizePixels });
      await page.setContent(createIconHtml(icon));
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${icon.name}.png`,
        omitBackground: !icon.backgroundColor,
      });
    }
  } finally {
    await browser.close();
  }
}

void drawIcons();
