import * as v from 'valibot';

import { createRunPlan, type RunDefinition, type RunPlan } from '../domain/run/runPlan';
import {
  deriveRunState,
  getPhaseDurationMs,
  type RunProgress,
  type RunState,
} from '../domain/run/runState';
import { advanceRun, MAX_ADDED_MS } from '../domain/run/transitions';
import { getPhaseCount } from '../domain/workout/phases';
import type { TimeSource } from '../services/timeSource';

import { STORAGE_KEYS } from './keys';
import { isRecordTooLarge, type RecordSchema } from './recordFormat';
import type { RecordStorage } from './recordStorage';
import { segmentListSchema } from './segmentSchema';

const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

const definitionSchema: RecordSchema<RunDefinition> = v.object({
  id: v.string(),
  name: v.string(),
  kind: v.picklist(['training', 'match']),
  workoutId: v.nullable(v.string()),
  segments: segmentListSchema,
  fixedWarnSec: v.nullable(countSchema),
});

const snapshotSchema = v.object({
  /** The two records are separate writes, so a snapshot counts only with its own definition. */
  runId: v.string(),
  /** The wall time of `updatedAt`. A `TimeSource` instant means nothing to another process. */
  wallTimeMs: v.number(),
  status: v.picklist(['idle', 'running', 'paused', 'finished']),
  segmentIndex: countSchema,
  phaseIndex: countSchema,
  addedMs: v.pipe(countSchema, v.maxValue(MAX_ADDED_MS)),
  phaseElapsedMs: countSchema,
  priorElapsedMs: countSchema,
});

/** Returns false, and writes nothing, when the definition is too large to be read back. */
export function writeRunDefinition(storage: RecordStorage, plan: RunPlan): boolean {
  const { id, name, kind, workoutId, segments, fixedWarnSec } = plan;
  const definition: RunDefinition = { id, name, kind, workoutId, segments, fixedWarnSec };
  if (isRecordTooLarge(definition)) return false;
  storage.write(STORAGE_KEYS.runDefinition, definition);
  return true;
}

export function writeRunSnapshot(
  storage: RecordStorage,
  timeSource: TimeSource,
  run: RunState,
): void {
  const snapshot: v.InferOutput<typeof snapshotSchema> = {
    runId: run.plan.id,
    wallTimeMs: timeSource.getWallTimeMs() - (timeSource.getNowMs() - run.updatedAt),
    status: run.status,
    segmentIndex: run.segmentIndex,
    phaseIndex: run.phaseIndex,
    addedMs: run.addedMs,
    phaseElapsedMs: run.phaseElapsedMs,
    priorElapsedMs: run.priorElapsedMs,
  };
  storage.write(STORAGE_KEYS.runSnapshot, snapshot);
}

function isWithinPlan(progress: RunProgress): boolean {
  const segment = progress.plan.segments[progress.segmentIndex];
  if (!segment || progress.phaseIndex >= getPhaseCount(segment)) return false;
  const remainingMs = (getPhaseDurationMs(progress) ?? Infinity) - progress.phaseElapsedMs;
  return progress.status === 'finished' ? remainingMs >= 0 : remainingMs > 0;
}

/** Returns the stored run as it would be now, or null when there is no valid one. */
export async function readRun(
  storage: RecordStorage,
  timeSource: TimeSource,
): Promise<RunState | null> {
  const snapshot = await storage.read(STORAGE_KEYS.runSnapshot, snapshotSchema);
  if (!snapshot) return null;
  const { runId, wallTimeMs, ...fields } = snapshot;
  const definition = await storage.read(STORAGE_KEYS.runDefinition, definitionSchema);
  if (definition?.id !== runId) return null;

  const nowMs = timeSource.getNowMs();
  const gapMs = Math.max(0, Math.round(timeSource.getWallTimeMs() - wallTimeMs));
  const progress = { ...fields, plan: createRunPlan(definition), updatedAt: nowMs - gapMs };
  return isWithinPlan(progress) ? advanceRun(deriveRunState(progress), nowMs) : null;
}
