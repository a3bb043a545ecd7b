import {createEquipmentKind, createPriceItem} from '~domain/catalog';
import {INSTALLATION, MODEM} from '../../../test/factories';
import equipmentKindsReducer, {saveEquipmentKinds} from './equipmentKindsSlice';
import priceItemsReducer, {savePriceItems} from './priceItemsSlice';

const addPriceItem = (items, kind, name) =>
  priceItemsReducer(
    {...items},
    savePriceItems({newItems: [createPriceItem({kind, name, payCents: 100})]}),
  );

test.each([' INSTALLATION ', 'custom'])(
  'refuses a second job type named %p',
  name => {
    expect(() => addPriceItem([INSTALLATION], 'jobType', name)).toThrow(
      'duplicateName',
    );
  },
);

test('lets a task share the name of a job type', () => {
  expect(
    Object.keys(addPriceItem([INSTALLATION], 'task', 'Installation')),
  ).toHaveLength(2);
});

test('frees the name of a deleted item', () => {
  expect(
    Object.keys(
      addPriceItem(
        [{...INSTALLATION, archived: true}],
        'jobType',
        'Installation',
      ),
    ),
  ).toHaveLength(2);
});

test('holds 3,000 price items, deleted ones included', () => {
  expect(() =>
    addPriceItem(
      Array(3000).fill({...INSTALLATION, archived: true}),
      'task',
      'Bore',
    ),
  ).toThrow('catalogFull');
});

test('holds 1,000 equipment kinds, deleted ones included', () => {
  const kinds = {...Array(1000).fill({...MODEM, archived: true})};
  const action = saveEquipmentKinds({
    newItems: [createEquipmentKind({name: 'Router'})],
  });

  expect(() => equipmentKindsReducer(kinds, action)).toThrow('catalogFull');
});
