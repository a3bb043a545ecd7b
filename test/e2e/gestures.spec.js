import {expect} from '@playwright/test';
import {test} from './appFixture';

const MOVE_COUNT = 20;
const HOLD_MS = 300;

/** Holds a finger on the center of `locator`, then moves it by `offset`. */
const dragByTouch = async (page, locator, offset) => {
  const session = await page.context().newCDPSession(page);
  const {x, y, width, height} = await locator.boundingBox();
  const sendTouch = (type, progress) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [
        {
          x: x + width / 2 + offset.x * progress,
          y: y + height / 2 + offset.y * progress,
        },
      ],
    });

  await sendTouch('touchStart', 0);
  await page.waitForTimeout(HOLD_MS);
  for (let step = 1; step <= MOVE_COUNT; step += 1) {
    await sendTouch('touchMove', step / MOVE_COUNT);
    await page.waitForTimeout(20);
  }
  // A moving release starts a fling, and Chromium spends the next tap stopping it.
  await page.waitForTimeout(HOLD_MS);
  await sendTouch('touchEnd', 1);
};

const getDeviceRows = page =>
  page.getByRole('button', {name: /Add serial or MAC/});

test.beforeEach(async ({app}) => {
  await app.openPreview('dataset=sample');
  await app.tapControls('New job');
  await app.fillFields({'Customer name': 'Zed'});
  await app.tapControls(
    /^Save/,
    'Equipment',
    'Add Modem',
    'Add TV box',
    'Add Wi-Fi extender',
  );
  await app.waitForAnimations();
});

test('check 9: the third device, dragged to the top, is first when the job is reopened', async ({
  page,
  app,
}) => {
  const expected = [/^Wi-Fi extender/, /^Modem/, /^TV box/];

  await dragByTouch(page, page.getByTestId('drag-handle').nth(2), {
    x: 0,
    y: -140,
  });
  await expect(getDeviceRows(page)).toHaveText(expected);
  await app.tapControls('Back', /^Any time Zed/, 'Equipment');

  await expect(getDeviceRows(page)).toHaveText(expected);
});

test('a swipe reveals Remove, which removes the device', async ({
  page,
  app,
}) => {
  await dragByTouch(page, getDeviceRows(page).nth(1), {x: -130, y: 0});

  await app.tapControls('Remove');

  await expect(getDeviceRows(page)).toHaveText([/^Modem/, /^Wi-Fi extender/]);
});
