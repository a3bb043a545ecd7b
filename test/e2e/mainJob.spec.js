import {expect} from '@playwright/test';
import {test} from './appFixture';

test('a new user prices a job, works it, and still has the earnings after a reload', async ({
  page,
  app,
}) => {
  await app.openPreview();

  await app.tapControls('Set up prices', /^Installation/);
  await app.fillFields({'Base pay': '45'});
  await app.tapControls('Save', 'Add task');
  await app.fillFields({Name: 'Extra outlet', Pay: '10'});
  await app.tapControls('Save', 'Back', 'New job');
  await app.fillFields({'Customer name': 'Dana Whitfield'});
  await app.tapControls(
    'Add work',
    /^Extra outlet/,
    'One more Extra outlet',
    'New equipment',
  );
  await app.fillFields({Name: 'Modem', 'Pay per unit': '5'});
  await app.tapControls(
    'Save',
    'Apply',
    'Save · $70.00',
    'Back',
    'Start shift',
  );
  for (const label of ['Go to Dana Whitfield', 'Arrived', 'Complete job']) {
    await app.waitForTapGuard();
    await app.tapControls(label);
    await expect(app.getControl(label)).toBeHidden();
  }
  await expect(
    page.getByText('$70.00 added. $70.00 earned today.'),
  ).toBeVisible();
  await page.reload();

  await expect(app.getControl(/^Earned today/)).toContainText('$70.00');
  await expect(app.getControl(/^This week \$/)).toContainText('$70.00');
});

test('a downloaded backup restores into a fresh install', async ({
  page,
  app,
}) => {
  await app.openPreview('dataset=sample');
  const expectedWeek = await app.getControl(/^This week \$/).textContent();
  const download = page.waitForEvent('download');
  await app.tapControls('More', 'Back up', 'Export');
  const backupPath = await (await download).path();

  await app.openPreview();
  await app.tapControls('More', /^Settings/);
  await app.pickFile('Restore from a backup', backupPath);
  await app.tapControls('Restore');

  await expect(app.getControl(/^This week \$/)).toHaveText(expectedWeek);
});
