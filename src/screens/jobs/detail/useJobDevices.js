import {useState} from 'react';
import {
  createDeviceEntry,
  findDeviceLine,
  sortDevices,
} from '~domain/jobEquipment';
import useRemoval from '~hooks/useRemoval';
import useSave from '~hooks/useSave';
import {
  addDevice,
  removeDevice,
  reorderDevices,
  updateDevice,
} from '~redux/slices/jobsSlice';

/**
 * Returns the `devices` of `job` in display order, and the functions that
 * change them.
 */
const useJobDevices = job => {
  const save = useSave();
  const {removeWithUndo} = useRemoval();
  // The draggable list needs the new order in the render that follows the drop.
  const [pendingIds, setPendingIds] = useState(null);
  const jobId = job.id;
  const devices = pendingIds
    ? sortDevices(job, pendingIds).equipment
    : job.equipment;

  const saveOrder = async orderedDevices => {
    const deviceIds = orderedDevices.map(device => device.id);
    setPendingIds(deviceIds);
    await save(reorderDevices({jobId, deviceIds}));
    setPendingIds(ids => (ids === deviceIds ? null : ids));
  };

  return {
    devices,
    saveOrder,

    moveDevice: (device, offset) => {
      const orderedDevices = devices.filter(({id}) => id !== device.id);
      orderedDevices.splice(device.position + offset, 0, device);
      return saveOrder(orderedDevices);
    },

    addDeviceOfKind: kind =>
      save(addDevice({jobId, ...createDeviceEntry(kind)})),

    setDeviceActive: (device, active) =>
      save(updateDevice({jobId, deviceId: device.id, changes: {active}})),

    removeDeviceWithUndo: device =>
      removeWithUndo({
        message: `${device.name} removed`,
        action: removeDevice({jobId, deviceId: device.id}),
        undoAction: addDevice({
          jobId,
          device,
          line: findDeviceLine(job, device.id),
        }),
      }),
  };
};

export default useJobDevices;
