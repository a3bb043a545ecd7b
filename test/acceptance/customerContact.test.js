import {screen} from '@testing-library/react-native';
import {fillFields, getControl, launchApp, pressControls} from '../appDriver';
import {buildJob} from '../factories';

const openJob = async (jobFields, settings) => {
  const app = await launchApp({
    settings,
    jobs: [
      buildJob({
        status: 'onJob',
        customerPhone: '3125550142',
        address: '418 Alder Court',
        ...jobFields,
      }),
    ],
  });
  await pressControls('Dana Whitfield');
  return app;
};

test('a cancelled survey text leaves "Send survey"', async () => {
  const {phone} = await openJob();
  phone.smsResult = 'cancelled';

  await pressControls(/^Complete job/);

  expect(getControl('Send survey')).toBeOnTheScreen();
});

test('without SMS, the survey text is copied', async () => {
  const {phone} = await openJob();
  phone.smsResult = 'unavailable';

  await pressControls(/^Complete job/);

  expect(
    screen.getByText('SMS not available — message copied'),
  ).toBeOnTheScreen();
  expect(phone.clipboardText).toMatch(/^Hi Dana Whitfield/);
});

test('a repeat survey asks first', async () => {
  const {phone} = await openJob();

  await pressControls(/^Complete job/, 'Resend');
  expect(phone.composedTexts).toHaveLength(1);
  await pressControls('Send again');

  expect(phone.composedTexts).toHaveLength(2);
});

test.each([
  ['the job has no phone number', {customerPhone: ''}, {}],
  ['the setting is off', {}, {surveySmsEnabled: false}],
])(
  'completing skips the survey when %s',
  async (_name, jobFields, settings) => {
    const {phone} = await openJob(jobFields, settings);

    await pressControls(/^Complete job/);

    expect(screen.getByText(/\$45\.00 added/)).toBeOnTheScreen();
    expect(phone.composedTexts).toEqual([]);
  },
);

test('the composer stays closed if the completion is not saved', async () => {
  const {phone, storage} = await openJob();
  storage.faults.failWrites = true;

  await pressControls(/^Complete job/);

  expect(phone.composedTexts).toEqual([]);
});

test('"Send survey" asks for a missing number', async () => {
  const {phone} = await openJob({customerPhone: ''});

  await pressControls(/^Complete job/, 'Send survey');
  await fillFields({Phone: '(312) 555-0199'});
  await pressControls('Save and text');

  expect(phone.composedTexts).toMatchObject([{phone: '3125550199'}]);
});

test.each([
  ['Call', {kind: 'dialer', text: '3125550142'}],
  ['Directions', {kind: 'directions', text: '418 Alder Court'}],
])("%s is handed to the phone's own app", async (label, expected) => {
  const {phone} = await openJob();

  await pressControls(label);

  expect(phone.openedLinks).toEqual([expected]);
});

test('without a map app, the address is copied', async () => {
  const {phone} = await openJob();
  phone.linkResult = 'unavailable';

  await pressControls('Directions');

  expect(phone.clipboardText).toBe('418 Alder Court');
});
