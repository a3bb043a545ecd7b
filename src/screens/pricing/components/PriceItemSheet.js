import FormSheet from '~components/forms/FormSheet';
import {createPriceItem, PRICE_KIND_LABELS} from '~domain/catalog';
import {formatPlainAmount, parseAmount} from '~domain/money';
import useRemoval from '~hooks/useRemoval';
import useSaveForm from '~hooks/useSaveForm';
import {archivePriceItem, savePriceItems} from '~redux/slices/priceItemsSlice';
import PriceFields from './PriceFields';

/** Edits `item`, or adds an item of `kind` and closes with it. */
const PriceItemSheet = ({
  item,
  kind = item.kind,
  initialName = '',
  onClose,
}) => {
  const {removeAfterConfirming} = useRemoval();
  const form = useSaveForm({
    defaultValues: {
      name: item?.name ?? initialName,
      pay: item && !item.isPayUnset ? formatPlainAmount(item.payCents) : '',
    },
    createAction: ({name, pay}) => {
      const changes = {
        name: name.trim(),
        payCents: parseAmount(pay),
        isPayUnset: false,
      };
      return item
        ? savePriceItems({updates: [{id: item.id, changes}]})
        : savePriceItems({newItems: [createPriceItem({kind, ...changes})]});
    },
    onSaved: ({payload}) => onClose(payload.newItems?.[0]),
  });

  const deleteItem = () =>
    removeAfterConfirming({
      name: item.name,
      message: 'Jobs that already have it keep their pay.',
      action: archivePriceItem({id: item.id}),
      onRemoved: onClose,
    });

  return (
    <FormSheet
      form={form}
      title={`${item ? 'Edit' : 'New'} ${PRICE_KIND_LABELS[kind].toLowerCase()}`}
      onDelete={item && deleteItem}
      onClose={onClose}>
      <PriceFields
        form={form}
        payLabel={kind === 'jobType' ? 'Base pay' : 'Pay'}
        focusedField={item || initialName ? 'pay' : 'name'}
      />
    </FormSheet>
  );
};

export default PriceItemSheet;
