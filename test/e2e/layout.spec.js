import {expect} from '@playwright/test';
import {test} from './appFixture';

test('at 200% text size and 360 wide, every digit of the week total is visible', async ({
  page,
  app,
}) => {
  await page.setViewportSize({width: 360, height: 740});
  await app.openPreview('dataset=empty&fontScale=2');
  await app.tapControls('New job', 'Already done');
  await app.fillFields({
    'Base pay for Installation': '1987.65',
    'Customer name': 'Dana',
  });

  await app.tapControls(/^Save/, 'Back');

  const total = app.getControl(/^This week \$/).getByText('$1,987.65');
  await expect(total).toBeInViewport({ratio: 1});
  expect(
    await total.evaluate(element => element.scrollWidth - element.clientWidth),
  ).toBe(0);
});

test.describe('with a keyboard over half of a 320 × 568 screen', () => {
  const TAB_FIELDS = [
    {
      steps: ['Equipment', 'Add Modem', /Add serial or MAC/],
      field: 'Serial or MAC',
      button: 'Save',
    },
    {steps: ['Wi-Fi'], field: 'Password', button: 'Send to customer'},
    {steps: ['Notes'], field: 'Add a note', button: 'Save note'},
    {steps: ['Pay', /^Adjustment/], field: 'Amount', button: 'Save'},
  ];

  for (const {steps, field, button} of TAB_FIELDS) {
    test(`${steps[0]} shows its field and its button together`, async ({
      page,
      app,
    }) => {
      await page.setViewportSize({width: 320, height: 568});
      await app.openPreview('dataset=sample');
      await app.tapControls(/^On Job/, ...steps);

      await page.setViewportSize({width: 320, height: 284});
      await app.waitForAnimations();
      await app.getControl(button).scrollIntoViewIfNeeded();
      await app.getField(field).scrollIntoViewIfNeeded();

      await expect(app.getField(field)).toBeInViewport({ratio: 0.99});
      await expect(app.getControl(button)).toBeInViewport({ratio: 0.99});
    });
  }
});
