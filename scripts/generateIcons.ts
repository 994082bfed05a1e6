import { chromium } from '@playwright/test';
import path from 'node:path';

import { findChromium } from './findChromium';
import { drawMark, MARK_RADIUS } from './icons/mark';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/icons');
const BACKGROUND_COLOR = '#0B0D10';
const COLOR_MARK = drawMark('#F58A2A', '#F5F7FA');
const WHITE_MARK = drawMark('#FFFFFF', '#FFFFFF');

/** Android guarantees only a 66 dp circle of a 108 dp layer; 56 dp leaves a margin inside it. */
const ADAPTIVE_MARK_SCALE = 56 / 108;

type Icon = {
  fileName: string;
  sizePx: number;
  mark: string;
  /** The diameter of the mark as a fraction of `sizePx`. */
  markScale: number;
  isOpaque?: boolean;
};

const ICONS: Icon[] = [
  { fileName: 'app.png', sizePx: 1024, mark: COLOR_MARK, markScale: 0.82, isOpaque: true },
  { fileName: 'adaptive.png', sizePx: 1024, mark: COLOR_MARK, markScale: ADAPTIVE_MARK_SCALE },
  { fileName: 'monochrome.png', sizePx: 1024, mark: WHITE_MARK, markScale: ADAPTIVE_MARK_SCALE },
  { fileName: 'splash.png', sizePx: 1024, mark: COLOR_MARK, markScale: 1 },
  { fileName: 'notification.png', sizePx: 96, mark: WHITE_MARK, markScale: 0.96 },
];

function createHtml({ mark, markScale, isOpaque }: Icon): string {
  const extent = MARK_RADIUS / markScale;
  return `
    <body style="margin: 0; background: ${isOpaque ? BACKGROUND_COLOR : 'transparent'}">
      <svg style="display: block" viewBox="${-extent} ${-extent} ${2 * extent} ${2 * extent}">
        ${mark}
      </svg>
    </body>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await page.setViewportSize({ width: icon.sizePx, height: icon.sizePx });
      await page.setContent(createHtml(icon));
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, icon.fileName),
        omitBackground: !icon.isOpaque,
      });
      console.log(`${icon.fileName}: ${icon.sizePx} px`);
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
