import type * as v from 'valibot';

import { MAX_NAME_LENGTH } from '../domain/name';
import {
  formatValue,
  MAX_COUNT,
  SEGMENT_FIELD_RANGES,
  type ValueRange,
} from '../domain/workout/limits';

const FIELD_NAMES: Record<string, string> = {
  favourite: 'star',
  createdAt: 'creation date',
  updatedAt: 'date of the last change',
  lastRunAt: 'date of the last run',
  segments: 'list of segments',
  durationSec: 'duration',
  workSec: 'work time',
  restSec: 'rest time',
  prepSec: 'prep time',
  capSec: 'time cap',
  interSetRestSec: 'rest between sets',
  rounds: 'number of rounds',
  setCount: 'number of sets',
  stationNames: 'list of stations',
};

const TEXT_RULES: Record<string, string> = {
  name: `must have 1 to ${MAX_NAME_LENGTH} characters`,
  label: `must have ${MAX_NAME_LENGTH} characters or fewer`,
  stationNames: `can have up to ${MAX_COUNT} names of 1 to ${MAX_NAME_LENGTH} characters`,
  segments: 'is empty',
};

const RANGES: Record<string, ValueRange> = SEGMENT_FIELD_RANGES;

function describeViolation(field: string, issue: v.BaseIssue<unknown>): string {
  if (issue.input === undefined) return 'is missing';
  if (issue.kind === 'schema') return 'is not valid';
  const range = RANGES[field];
  if (!range) return TEXT_RULES[field] ?? 'is not valid';
  const limits = `${formatValue(range.min, range)} to ${formatValue(range.max, range)}`;
  return `must be ${range.canBeOff ? 'off or ' : ''}from ${limits}`;
}

/** Turns a schema issue of a workout or an exercise into a sentence for the user. */
export function describeItemIssue(issue: v.BaseIssue<unknown>): string {
  const [itemField, ...innerKeys] = (issue.path ?? []).map(({ key }) => String(key));
  if (itemField === undefined) return 'Its contents are not valid.';

  const isInList = itemField === 'segments' && innerKeys.length > 0;
  const segmentName = isInList ? `segment ${Number(innerKeys.shift()) + 1}` : 'its segment';
  const segmentField = innerKeys[0];
  if (segmentField === undefined && (isInList || itemField === 'segment')) {
    const problem = issue.kind === 'schema' ? 'are missing' : "don't match its mode";
    return `The times of ${segmentName} ${problem}.`;
  }

  const field = segmentField ?? itemField;
  const owner = segmentField === undefined ? '' : ` of ${segmentName}`;
  return `The ${FIELD_NAMES[field] ?? field}${owner} ${describeViolation(field, issue)}.`;
}
