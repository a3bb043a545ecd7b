import {createJob, createNote} from '~domain/job';
import {
  applyJobType,
  createJobTypeSnapshot,
  updateJobTotal,
} from '~domain/jobPay';
import {applyWork, createWork} from '~domain/jobWork';
import {
  FIRST_NAMES,
  JOB_TYPE_NAMES,
  LAST_NAMES,
  NOTES,
  STREETS,
} from './vocabulary';

const pickMacAddress = random =>
  Array.from({length: 6}, () => random.pickInteger(16, 255).toString(16))
    .join(':')
    .toUpperCase();

const pickWork = ({random, priceItems, equipmentKinds}, isInstallation) => {
  const tasks = priceItems.filter(item => item.kind === 'task');
  const quantities = {};
  for (const task of tasks.filter(() =>
    random.hasChance(isInstallation ? 12 : 4),
  )) {
    const isPerFoot = task.payCents < 100;
    quantities[task.id] = isPerFoot
      ? random.pickInteger(20, 120)
      : random.pickInteger(1, 2);
  }
  for (const kind of equipmentKinds.filter(() =>
    random.hasChance(isInstallation ? 65 : 12),
  )) {
    quantities[kind.id] = 1;
  }
  return createWork({tasks, equipmentKinds, quantities});
};

/**
 * Returns a random job. `fields` holds its status and times, with `createdAt`.
 */
const createSampleJob = (context, fields) => {
  const {random, priceItems, jobs} = context;
  const typeName = random.pickItem(JOB_TYPE_NAMES);
  const jobType = priceItems.find(item => item.name === typeName);
  const bareJob = createJob({
    customerName: `${random.pickItem(FIRST_NAMES)} ${random.pickItem(LAST_NAMES)}`,
    customerPhone: `31255501${random.pickInteger(10, 99)}`,
    address: `${random.pickInteger(2, 2400)} ${random.pickItem(STREETS)}`,
    workOrderNumber: String(
      899990 - jobs.length * 20 - random.pickInteger(0, 19),
    ),
    notes: random.hasChance(35)
      ? [{...createNote(random.pickItem(NOTES)), createdAt: fields.createdAt}]
      : [],
    updatedAt: fields.createdAt,
    ...fields,
  });
  const job = applyWork(
    applyJobType(bareJob, createJobTypeSnapshot(jobType)),
    pickWork(context, typeName === 'Installation'),
  );
  if (job.onJobAt === null || job.equipment.length === 0) {
    return updateJobTotal(job);
  }
  return updateJobTotal({
    ...job,
    equipment: job.equipment.map(device => ({
      ...device,
      serial: pickMacAddress(random),
      active: true,
    })),
    wifiSsid: `${job.customerName.split(' ')[1]} Home`,
    wifiPassword: `maple-river-${random.pickInteger(1000, 9999)}`,
  });
};

export default createSampleJob;
