import {screen} from '@testing-library/react-native';
import {
  fillFields,
  getControl,
  launchApp,
  pressControls,
  queryControl,
} from '../appDriver';

const openPricing = async records => {
  const app = await launchApp(records);
  await pressControls('Set up prices');
  return app;
};

const reviewRateCard = async text => {
  await openPricing({});
  await pressControls('Paste or import a rate card');
  await fillFields({'Paste or type the rows': text});
  await pressControls('Review');
};

test.each(['Installation', 'Service call'])(
  'a fresh install marks %s "Set pay"',
  async name => {
    await openPricing();

    expect(getControl(name)).toHaveTextContent(/Set pay/);
  },
);

test('a new task is listed with its pay', async () => {
  await openPricing({});

  await pressControls('Add task');
  await fillFields({Name: 'Wall fish', Pay: '25,5'});
  await pressControls('Save');

  expect(getControl('Wall fish')).toHaveTextContent(/\$25\.50/);
});

test('a repeated name is refused beside its field', async () => {
  await openPricing({});

  await pressControls('Add task');
  await fillFields({Name: ' extra OUTLET ', Pay: '5'});
  await pressControls('Save');

  expect(
    screen.getByText('You already have one with this name.'),
  ).toBeOnTheScreen();
});

test('deleting a price confirms by name', async () => {
  await openPricing({});

  await pressControls('Extra outlet', 'Delete');
  expect(screen.getByText('Delete Extra outlet?')).toBeOnTheScreen();
  await pressControls('Delete');

  expect(queryControl('Extra outlet')).toBeNull();
});

test('equipment can have no pay', async () => {
  await launchApp({});

  await pressControls('More', 'Equipment catalog', 'Add equipment');
  await fillFields({Name: 'Mesh node'});
  await pressControls('Router', 'Save');

  expect(getControl('Mesh node')).toHaveTextContent(/RouterNo pay/);
});

describe('rate card', () => {
  test('saves new and changed prices at once', async () => {
    await reviewRateCard('Installation $48\nWall fish $25');

    await pressControls('Save 2 prices');

    expect(getControl('Installation')).toHaveTextContent(/\$48\.00/);
    expect(getControl('Wall fish')).toHaveTextContent(/\$25\.00/);
  });

  test('leaves out an unchecked row', async () => {
    await reviewRateCard('Installation $48\nWall fish $25');

    await pressControls('Save Installation', 'Save 1 price');

    expect(getControl('Installation')).toHaveTextContent(/\$45\.00/);
  });

  test('saves an invalid row once it is fixed', async () => {
    await reviewRateCard('Name,Pay\nPhone line,TBD');

    await pressControls('Row 2: “TBD” is not an amount');
    await fillFields({Pay: '15'});
    await pressControls('Done', 'Save 1 price');

    expect(getControl('Phone line')).toHaveTextContent(/\$15\.00/);
  });

  test('says what to do with a picked workbook', async () => {
    const {phone} = await openPricing({});
    phone.pickedFileText = 'PK\x03\x04';

    await pressControls('Paste or import a rate card', 'Choose a file');

    expect(screen.getByText(/save the file as CSV UTF-8/)).toBeOnTheScreen();
  });
});
