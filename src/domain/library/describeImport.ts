import { formatCount } from '../formatCount';

import { countAdditions, type ImportEntry, type ImportPlan } from './importPlan';

/** Names what `plan` adds, such as "2 workouts and 1 exercise". Empty when it adds nothing. */
export function describeAdditions(plan: ImportPlan): string {
  const counts = {
    workout: countAdditions(plan.workouts),
    exercise: countAdditions(plan.exercises),
  };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(' and ');
}

/** Says what `plan` adds, renames and skips, in sentences for the user. */
export function describeImport(plan: ImportPlan): string {
  const renameCount = filterEntries(plan, 'rename').length;
  const skipCount = filterEntries(plan, 'skip').length;
  const renames = renameCount > 0 ? `, ${renameCount} under a new name` : '';
  const skips = skipCount > 0 ? ` Skips ${skipCount} that you already have.` : '';
  return `Adds ${describeAdditions(plan)}${renames}.${skips} Nothing is overwritten.`;
}

/** Lists the renamed entries first and the skipped ones last, so that no rename is out of view. */
export function listImportEntries(plan: ImportPlan): ImportEntry[] {
  return (['rename', 'add', 'skip'] as const).flatMap((action) => filterEntries(plan, action));
}

function filterEntries(plan: ImportPlan, action: ImportEntry['action']): ImportEntry[] {
  return [...plan.workouts, ...plan.exercises].filter((entry) => entry.action === action);
}
