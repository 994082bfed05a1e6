import { getBoundaryCue, type BoundaryCue } from './cues';
import { getBoundaryTitle } from './describeBoundary';
import type { RunState } from './runState';
import { advanceRun } from './transitions';

/** iOS keeps 64 pending notifications. */
const MAX_ALERT_COUNT = 60;

const OPEN_APP_TEXT = 'Open Roundhouse to keep the alerts coming.';

export interface BoundaryAlert {
  /** Names the phase that ends, so it is the same in every schedule of a run. */
  id: string;
  atMs: number;
  cue: BoundaryCue;
  title: string;
  body: string;
}

/** Lists the next boundaries of a running run, earliest first, up to an open stopwatch. */
export function listBoundaryAlerts(run: RunState): BoundaryAlert[] {
  const alerts: BoundaryAlert[] = [];
  let current = run;
  while (current.phaseEndsAt !== null && alerts.length < MAX_ALERT_COUNT) {
    const next = advanceRun(current, current.phaseEndsAt);
    const isTruncated = alerts.length === MAX_ALERT_COUNT - 1 && next.phaseEndsAt !== null;
    alerts.push({
      id: `phase-end-${current.segmentIndex}-${current.phaseIndex}`,
      atMs: current.phaseEndsAt,
      cue: getBoundaryCue(next),
      title: getBoundaryTitle(next),
      body: isTruncated ? OPEN_APP_TEXT : run.plan.name,
    });
    current = next;
  }
  return alerts;
}
