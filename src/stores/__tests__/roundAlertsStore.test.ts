import { createBackgroundFixture } from '../../../test-support/createBackgroundFixture';
import { createRounds } from '../../../test-support/segments';
import { isRunInProgress } from '../../domain/run/runState';
import { areRoundAlertsOn, shouldOfferRoundAlerts } from '../roundAlertsStore';

async function createFixture() {
  const fixture = await createBackgroundFixture();
  const getAlerts = () => fixture.app.roundAlertsStore.getState();
  return {
    ...fixture,
    getAlerts,
    isOffered: () => shouldOfferRoundAlerts(getAlerts(), isRunInProgress(fixture.getRun())),
    completeRun: () => {
      fixture.startRun(createRounds());
      fixture.getControls().skipSegment();
    },
    restartApp: async () => {
      await fixture.killApp();
      await fixture.relaunchApp();
    },
    changeSystemPermission: async (permission: 'allowed' | 'denied') => {
      fixture.enterBackground();
      fixture.notifications.permission = permission;
      fixture.enterForeground();
      await fixture.time.advance(0);
    },
  };
}

describe('the switch', () => {
  it('is off until the user opts in, even with permission', async () => {
    const { changeSystemPermission, getAlerts } = await createFixture();

    await changeSystemPermission('allowed');

    expect(areRoundAlertsOn(getAlerts())).toBe(false);
  });

  it.each([
    ['allowed', 'on'],
    ['denied', 'denied'],
  ] as const)('with the answer %s resolves to %s', async (answer, expectedOutcome) => {
    const { getAlerts, notifications } = await createFixture();
    notifications.promptAnswer = answer;

    expect(await getAlerts().turnOn()).toBe(expectedOutcome);
  });

  it('stays on after a relaunch', async () => {
    const { getAlerts, restartApp } = await createFixture();
    await getAlerts().turnOn();

    await restartApp();

    expect(areRoundAlertsOn(getAlerts())).toBe(true);
  });

  it('refuses to prompt during a run', async () => {
    const { startRun, getAlerts, notifications } = await createFixture();
    startRun(createRounds());

    const outcome = await getAlerts().turnOn();

    expect([outcome, notifications.promptCount]).toEqual(['runInProgress', 0]);
  });

  it('turns on during a run when no prompt is needed', async () => {
    const { startRun, changeSystemPermission, getAlerts } = await createFixture();
    await changeSystemPermission('allowed');
    startRun(createRounds());

    expect(await getAlerts().turnOn()).toBe('on');
  });

  it('turns on when a refusal is lifted in the system settings', async () => {
    const { getAlerts, notifications, changeSystemPermission } = await createFixture();
    notifications.promptAnswer = 'denied';
    await getAlerts().turnOn();

    await changeSystemPermission('allowed');

    expect(areRoundAlertsOn(getAlerts())).toBe(true);
  });

  it('turns off when the permission is revoked', async () => {
    const { getAlerts, changeSystemPermission } = await createFixture();
    await getAlerts().turnOn();

    await changeSystemPermission('denied');

    expect(areRoundAlertsOn(getAlerts())).toBe(false);
  });
});

describe('the offer', () => {
  it('is hidden before the first run', async () => {
    const { isOffered } = await createFixture();

    expect(isOffered()).toBe(false);
  });

  it('is hidden during a run', async () => {
    const { startRun, isOffered } = await createFixture();

    startRun(createRounds());

    expect(isOffered()).toBe(false);
  });

  it('is shown after the first run, across a relaunch', async () => {
    const { completeRun, restartApp, isOffered } = await createFixture();

    completeRun();
    await restartApp();

    expect(isOffered()).toBe(true);
  });

  it.each(['dismissOffer', 'turnOn'] as const)('never returns after %s', async (action) => {
    const { completeRun, getAlerts, restartApp, isOffered } = await createFixture();
    completeRun();

    await getAlerts()[action]();
    await restartApp();
    completeRun();

    expect(isOffered()).toBe(false);
  });

  it('is hidden when the permission is denied', async () => {
    const { completeRun, changeSystemPermission, isOffered } = await createFixture();
    completeRun();

    await changeSystemPermission('denied');

    expect(isOffered()).toBe(false);
  });
});
