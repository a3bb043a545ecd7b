// The rows of the calculator, and the rules for their typed quantities.
import {findDeviceLine} from '~domain/jobEquipment';
import {calculateLineTotal} from '~domain/jobPay';
import {LIMITS} from '~domain/limits';
import {sumBy} from '~domain/money';
import {formatInteger} from '~domain/text';

const isTask = item => item.kind === 'task';

/**
 * Returns the catalog's tasks plus deleted ones on `job`, at the job's own
 * prices.
 */
export const listTaskItems = (tasks, job) => {
  const itemsById = new Map(tasks.map(task => [task.id, task]));
  for (const line of job.lines.filter(({source}) => source === 'task')) {
    const {priceItemId: id, unitPayCents: payCents} = line;
    const name = itemsById.get(id)?.name ?? line.name;
    itemsById.set(id, {id, kind: 'task', name, payCents});
  }
  return [...itemsById.values()];
};

/** Returns the catalog's equipment kinds plus deleted ones on `job`. */
export const listEquipmentItems = (equipmentKinds, job) => {
  const itemsById = new Map(equipmentKinds.map(kind => [kind.id, kind]));
  for (const {id: deviceId, equipmentKindId: id, name} of job.equipment) {
    if (!itemsById.has(id)) {
      const payCents = findDeviceLine(job, deviceId)?.unitPayCents ?? null;
      itemsById.set(id, {id, name, payCents});
    }
  }
  return [...itemsById.values()];
};

export const validateQuantity = (item, text = '') => {
  const maxQuantity = isTask(item)
    ? LIMITS.taskQuantity
    : LIMITS.jobDeviceCount;
  return /^\d*$/.test(text.trim()) && Number(text) <= maxQuantity
    ? undefined
    : `Enter a whole number up to ${formatInteger(maxQuantity)}.`;
};

/**
 * Returns {[itemId]: quantity} for the `items` whose typed quantity is valid.
 */
export const parseQuantities = (items, quantityTexts) =>
  Object.fromEntries(
    items
      .filter(
        item =>
          item.id in quantityTexts &&
          !validateQuantity(item, quantityTexts[item.id]),
      )
      .map(item => [item.id, Number(quantityTexts[item.id])]),
  );

/** Returns what `item` contributes to the total of `job`. */
export const calculateItemPay = (item, job) => {
  const deviceIds = job.equipment
    .filter(device => device.equipmentKindId === item.id)
    .map(device => device.id);
  const lines = job.lines.filter(
    line =>
      line.priceItemId === item.id || deviceIds.includes(line.jobEquipmentId),
  );
  return sumBy(lines, calculateLineTotal);
};
