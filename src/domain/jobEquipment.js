import {createId} from './id';
import {LIMITS} from './limits';
import {toSearchText} from './search';
import ValidationError from './ValidationError';

const assignPositions = devices =>
  devices.map((device, position) => ({...device, position}));

/** Returns a new device of `kind` and its pay line, which is null if unpaid. */
export const createDeviceEntry = kind => {
  const device = {
    id: createId(),
    equipmentKindId: kind.id,
    name: kind.name,
    serial: null,
    active: false,
  };
  const line = {
    id: createId(),
    source: 'equipment',
    jobEquipmentId: device.id,
    name: kind.name,
    unitPayCents: kind.payCents,
    qty: 1,
  };
  return {device, line: kind.payCents ? line : null};
};

export const findDeviceLine = (job, deviceId) =>
  job.lines.find(line => line.jobEquipmentId === deviceId) ?? null;

/** Inserts `device` at its `position`, or last if it has none yet. */
export const insertDevice = (job, {device, line}) => {
  if (job.equipment.some(({id}) => id === device.id)) {
    throw new ValidationError('duplicateRecord');
  }
  const equipment = [...job.equipment];
  equipment.splice(device.position ?? equipment.length, 0, device);
  return {
    ...job,
    equipment: assignPositions(equipment),
    lines: line ? [...job.lines, line] : job.lines,
  };
};

export const deleteDevice = (job, deviceId) => ({
  ...job,
  equipment: assignPositions(job.equipment.filter(({id}) => id !== deviceId)),
  lines: job.lines.filter(line => line.jobEquipmentId !== deviceId),
});

/** Sorts the devices as in `deviceIds`. Devices that it omits go last. */
export const sortDevices = (job, deviceIds) => {
  const getRank = ({id}) =>
    deviceIds.includes(id) ? deviceIds.indexOf(id) : deviceIds.length;
  const equipment = [...job.equipment].sort(
    (first, second) => getRank(first) - getRank(second),
  );
  return {...job, equipment: assignPositions(equipment)};
};

export const assertDeviceLimit = job => {
  if (job.equipment.length > LIMITS.jobDeviceCount) {
    throw new ValidationError('tooManyDevices');
  }
};

/**
 * Whether another of `devices` has the serial of `device`, ignoring case and
 * separators.
 */
export const hasDuplicateSerial = (device, devices) => {
  const serialKey = toSearchText([device.serial]);
  return (
    serialKey !== '' &&
    devices.some(
      other =>
        other.id !== device.id && toSearchText([other.serial]) === serialKey,
    )
  );
};
