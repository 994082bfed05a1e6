import { readFileSync } from 'node:fs';
import path from 'node:path';

const PNG_COLOR_TYPES: Record<number, string> = { 2: 'RGB', 6: 'RGBA' };

function readPngHeader(fileName: string): { width: number; height: number; colorType?: string } {
  const png = readFileSync(path.join(__dirname, '../../assets/icons', fileName));
  return {
    width: png.readUInt32BE(16),
    height: png.readUInt32BE(20),
    colorType: PNG_COLOR_TYPES[png.readUInt8(25)],
  };
}

it('stores the app icon without an alpha channel, as the App Store requires', () => {
  expect(readPngHeader('app.png')).toEqual({ width: 1024, height: 1024, colorType: 'RGB' });
});

it.each([
  ['adaptive.png', 1024],
  ['monochrome.png', 1024],
  ['splash.png', 1024],
  ['notification.png', 96],
])('stores %s at %i px with an alpha channel', (fileName, sizePx) => {
  expect(readPngHeader(fileName)).toEqual({ width: sizePx, height: sizePx, colorType: 'RGBA' });
});
