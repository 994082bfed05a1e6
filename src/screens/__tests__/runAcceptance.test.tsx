import {
  advanceTime,
  launchApp,
  moveToBackground,
  moveToForeground,
  readRun,
  readText,
  setFields,
  startMode,
  tapControl,
} from '../../../test-support/app';

it('acceptance check 2: a 0:05 countdown shows DONE and sounds after 5 s', async () => {
  const phone = await launchApp();
  await startMode('Countdown', { duration: '5' });

  await advanceTime(phone, 4999);
  expect(readRun()).toBe('WORK 1/1 0:01');
  await advanceTime(phone, 1);

  expect(readText('run-phase')).toBe('DONE');
  expect(phone.audioOutput.playedCues.at(-1)).toBe('finish');
});

it('acceptance check 3: Tabata shows WORK, REST, WORK and DONE in a total of 8 s', async () => {
  const phone = await launchApp();
  await tapControl('Tabata');
  await setFields({ work: '3', rest: '2', rounds: '2' });
  expect(readText('total-duration')).toBe('0:08');

  await tapControl('Start');
  expect(readRun()).toBe('WORK 1/2 0:03');
  await advanceTime(phone, 3000);
  expect(readRun()).toBe('REST 1/2 0:02');
  await advanceTime(phone, 2000);
  expect(readRun()).toBe('WORK 2/2 0:03');
  await advanceTime(phone, 3000);

  expect(['run-phase', 'run-round', 'run-elapsed'].map(readText)).toEqual(['DONE', '2/2', '0:08']);
});

it('acceptance check 4: "+10 s" at 0:30 shows 0:40', async () => {
  const phone = await launchApp();
  await startMode('Countdown');
  await advanceTime(phone, 30_000);

  await tapControl('+10 s');

  expect(readText('run-time')).toBe('0:40');
});

it('acceptance check 9: 1:00 of 2:00 remains after 60 s in the background', async () => {
  const phone = await launchApp();
  await startMode('Countdown', { duration: '200' });

  await moveToBackground(phone);
  await advanceTime(phone, 60_000);
  await moveToForeground(phone);

  expect(readText('run-time')).toBe('1:00');
});
