import { getCount, type Competitor } from './match';
import { BLUE, WHITE, type Rules, type SideScore } from './rules';

const ADVANTAGE_PENALTY_COUNT = 2;
const TWO_POINTS_PENALTY_COUNT = 3;
const LOSING_PENALTY_COUNT = 4;

function getScore(own: Competitor, opponent: Competitor): SideScore {
  const opponentPenaltyCount = getCount(opponent, 'penalty');
  return {
    score:
      getCount(own, 'twoPoints') * 2 +
      getCount(own, 'threePoints') * 3 +
      getCount(own, 'fourPoints') * 4 +
      (opponentPenaltyCount >= TWO_POINTS_PENALTY_COUNT ? 2 : 0),
    penaltyCount: getCount(own, 'penalty'),
    advantageCount:
      getCount(own, 'advantage') + (opponentPenaltyCount >= ADVANTAGE_PENALTY_COUNT ? 1 : 0),
  };
}

export const BJJ_RULES: Rules = {
  name: 'BJJ',
  corners: [BLUE, WHITE],
  durations: [
    { label: 'White belt', matchSec: 300 },
    { label: 'Blue belt', matchSec: 360 },
    { label: 'Purple belt', matchSec: 420 },
    { label: 'Brown belt', matchSec: 480 },
    { label: 'Black belt', matchSec: 600 },
  ],
  controls: [
    { action: 'twoPoints', label: '+2' },
    { action: 'threePoints', label: '+3' },
    { action: 'fourPoints', label: '+4' },
    { action: 'advantage', label: 'Advantage' },
    { action: 'penalty', label: 'Penalty' },
    { action: 'submission', label: 'Submission' },
  ],
  getScore,
  getOutrightReason(own, opponent) {
    if (getCount(own, 'submission') > 0) return 'Submission';
    return getCount(opponent, 'penalty') >= LOSING_PENALTY_COUNT ? 'Disqualification' : null;
  },
  listCriteria(own, opponent) {
    const { score, advantageCount, penaltyCount } = getScore(own, opponent);
    return [
      ['Points', score],
      ['Advantages', advantageCount],
      ['Fewer penalties', -penaltyCount],
    ];
  },
  decisionName: "Referee's decision",
};
