import { expect, test } from '@playwright/test';

import { getControl, openApp, skipTime, startMode, tapControl } from './support/app';

test("a full Randori class runs to its end and requests only the app's own files", async ({
  page,
  baseURL,
}) => {
  const hosts = new Set<string>();
  page.on('request', (request) => hosts.add(new URL(request.url()).host));
  page.on('websocket', (socket) => hosts.add(new URL(socket.url()).host));
  await openApp(page);
  await startMode(page, 'Randori');

  for (let round = 1; round <= 5; round += 1) {
    await expect(page.getByTestId('run-round')).toHaveText(`${round}/5`);
    await expect(page.getByTestId('run-phase')).toHaveText('WORK');
    await skipTime(page, 300_000);
    await expect(page.getByTestId('run-phase')).toHaveText(round < 5 ? 'REST' : 'DONE');
    await skipTime(page, 60_000);
  }

  await expect(page.getByTestId('run-elapsed')).toHaveText('29:00');
  expect([...hosts].map((host) => `http://${host}`)).toEqual([baseURL]);
});

test('the real audio output plays the opening bell and the finish', async ({ page }) => {
  const playedFiles: string[] = [];
  await page.exposeFunction('reportPlay', (url: string) =>
    playedFiles.push(/\w+\.wav/.exec(url)?.[0] ?? url),
  );
  await page.addInitScript(`{
    const play = HTMLMediaElement.prototype.play;
    HTMLMediaElement.prototype.play = function () {
      reportPlay(decodeURIComponent(this.src));
      return play.call(this);
    };
  }`);
  await openApp(page);

  await startMode(page, 'Countdown', { duration: '2' });

  await expect
    .poll(() => playedFiles)
    .toEqual(expect.arrayContaining(['work_start.wav', 'finish.wav']));
});

test('holding + repeats the step', async ({ page }) => {
  await openApp(page);
  await tapControl(page, 'Tabata');

  await getControl(page, 'Increase rounds').hover();
  await page.mouse.down();

  await expect
    .poll(async () => Number(await page.getByTestId('field-rounds').innerText()))
    .toBeGreaterThan(12);
});

test('a long press releases the lock', async ({ page }) => {
  await openApp(page);
  await startMode(page, 'Randori');
  await tapControl(page, 'Lock controls');

  await getControl(page, 'Unlock controls').hover();
  await page.mouse.down();

  await expect(getControl(page, 'Pause')).toBeVisible();
});

test('dragging a sheet down closes it', async ({ page }) => {
  await openApp(page);
  await tapControl(page, 'Countdown');
  await tapControl(page, 'Duration');
  await page.getByRole('heading', { name: 'Duration' }).hover();

  await page.mouse.down();
  await page.mouse.move(100, 830, { steps: 12 });
  await page.mouse.up();

  await expect(getControl(page, 'Start')).toBeVisible();
});
