import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';
import {test} from './appFixture';
import {openScene, SCENES} from './scenes';

const CONTROL_SELECTOR =
  'button, input, textarea, [role=tab], [role=radio], [role=checkbox], [role=switch]';

const listSeriousViolations = async page => {
  const {violations} = await new AxeBuilder({page}).analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
};

// One evaluation, so a virtualized row cannot unmount between query and measure.
const listSmallTargets = page =>
  page.evaluate(
    selector =>
      [...document.querySelectorAll(selector)]
        .filter(element => element.checkVisibility())
        .filter(
          element => Math.min(element.offsetWidth, element.offsetHeight) < 44,
        )
        .map(element => element.outerHTML),
    CONTROL_SELECTOR,
  );

test.use({
  viewport: {width: 320, height: 568},
  contextOptions: {reducedMotion: 'reduce'},
});

for (const scene of SCENES) {
  test(`${scene.name} is accessible in both themes on a small phone`, async ({
    page,
    app,
  }) => {
    await openScene(app, scene);

    expect(await listSmallTargets(page)).toEqual([]);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({colorScheme});
      await expect
        .poll(() => listSeriousViolations(page), {timeout: 20000})
        .toEqual([]);
    }
  });
}
