// "Work" is the calculator's result: the task lines and devices that a job
// should have, at today's prices.
import {createDeviceEntry, deleteDevice, insertDevice} from './jobEquipment';
import {createPriceLine} from './jobPay';

/** Returns the quantities on `job`, keyed by task id or equipment kind id. */
export const getWorkQuantities = job => {
  const quantities = {};
  for (const line of job.lines.filter(({source}) => source === 'task')) {
    quantities[line.priceItemId] = line.qty;
  }
  for (const {equipmentKindId} of job.equipment) {
    quantities[equipmentKindId] = (quantities[equipmentKindId] ?? 0) + 1;
  }
  return quantities;
};

export const createWork = ({tasks, equipmentKinds, quantities}) => ({
  taskLines: tasks
    .filter(task => quantities[task.id] > 0)
    .map(task => createPriceLine(task, quantities[task.id])),
  deviceEntries: equipmentKinds.flatMap(kind =>
    Array.from({length: quantities[kind.id] ?? 0}, () =>
      createDeviceEntry(kind),
    ),
  ),
});

const applyTaskLines = (job, taskLines) => {
  const otherLines = job.lines.filter(line => line.source !== 'task');
  const pricedLines = taskLines.map(taskLine => {
    const existingLine = job.lines.find(
      line => line.priceItemId === taskLine.priceItemId,
    );
    return existingLine ? {...existingLine, qty: taskLine.qty} : taskLine;
  });
  return {...job, lines: [...otherLines, ...pricedLines]};
};

const applyDeviceCount = (job, kindId, deviceEntries) => {
  const isOfKind = device => device.equipmentKindId === kindId;
  const entries = deviceEntries.filter(entry => isOfKind(entry.device));
  const devices = job.equipment.filter(isOfKind);
  if (entries.length >= devices.length) {
    return entries.slice(devices.length).reduce(insertDevice, job);
  }
  const devicesByPriority = [
    ...devices.filter(device => device.serial),
    ...devices.filter(device => !device.serial),
  ];
  const surplusIds = devicesByPriority.slice(entries.length).map(({id}) => id);
  return surplusIds.reduce(deleteDevice, job);
};

/**
 * Replaces the quantities on `job`. Existing lines keep their prices, and
 * devices without a serial are dropped before those with one. Without `work`,
 * returns `job`.
 */
export const applyWork = (job, work) => {
  if (!work) {
    return job;
  }
  const {taskLines, deviceEntries} = work;
  const devices = [
    ...job.equipment,
    ...deviceEntries.map(entry => entry.device),
  ];
  let nextJob = applyTaskLines(job, taskLines);
  for (const kindId of new Set(devices.map(device => device.equipmentKindId))) {
    nextJob = applyDeviceCount(nextJob, kindId, deviceEntries);
  }
  return nextJob;
};

/** Returns the tasks and devices of `job` as "Extra outlet × 2, Modem". */
export const describeWork = job => {
  const taskLines = job.lines.filter(line => line.source === 'task');
  const quantitiesByName = new Map();
  for (const {name, qty = 1} of [...taskLines, ...job.equipment]) {
    quantitiesByName.set(name, qty + (quantitiesByName.get(name) ?? 0));
  }
  return [...quantitiesByName]
    .map(([name, qty]) => (qty === 1 ? name : `${name} × ${qty}`))
    .join(', ');
};
