import toOptions from '~components/controls/toOptions';
import AmountField from '~components/forms/AmountField';
import ChoiceField from '~components/forms/ChoiceField';
import FormSheet from '~components/forms/FormSheet';
import TextField from '~components/forms/TextField';
import {createEquipmentKind, EQUIPMENT_CATEGORY_LABELS} from '~domain/catalog';
import {allowBlank, validateName, validatePrice} from '~domain/fieldRules';
import {formatPlainAmount, parseAmount} from '~domain/money';
import useRemoval from '~hooks/useRemoval';
import useSaveForm from '~hooks/useSaveForm';
import {
  archiveEquipmentKind,
  saveEquipmentKinds,
} from '~redux/slices/equipmentKindsSlice';
import {EQUIPMENT_CATEGORY_ICONS} from '../categoryIcons';

const CATEGORY_OPTIONS = toOptions(
  EQUIPMENT_CATEGORY_LABELS,
  EQUIPMENT_CATEGORY_ICONS,
);

/** Edits `kind`, or adds an equipment kind and closes with it. */
const EquipmentKindSheet = ({kind, initialName = '', onClose}) => {
  const {removeAfterConfirming} = useRemoval();
  const form = useSaveForm({
    defaultValues: {
      name: kind?.name ?? initialName,
      category: kind?.category ?? 'modem',
      pay: kind?.payCents ? formatPlainAmount(kind.payCents) : '',
    },
    createAction: ({name, category, pay}) => {
      const changes = {name: name.trim(), category, payCents: parseAmount(pay)};
      return kind
        ? saveEquipmentKinds({updates: [{id: kind.id, changes}]})
        : saveEquipmentKinds({newItems: [createEquipmentKind(changes)]});
    },
    onSaved: ({payload}) => onClose(payload.newItems?.[0]),
  });

  const deleteKind = () =>
    removeAfterConfirming({
      name: kind.name,
      message: 'Jobs that already have it keep the device and its pay.',
      action: archiveEquipmentKind({id: kind.id}),
      onRemoved: onClose,
    });

  return (
    <FormSheet
      form={form}
      title={kind ? 'Edit equipment' : 'New equipment'}
      onDelete={kind && deleteKind}
      onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        label="Name"
        validate={validateName}
        autoFocus={!kind}
        hasNextField
      />
      <AmountField
        control={form.control}
        name="pay"
        label="Pay per unit"
        placeholder="Optional"
        validate={allowBlank(validatePrice)}
      />
      <ChoiceField
        control={form.control}
        name="category"
        label="Category"
        options={CATEGORY_OPTIONS}
      />
    </FormSheet>
  );
};

export default EquipmentKindSheet;
