import { getCount, type Competitor, type Side, type Tally } from './match';
import type { Rules } from './rules';

const WINNING_LEAD = 8;
const WARNING_NAMES = ['Chui 1', 'Chui 2', 'Chui 3', 'Hansoku-chui', 'Hansoku'];

function getPoints(own: Competitor): number {
  return getCount(own, 'yuko') + getCount(own, 'wazaAri') * 2 + getCount(own, 'ippon') * 3;
}

/** Gives senshu to `side`, or to neither when it is null. No later score changes it. */
export function settleSenshu(tally: Tally, side: Side | null): Tally {
  return {
    ...tally,
    left: { ...tally.left, hasSenshu: side === 'left' },
    right: { ...tally.right, hasSenshu: side === 'right' },
    isSenshuSettled: true,
  };
}

export const KARATE_RULES: Rules = {
  name: 'Karate',
  corners: [
    { name: 'Aka', color: 'red' },
    { name: 'Ao', color: 'blue' },
  ],
  durations: [
    { label: 'Senior', matchSec: 180 },
    { label: 'Cadet and junior', matchSec: 120 },
    { label: 'Under 14', matchSec: 90 },
  ],
  fixedWarnSec: 15,
  controls: [
    { action: 'yuko', label: 'Yuko' },
    { action: 'wazaAri', label: 'Waza-ari' },
    { action: 'ippon', label: 'Ippon' },
    { action: 'penalty', label: 'Warning' },
  ],
  getScore: (own) => ({
    score: getPoints(own),
    penaltyCount: getCount(own, 'penalty'),
    advantageCount: 0,
    penaltyName: WARNING_NAMES[getCount(own, 'penalty') - 1],
  }),
  getOutrightReason(own, opponent) {
    if (getCount(opponent, 'penalty') >= WARNING_NAMES.length) return 'Hansoku';
    return getPoints(own) - getPoints(opponent) >= WINNING_LEAD ? '8-point lead' : null;
  },
  listCriteria: (own) => [
    ['Points', getPoints(own)],
    ['Senshu', Number(own.hasSenshu)],
    ['More ippon', getCount(own, 'ippon')],
    ['More waza-ari', getCount(own, 'wazaAri')],
  ],
  applyScore: (tally, side, action) =>
    tally.isSenshuSettled || action === 'penalty' ? tally : settleSenshu(tally, side),
  decisionName: "Judges' decision",
};
