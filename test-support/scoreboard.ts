/** Drives the rendered Scoreboard. */
import { screen } from '@testing-library/react-native';

import { serializeRecord } from '../src/storage/recordFormat';

import { advanceTime, launchApp, readText, tapControl } from './app';
import { createFakePhone, type FakePhone } from './fakePhone';
import { REMEMBERED_CLOCK } from './rememberedClock';

type RuleSetName = 'Points' | 'Judo' | 'BJJ' | 'Karate';

export async function tapEach(...names: string[]): Promise<void> {
  for (const name of names) await tapControl(name);
}

export async function openScoreboard(
  ruleSetName: RuleSetName = 'Points',
  phone = createFakePhone(),
): Promise<FakePhone> {
  await launchApp(phone);
  await tapControl('Scoreboard');
  if (ruleSetName !== 'Points') await tapControl(ruleSetName, 'tab');
  return phone;
}

/** Opens the Scoreboard with the fake clock connected. */
export async function openConnectedScoreboard(ruleSetName?: RuleSetName): Promise<FakePhone> {
  const phone = createFakePhone();
  phone.keyValueStore.values.set('device', serializeRecord(REMEMBERED_CLOCK));
  await openScoreboard(ruleSetName, phone);
  await advanceTime(phone, 2000);
  return phone;
}

/** Starts the timer of a match in a sport, and lets `elapsedMs` pass. */
export async function startMatch(ruleSetName: RuleSetName, elapsedMs = 0): Promise<FakePhone> {
  const phone = await openScoreboard(ruleSetName);
  await tapControl('Start');
  await advanceTime(phone, elapsedMs);
  return phone;
}

/** Returns both scores, such as "7-4", or "010-001" in judo. */
export function readScores(): string {
  return `${readText('score-left')}-${readText('score-right')}`;
}

/** Returns the time and its state, such as "3:42 Running". */
export function readTimer(): string {
  return `${readText('match-time')} ${readText('match-timer-status')}`;
}

/** Returns the result's accessible name, such as "White wins, Ippon", or null without one. */
export function readResult(): string | null {
  const label: unknown = screen.queryByTestId('match-result')?.props['aria-label'];
  return typeof label === 'string' ? label : null;
}
