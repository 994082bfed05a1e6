import type { Page } from '@playwright/test';

import { REMEMBERED_CLOCK } from '../../test-support/rememberedClock';
import { enterDigits, openApp, skipTime, startMode, tapControl } from '../support/app';

import type { Tour } from './tour';

const LEFT_NAME = 'Northside Martial Arts Academy, seniors';
const RIGHT_NAME = 'Riverside University Judo Club, 2nd team';

async function openScoreboard(page: Page, ruleSetName: string, records = {}): Promise<void> {
  await openApp(page, records);
  await tapControl(page, 'Scoreboard');
  await tapControl(page, ruleSetName, 'tab');
}

async function tapEach(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) await tapControl(page, name);
}

async function enterName(page: Page, name: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await tapControl(page, 'Save');
}

export const SCOREBOARD_TOURS: Record<string, Tour> = {
  async scoreboardPoints(page, inspectState) {
    await openScoreboard(page, 'Points');
    await inspectState('scoreboard-points-empty');
    await tapControl(page, 'Add timer');
    await inspectState('scoreboard-points-keypad');
    await enterDigits(page, '300');
    await tapEach(page, 'Start', 'Add penalty to Blue', 'Add point to Blue');
    for (let count = 0; count < 12; count++) await tapControl(page, 'Add point to Red');
    await inspectState('scoreboard-points-running');
    await tapControl(page, 'Judo', 'tab');
    await inspectState('scoreboard-change-rules');
    await tapEach(page, 'Cancel', 'Pause', 'Reset scores');
    await inspectState('scoreboard-points-reset');
    await tapControl(page, 'More controls');
    await inspectState('scoreboard-menu');
  },

  async scoreboardTraining(page, inspectState) {
    await openApp(page, { device: REMEMBERED_CLOCK });
    await startMode(page, 'Randori');
    await tapEach(page, 'Leave timer', 'Keep running', 'Scoreboard', 'Add point to Red');
    await skipTime(page, 310_000);
    await inspectState('scoreboard-training');
    await tapControl(page, 'Pause');
    await inspectState('scoreboard-training-paused');
  },

  async scoreboardJudo(page, inspectState) {
    await openScoreboard(page, 'Judo');
    await inspectState('scoreboard-judo-ready');
    await tapEach(page, 'Start', 'Shido for Blue', 'Shido for Blue', 'Yuko for Blue');
    await tapControl(page, 'Hold for White');
    await skipTime(page, 5000);
    await tapControl(page, 'Pause');
    await inspectState('scoreboard-judo-hold-paused');
    await tapEach(page, 'End hold for White', 'Start');
    await skipTime(page, 240_000);
    await inspectState('scoreboard-judo-level');
    await tapControl(page, 'Start golden score');
    await inspectState('scoreboard-judo-golden-score');
    await tapControl(page, 'Waza-ari for White');
    await inspectState('scoreboard-judo-result');
  },

  async scoreboardBjj(page, inspectState) {
    await openScoreboard(page, 'BJJ');
    await tapControl(page, 'Match time');
    await inspectState('scoreboard-bjj-match-time');
    await tapEach(page, '10:00', 'Start', '+4 for Blue', '+2 for White', '+2 for White');
    await inspectState('scoreboard-bjj-running');
    await skipTime(page, 600_000);
    await inspectState('scoreboard-bjj-decision');
    await tapEach(page, 'Declare winner', 'Blue wins');
    await inspectState('scoreboard-bjj-result');
  },

  async scoreboardLongNames(page, inspectState) {
    await openScoreboard(page, 'Karate', { device: REMEMBERED_CLOCK });
    await tapControl(page, 'Rename Aka');
    await inspectState('scoreboard-rename');
    await enterName(page, LEFT_NAME);
    await tapControl(page, 'Rename Ao');
    await enterName(page, RIGHT_NAME);
    await tapEach(page, 'Start', `Ippon for ${LEFT_NAME}`, `Yuko for ${RIGHT_NAME}`);
    for (let count = 0; count < 4; count++) await tapControl(page, `Warning for ${LEFT_NAME}`);
    await inspectState('scoreboard-karate-senshu');
    await tapEach(page, 'More controls', 'Declare winner');
    await inspectState('scoreboard-declare-winner');
    await tapControl(page, `${LEFT_NAME} wins`);
    await inspectState('scoreboard-karate-result');
    await tapControl(page, 'New match');
    await tapControl(page, 'Judo', 'tab');
    await tapEach(page, 'Start', `Hold for ${RIGHT_NAME}`);
    await inspectState('scoreboard-judo-hold');
  },
};
