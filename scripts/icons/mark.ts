/** Every point of the mark is within this distance of the origin. */
export const MARK_RADIUS = 440;

const DIAL_CENTER_Y = 44;
const DIAL_OUTER_RADIUS = 368;
const SWEEP_START_DEG = 156;
const SWEEP_END_DEG = 455;
const SWEEP_MAX_WIDTH = 104;

/** An R whose leg kicks out through the gap in the sweep. The second subpath is the counter. */
const LETTER_PATH =
  'M-150 -178H28C112 -178 156 -132 156 -64C156 -16 132 18 90 36L330 290H190L-14 54H-50V178H-150Z' +
  'M-50 -96V-26H16C42 -26 56 -40 56 -61C56 -82 42 -96 16 -96Z';

/** `angleDeg` runs clockwise from 12 o'clock. */
function formatPoint(angleDeg: number, radius: number): string {
  const angleRad = (angleDeg * Math.PI) / 180;
  return `${(radius * Math.sin(angleRad)).toFixed(2)} ${(-radius * Math.cos(angleRad)).toFixed(2)}`;
}

/** The dial's ring: an arc that widens from a point to a round head, like the trail of a kick. */
function createSweepPath(): string {
  const stepCount = SWEEP_END_DEG - SWEEP_START_DEG;
  const outerPoints: string[] = [];
  const innerPoints: string[] = [];
  for (let step = 0; step <= stepCount; step += 1) {
    const width = SWEEP_MAX_WIDTH * Math.sin((Math.PI / 2) * (step / stepCount)) ** 0.8;
    outerPoints.push(formatPoint(SWEEP_START_DEG + step, DIAL_OUTER_RADIUS));
    innerPoints.unshift(formatPoint(SWEEP_START_DEG + step, DIAL_OUTER_RADIUS - width));
  }
  const headRadius = SWEEP_MAX_WIDTH / 2;
  return `M${outerPoints.join('L')}A${headRadius} ${headRadius} 0 0 1 ${innerPoints.join('L')}Z`;
}

/** Returns the SVG elements of the mark, a stopwatch around an R, centered on the origin. */
export function drawMark(dialColor: string, letterColor: string): string {
  return `
    <g transform="translate(0 ${DIAL_CENTER_Y})" fill="${dialColor}">
      <rect x="-88" y="-476" width="176" height="66" rx="22" />
      <rect x="-34" y="-420" width="68" height="70" />
      <rect x="-42" y="-436" width="84" height="90" rx="18" transform="rotate(44)" />
      <path d="${createSweepPath()}" />
      <path d="${LETTER_PATH}" transform="translate(-4 0) skewX(-9)" fill="${letterColor}" fill-rule="evenodd" />
    </g>`;
}
