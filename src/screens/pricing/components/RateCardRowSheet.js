import toOptions from '~components/controls/toOptions';
import ChoiceField from '~components/forms/ChoiceField';
import FormSheet from '~components/forms/FormSheet';
import {PRICE_KIND_LABELS} from '~domain/catalog';
import {formatPlainAmount, parseAmount} from '~domain/money';
import useSubmitForm from '~hooks/useSubmitForm';
import PriceFields from './PriceFields';

/** Closes with the corrected item of one rate card row. */
const RateCardRowSheet = ({row, onClose}) => {
  const form = useSubmitForm({
    defaultValues: {
      name: row.name,
      pay: row.payText ?? formatPlainAmount(row.payCents),
      kind: row.kind,
    },
    onSubmit: ({name, pay, kind}) => ({
      rowNumber: row.rowNumber,
      name: name.trim(),
      payCents: parseAmount(pay),
      kind,
    }),
    onDone: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={`Row ${row.rowNumber}`}
      submitLabel="Done"
      onClose={onClose}>
      <PriceFields form={form} payLabel="Pay" />
      <ChoiceField
        control={form.control}
        name="kind"
        label="Kind"
        options={toOptions(PRICE_KIND_LABELS)}
        isSegmented
      />
    </FormSheet>
  );
};

export default RateCardRowSheet;
