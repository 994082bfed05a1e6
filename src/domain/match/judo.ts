import { getCount, type Competitor, type ScoreAction } from './match';
import { BLUE, WHITE, type Rules } from './rules';

const YUKO_HOLD_MS = 5000;
const WAZA_ARI_HOLD_MS = 10_000;
const IPPON_HOLD_MS = 20_000;
export const LOSING_SHIDO_COUNT = 3;
const MAX_LED_YUKO_COUNT = 9;

/** Returns the one score that a hold of `elapsedMs` earns, or null. */
export function getHoldAction(elapsedMs: number): ScoreAction | null {
  if (elapsedMs >= IPPON_HOLD_MS) return 'ippon';
  if (elapsedMs >= WAZA_ARI_HOLD_MS) return 'wazaAri';
  return elapsedMs >= YUKO_HOLD_MS ? 'yuko' : null;
}

/** Returns the elapsed time at which a hold by `holder` wins the match. */
export function getWinningHoldMs(holder: Competitor, isGoldenScore: boolean): number {
  if (isGoldenScore) return YUKO_HOLD_MS;
  return getCount(holder, 'wazaAri') > 0 ? WAZA_ARI_HOLD_MS : IPPON_HOLD_MS;
}

/** Includes the score that the competitor's hold has earned so far. */
function countScores(own: Competitor, action: ScoreAction): number {
  return getCount(own, action) + Number(getHoldAction(own.holdMs ?? 0) === action);
}

export const JUDO_RULES: Rules = {
  name: 'Judo',
  corners: [WHITE, BLUE],
  durations: [{ label: 'Senior', matchSec: 240 }],
  controls: [
    { action: 'ippon', label: 'Ippon' },
    { action: 'wazaAri', label: 'Waza-ari' },
    { action: 'yuko', label: 'Yuko' },
    { action: 'penalty', label: 'Shido' },
  ],
  getScore(own) {
    const ipponCount = countScores(own, 'ippon') + Math.floor(countScores(own, 'wazaAri') / 2);
    const wazaAriCount = countScores(own, 'wazaAri') % 2;
    const yukoCount = countScores(own, 'yuko');
    return {
      score: ipponCount * 100 + wazaAriCount * 10 + Math.min(yukoCount, MAX_LED_YUKO_COUNT),
      penaltyCount: getCount(own, 'penalty'),
      advantageCount: 0,
      columns: [
        { label: 'Ippon', value: ipponCount },
        { label: 'Waza-ari', value: wazaAriCount },
        { label: 'Yuko', value: yukoCount },
      ],
    };
  },
  getOutrightReason(own, opponent) {
    if (countScores(own, 'ippon') > 0) return 'Ippon';
    if (countScores(own, 'wazaAri') > 1) return 'Two waza-ari';
    return getCount(opponent, 'penalty') >= LOSING_SHIDO_COUNT ? 'Third shido' : null;
  },
  listCriteria: (own) => [
    ['Waza-ari', countScores(own, 'wazaAri')],
    ['Yuko', countScores(own, 'yuko')],
  ],
};
