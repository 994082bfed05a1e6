import { getCount } from './match';
import { BLUE, RED, type Rules } from './rules';

export const POINTS_RULES: Rules = {
  name: 'Points',
  corners: [RED, BLUE],
  durations: [],
  controls: [
    { action: 'point', label: 'Add point', preposition: 'to', noun: 'point' },
    { action: 'removePoint', label: 'Remove point', preposition: 'from', noun: 'removed point' },
    { action: 'penalty', label: 'Add penalty', preposition: 'to', noun: 'penalty' },
    {
      action: 'removePenalty',
      label: 'Remove penalty',
      preposition: 'from',
      noun: 'removed penalty',
    },
  ],
  getScore: (own) => ({
    score: getCount(own, 'point') - getCount(own, 'removePoint'),
    penaltyCount: getCount(own, 'penalty') - getCount(own, 'removePenalty'),
    advantageCount: 0,
  }),
};
