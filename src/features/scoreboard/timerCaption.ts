import type { MatchTimer } from '../../domain/match/matchTimer';
import type { MatchStage } from '../../domain/match/result';
import { formatRound, PHASE_WORDS } from '../../domain/run/runLabels';
import { getCurrentPhase, getCurrentSegment, type RunState } from '../../domain/run/runState';
import { hasRounds } from '../../domain/workout/segment';
import { colors } from '../../theme/tokens';
import { PHASE_COLORS } from '../timeline/phaseColors';

/** The timer's state in words, and the colour of its digits. Only running digits are coloured. */
interface TimerCaption {
  text: string;
  color: string;
}

const STATUS_TEXTS = { idle: 'Ready', running: 'Running', paused: 'Paused', finished: 'Time' };

export function getMatchCaption(
  { status, displaySec }: MatchTimer,
  stage: MatchStage,
): TimerCaption {
  const color = status === 'running' ? colors.green : colors.text;
  if (displaySec === null) return { text: 'Match timer', color: colors.secondaryText };
  if (stage === 'result') return { text: 'Match over', color };
  if (stage === 'goldenScorePending') return { text: 'Level at time', color };
  if (stage !== 'goldenScore') return { text: STATUS_TEXTS[status], color };
  return status === 'running'
    ? { text: 'Golden score', color: colors.amber }
    : { text: 'Golden score · Paused', color };
}

export function getTrainingCaption(run: RunState): TimerCaption {
  const roundText = hasRounds(getCurrentSegment(run).mode) ? ` · Round ${formatRound(run)}` : '';
  const text = `${PHASE_WORDS[run.phase]}${roundText}`;
  return run.status === 'running'
    ? { text, color: PHASE_COLORS[getCurrentPhase(run).kind].text }
    : { text: `${text} · Paused`, color: colors.text };
}
