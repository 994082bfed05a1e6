import type { Segment } from '../src/domain/workout/segment';

import { createRunRequest } from './segments';

/** Returns the records, by storage key, of a run of `segments` that is paused at its start. */
export function createRunRecords(segments: Segment[], name = 'Class'): Record<string, unknown> {
  return {
    runDefinition: { ...createRunRequest(...segments), id: 'run', name },
    runSnapshot: {
      runId: 'run',
      wallTimeMs: 0,
      status: 'paused',
      segmentIndex: 0,
      phaseIndex: 0,
      addedMs: 0,
      phaseElapsedMs: 0,
      priorElapsedMs: 0,
    },
  };
}
