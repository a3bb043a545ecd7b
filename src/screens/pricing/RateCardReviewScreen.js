import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import Hint from '~components/feedback/Hint';
import FormFooter from '~components/forms/FormFooter';
import useDiscardGuard from '~components/forms/useDiscardGuard';
import ListScreen from '~components/layout/ListScreen';
import ScreenHeader from '~components/layout/ScreenHeader';
import {ROUTES} from '~constants/routes';
import {useDialog} from '~context/DialogContext';
import {useToast} from '~context/ToastContext';
import {createPriceItem} from '~domain/catalog';
import {reviewRateCard} from '~domain/rateCardReview';
import {formatCount} from '~domain/text';
import useSaveForm from '~hooks/useSaveForm';
import {selectPriceItems} from '~redux/selectors/catalogSelectors';
import {savePriceItems} from '~redux/slices/priceItemsSlice';
import RateCardRow, {isSavableRow} from './components/RateCardRow';
import RateCardRowSheet from './components/RateCardRowSheet';

const STATUS_WORDS = {
  new: 'new',
  changed: 'changed',
  unchanged: 'the same',
  invalid: 'to fix',
  skipped: 'skipped',
};

const summarizeRows = rows =>
  Object.entries(STATUS_WORDS)
    .map(([status, word]) => [
      rows.filter(row => row.status === status).length,
      word,
    ])
    .filter(([count]) => count > 0)
    .map(([count, word]) => `${count} ${word}`)
    .join(', ');

const createImportAction = rows =>
  savePriceItems({
    newItems: rows
      .filter(row => !row.existingItem)
      .map(({kind, name, payCents}) => createPriceItem({kind, name, payCents})),
    updates: rows
      .filter(row => row.existingItem)
      .map(({existingItem, payCents}) => ({
        id: existingItem.id,
        changes: {payCents, isPayUnset: false},
      })),
  });

const RateCardReviewScreen = ({navigation, route}) => {
  const {rateCard} = route.params;
  // The review compares with the prices from before its own save.
  const [priceItems] = useState(useSelector(selectPriceItems));
  const [corrections, setCorrections] = useState({});
  const [exclusions, setExclusions] = useState({});
  const {openSheet} = useDialog();
  const {showToast} = useToast();

  const rows = useMemo(
    () =>
      reviewRateCard(rateCard, corrections, priceItems).map(row => ({
        ...row,
        id: String(row.rowNumber),
      })),
    [rateCard, corrections, priceItems],
  );
  const isSelected = row => isSavableRow(row) && !exclusions[row.rowNumber];
  const selectedRows = rows.filter(isSelected);
  const selectionText = formatCount(selectedRows.length, 'price');

  const form = useSaveForm({
    defaultValues: {},
    createAction: () => createImportAction(selectedRows),
    onSaved: () => {
      navigation.popTo(ROUTES.pricing);
      showToast(`${selectionText} saved`);
    },
  });
  useDiscardGuard(Object.keys(corrections).length > 0 && !form.isDone);

  const correctRow = async row => {
    const item = await openSheet(RateCardRowSheet, {row});
    if (item) {
      setCorrections({...corrections, [row.rowNumber]: item});
    }
  };

  return (
    <ListScreen
      header={
        <ScreenHeader title="Review rate card" subtitle={summarizeRows(rows)} />
      }
      sections={[{key: 'rows', data: rows}]}
      renderRow={row => (
        <RateCardRow
          row={row}
          isSelected={isSelected(row)}
          onToggle={() =>
            setExclusions({...exclusions, [row.rowNumber]: isSelected(row)})
          }
          onEdit={() => correctRow(row)}
        />
      )}
      footer={
        selectedRows.length > 0 && (
          <FormFooter form={form} submitLabel={`Save ${selectionText}`} />
        )
      }>
      <Hint>Tap a row to change its name, pay or kind.</Hint>
    </ListScreen>
  );
};

export default RateCardReviewScreen;
