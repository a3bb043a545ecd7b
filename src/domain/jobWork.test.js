import {buildJob, EXTENDER, EXTRA_OUTLET, MODEM} from '../../test/factories';
import {calculateJobTotal} from './jobPay';
import {applyWork, createWork, describeWork} from './jobWork';

const applyTask = (job, task, quantity) =>
  applyWork(
    job,
    createWork({
      tasks: [task],
      equipmentKinds: [],
      quantities: {[task.id]: quantity},
    }),
  );

const applyDevices = (job, kind, quantity) =>
  applyWork(
    job,
    createWork({
      tasks: [],
      equipmentKinds: [kind],
      quantities: {[kind.id]: quantity},
    }),
  );

test('19.99 × 3 is exactly 59.97', () => {
  const job = applyTask(
    buildJob({payCents: 0}),
    {...EXTRA_OUTLET, payCents: 1999},
    3,
  );

  expect(calculateJobTotal(job)).toBe(5997);
});

test('replaces a quantity instead of adding to it', () => {
  expect(
    calculateJobTotal(applyTask(buildJob({outletCount: 2}), EXTRA_OUTLET, 2)),
  ).toBe(6500);
});

test('keeps the line price when the price item changes', () => {
  const job = applyTask(
    buildJob({outletCount: 1}),
    {...EXTRA_OUTLET, name: 'Outlet', payCents: 9900},
    3,
  );

  expect(calculateJobTotal(job)).toBe(7500);
});

test('does not pay again for a device that is already on the job', () => {
  expect(
    calculateJobTotal(applyDevices(buildJob({devices: [MODEM]}), MODEM, 1)),
  ).toBe(5000);
});

test('drops a device without a serial before one with a serial', () => {
  const job = applyDevices(
    buildJob({devices: [MODEM, {...MODEM, serial: 'A1'}]}),
    MODEM,
    1,
  );

  expect(job.equipment).toMatchObject([{serial: 'A1', position: 0}]);
});

test('adds no pay line for an unpaid device', () => {
  expect(applyDevices(buildJob(), EXTENDER, 1).lines).toMatchObject([
    {source: 'jobType'},
  ]);
});

test('describes tasks and devices with their quantities', () => {
  expect(
    describeWork(buildJob({outletCount: 2, devices: [MODEM, MODEM, EXTENDER]})),
  ).toBe('Extra outlet × 2, Modem × 2, Extender');
});
