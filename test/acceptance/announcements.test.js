import {AccessibilityInfo} from 'react-native';
import {fillFields, launchApp, pressControls} from '../appDriver';

test.each([
  ['a toast', '20', false, 'Expense saved'],
  ['a field error', '', false, 'Enter an amount.'],
  ['a save error', '20', true, "Couldn't save — try again"],
])(
  'a screen reader announces %s',
  async (_name, amount, failWrites, expected) => {
    const {storage} = await launchApp({});
    storage.faults.failWrites = failWrites;

    await pressControls('Add expense');
    await fillFields({Amount: amount});
    await pressControls('Save expense');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expected,
    );
  },
);
