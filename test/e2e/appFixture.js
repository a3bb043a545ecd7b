import {expect, test as baseTest} from '@playwright/test';

const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch'];

// Longer than the app's 200 ms animations.
const ANIMATION_WAIT_MS = 300;

// Longer than the app's 500 ms double-tap guard.
const GUARD_WAIT_MS = 700;

const createAppDriver = page => {
  const getControl = name =>
    CONTROL_ROLES.map(role => page.getByRole(role, {name, exact: true}))
      .reduce((union, locator) => union.or(locator))
      .first();

  const getField = name => page.getByRole('textbox', {name, exact: true});

  return {
    getControl,
    getField,

    /**
     * Opens the preview on Friday 2027-01-08 at 14:41, with the URL parameters
     * in `query`.
     */
    openPreview: async (query = '') => {
      await page.clock.setSystemTime('2027-01-08T14:41:00-06:00');
      await page.goto(`/?${query}`);
      await page.getByRole('heading', {name: 'DropTally'}).waitFor();
    },

    tapControls: async (...names) => {
      for (const name of names) {
        await getControl(name).tap();
      }
    },

    fillFields: async textsByLabel => {
      for (const [label, text] of Object.entries(textsByLabel)) {
        await getField(label).fill(text);
      }
    },

    pickFile: async (controlName, filePath) => {
      const fileChooser = page.waitForEvent('filechooser');
      await getControl(controlName).tap();
      await (await fileChooser).setFiles(filePath);
    },

    skipToNextDay: () => page.clock.setSystemTime('2027-01-09T14:41:00-06:00'),
    waitForAnimations: () => page.waitForTimeout(ANIMATION_WAIT_MS),
    waitForTapGuard: () => page.waitForTimeout(GUARD_WAIT_MS),
  };
};

/**
 * Playwright's `test` with an `app` driver. Console errors and warnings fail
 * it.
 */
export const test = baseTest.extend({
  app: async ({page}, runTest) => {
    const problems = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        problems.push(message.text());
      }
    });
    await runTest(createAppDriver(page));
    expect(problems).toEqual([]);
  },
});
