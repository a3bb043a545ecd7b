import {updateJobTotal} from '~domain/jobPay';

const AMOUNT_FACTOR = 199;

const lengthenName = name => `${name}, multi-dwelling unit, after hours`;

const inflateCatalogItem = item => ({
  ...item,
  name: lengthenName(item.name),
  payCents: item.payCents && item.payCents * AMOUNT_FACTOR,
});

const inflateJob = job =>
  updateJobTotal({
    ...job,
    customerName: `${job.customerName}-Featherstonehaugh & Maximiliano Papadimitriou`,
    address: `${job.address}, Building 14, Apartment 2207-B, East Lake Forest Heights, IL 60045`,
    jobTypeName: lengthenName(job.jobTypeName),
    lines: job.lines.map(line => ({
      ...line,
      name: lengthenName(line.name),
      unitPayCents: line.unitPayCents * AMOUNT_FACTOR,
    })),
    equipment: job.equipment.map(device => ({
      ...device,
      name: lengthenName(device.name),
    })),
  });

/**
 * Returns `dataSet` with long names and six-figure totals, to check layouts.
 */
const inflateDataSet = dataSet => ({
  ...dataSet,
  priceItems: dataSet.priceItems.map(inflateCatalogItem),
  equipmentKinds: dataSet.equipmentKinds.map(inflateCatalogItem),
  jobs: dataSet.jobs.map(inflateJob),
  expenses: dataSet.expenses.map(expense => ({
    ...expense,
    amountCents: expense.amountCents * AMOUNT_FACTOR,
  })),
});

export default inflateDataSet;
