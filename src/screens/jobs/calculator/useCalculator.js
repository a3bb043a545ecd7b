import Router from 'lucide-react-native/icons/router';
import {useState} from 'react';
import {useController, useFormState} from 'react-hook-form';
import {useSelector} from 'react-redux';
import useDiscardGuard from '~components/forms/useDiscardGuard';
import {useDialog} from '~context/DialogContext';
import {calculateJobTotal} from '~domain/jobPay';
import {applyWork, createWork, getWorkQuantities} from '~domain/jobWork';
import {LIMITS} from '~domain/limits';
import {VALIDATION_MESSAGES} from '~hooks/describeSaveError';
import useSubmitForm from '~hooks/useSubmitForm';
import {
  selectEquipmentKinds,
  selectTasks,
} from '~redux/selectors/catalogSelectors';
import {
  listEquipmentItems,
  listTaskItems,
  parseQuantities,
  validateQuantity,
} from './calculatorItems';

const toQuantityTexts = job =>
  Object.fromEntries(
    Object.entries(getWorkQuantities(job)).map(([id, quantity]) => [
      id,
      String(quantity),
    ]),
  );

/**
 * The calculator's selection for `job`. Applying it calls `commitWork(work,
 * showError)` and, if that resolves to true, `onDone(work)`.
 */
const useCalculator = ({job, initialWork, commitWork, onDone}) => {
  const tasks = listTaskItems(useSelector(selectTasks), job);
  const equipmentKinds = listEquipmentItems(
    useSelector(selectEquipmentKinds),
    job,
  );
  const items = [...tasks, ...equipmentKinds];
  const {confirmAction} = useDialog();
  const [defaultValues] = useState(() => ({
    quantityTexts: toQuantityTexts(applyWork(job, initialWork)),
  }));

  const toWork = quantityTexts =>
    createWork({
      tasks,
      equipmentKinds,
      quantities: parseQuantities(items, quantityTexts),
    });

  const validateSelection = quantityTexts => {
    const invalidItem = items.find(item =>
      validateQuantity(item, quantityTexts[item.id]),
    );
    if (invalidItem) {
      return `Check the quantity of ${invalidItem.name}.`;
    }
    const hasTooManyDevices =
      toWork(quantityTexts).deviceEntries.length > LIMITS.jobDeviceCount;
    return hasTooManyDevices ? VALIDATION_MESSAGES.tooManyDevices : undefined;
  };

  const confirmDroppedSerials = work => {
    const remainingIds = applyWork(job, work).equipment.map(({id}) => id);
    const droppedDevices = job.equipment.filter(
      ({id, serial}) => serial && !remainingIds.includes(id),
    );
    return (
      droppedDevices.length === 0 ||
      confirmAction({
        icon: Router,
        title: 'Remove equipment that has a serial?',
        message: droppedDevices
          .map(({name, serial}) => `${name} ${serial}`)
          .join('\n'),
        confirmLabel: 'Remove',
        isDestructive: true,
      })
    );
  };

  const form = useSubmitForm({
    defaultValues,
    onSubmit: async ({quantityTexts}, showError) => {
      const work = toWork(quantityTexts);
      const isCommitted =
        (await confirmDroppedSerials(work)) &&
        (await commitWork(work, showError));
      return isCommitted ? work : null;
    },
    onDone,
  });
  const {control} = form;
  const {field} = useController({
    control,
    name: 'quantityTexts',
    rules: {validate: validateSelection},
  });
  const {errors, isDirty, isSubmitting} = useFormState({control});
  useDiscardGuard(isDirty && !form.isDone);

  /** An undefined `text` unchecks the item. */
  const setQuantityText = (itemId, text) => {
    const quantityTexts = {...form.getValues('quantityTexts'), [itemId]: text};
    if (text === undefined) {
      delete quantityTexts[itemId];
    }
    field.onChange(quantityTexts);
  };

  const pricedJob = applyWork(job, toWork(field.value));

  return {
    tasks,
    equipmentKinds,
    quantityTexts: field.value,
    setQuantityText,
    pricedJob,
    totalCents: calculateJobTotal(pricedJob),
    errorMessage: (errors.quantityTexts ?? errors.root)?.message,
    isApplying: isSubmitting,
    applySelection: form.submit,
  };
};

export default useCalculator;
