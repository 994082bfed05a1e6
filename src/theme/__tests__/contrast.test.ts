import { PHASE_COLORS } from '../../features/timeline/phaseColors';
import { BUTTON_COLORS } from '../../ui/buttonVariants';
import { colors } from '../tokens';

/** Returns the red, green and blue of `color`, composited over the lightest dark surface. */
function parseColor(color: string): number[] {
  if (color.startsWith('#'))
    return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
  const channels = color.match(/[\d.]+/g)?.map(Number) ?? [];
  const alpha = channels[3] ?? 0;
  return parseColor(colors.raisedSurface).map(
    (below, index) => (channels[index] ?? 0) * alpha + below * (1 - alpha),
  );
}

/** WCAG 2.2 relative luminance. */
function getLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = parseColor(color).map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: string, second: string): number {
  const luminances = [first, second].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const DARK_SURFACES = [
  colors.background,
  colors.surface,
  colors.raisedSurface,
  colors.secondaryButton,
  colors.accentFill,
];
const TEXT_COLORS = [
  colors.text,
  colors.secondaryText,
  colors.redText,
  colors.accent,
  colors.green,
  colors.amber,
];

const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => DARK_SURFACES.map((surface) => [text, surface])),
  ...Object.values(PHASE_COLORS).map(({ onFill, fill }) => [onFill, fill]),
  ...Object.values(BUTTON_COLORS).map((button) => [button.contentColor, button.backgroundColor]),
] as [string, string][];

it('measures black on white as 21:1', () => {
  expect(getContrast(colors.black, colors.white)).toBeCloseTo(21);
});

it.each(COLOR_PAIRS)('gives %s on %s a contrast of at least 4.5:1', (text, background) => {
  expect(getContrast(text, background)).toBeGreaterThanOrEqual(4.5);
});
