// Not a check: `npm run screenshots` writes each scene to build/screenshots.
import {test} from '../e2e/appFixture';
import {openScene, SCENES} from '../e2e/scenes';

const VARIANTS = [
  {name: 'small', width: 320, height: 568},
  {name: 'regular', width: 390, height: 844},
  {name: 'large', width: 430, height: 932},
  {name: 'extreme', width: 320, height: 568, dataSetName: 'extreme'},
  {name: 'text-200', width: 360, height: 740, fontScale: 2},
];

for (const {
  name,
  width,
  height,
  dataSetName = 'sample',
  fontScale = 1,
} of VARIANTS) {
  for (const scene of SCENES) {
    test(`${name}/${scene.name}`, async ({page, app}) => {
      const query = `${scene.query.replace('sample', dataSetName)}&fontScale=${fontScale}`;
      await page.setViewportSize({width, height});
      await openScene(app, {...scene, query});

      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({colorScheme});
        await app.waitForAnimations();
        await page.screenshot({
          path: `build/screenshots/${name}-${colorScheme}/${scene.name}.png`,
        });
      }
    });
  }
}
