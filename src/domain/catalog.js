// Rules shared by the two catalogs: price items and equipment kinds.
import {createId} from './id';
import ValidationError from './ValidationError';

export const PRICE_KIND_LABELS = {jobType: 'Job type', task: 'Task'};

export const EQUIPMENT_CATEGORY_LABELS = {
  modem: 'Modem',
  router: 'Router',
  tvBox: 'TV box',
  extender: 'Extender',
  other: 'Other',
};

/** The built-in job type, which has no base pay and no stored price item. */
export const CUSTOM_JOB_TYPE = {
  id: null,
  kind: 'jobType',
  name: 'Custom',
  payCents: 0,
};

export const createPriceItem = fields => ({
  id: createId(),
  isPayUnset: false,
  archived: false,
  createdAt: Date.now(),
  ...fields,
});

export const createEquipmentKind = fields => ({
  id: createId(),
  archived: false,
  ...fields,
});

export const createDefaultJobTypes = () =>
  ['Installation', 'Service call'].map(name =>
    createPriceItem({kind: 'jobType', name, payCents: 0, isPayUnset: true}),
  );

/** Two items clash if their keys are equal. Equipment kinds have no `kind`. */
export const getCatalogKey = ({kind, name}) =>
  `${kind}:${name.trim().normalize().toLowerCase()}`;

export const hasDuplicateName = items => {
  const keys = [CUSTOM_JOB_TYPE, ...items]
    .filter(item => !item.archived)
    .map(getCatalogKey);
  return new Set(keys).size < keys.length;
};

export const assertValidCatalog = (items, maxCount) => {
  if (items.length > maxCount) {
    throw new ValidationError('catalogFull');
  }
  if (hasDuplicateName(items)) {
    throw new ValidationError('duplicateName', 'name');
  }
};
