import { listBoundaryAlerts, type BoundaryAlert } from '../run/alertSchedule';
import type { RunState } from '../run/runState';
import { advanceRun } from '../run/transitions';

import { getHoldWinAt } from './hold';
import type { Match } from './match';
import { getOwnRun } from './matchTimer';
import { getResult } from './result';

/**
 * Lists the alerts after `nowMs`, earliest first. A running hold ends the match when it wins, before
 * or after 0:00, so its alert replaces that of the match timer.
 */
export function listAlerts(run: RunState | null, match: Match, nowMs: number): BoundaryAlert[] {
  const winAt = getHoldWinAt(match);
  const isSuperseded = getOwnRun(run) && (winAt !== null || getResult(match));
  const alerts = run && !isSuperseded ? listBoundaryAlerts(advanceRun(run, nowMs)) : [];
  if (winAt === null || winAt <= nowMs) return alerts;
  alerts.push({ id: 'hold', atMs: winAt, cue: 'finish', title: 'Won by hold', body: 'Judo match' });
  return alerts.sort((first, second) => first.atMs - second.atMs);
}
