import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Receipt from 'lucide-react-native/icons/receipt';
import {useStore} from 'react-redux';
import {useDialog} from '~context/DialogContext';
import {useServices} from '~context/ServicesContext';
import {useToast} from '~context/ToastContext';
import {buildCsv} from '~domain/csvExport';
import {createFileName} from '~domain/fileName';
import {toDateRange} from '~domain/period';
import {selectPeriodTotals} from '~redux/selectors/periodSelectors';
import {selectShiftsInRange} from '~redux/selectors/shiftSelectors';
import usePressGuard from './usePressGuard';

const SHEET_OPTIONS = [
  {
    value: 'all',
    label: 'Everything in one file',
    detail: 'For a tax preparer. No customer details.',
    icon: FileSpreadsheet,
  },
  {value: 'jobs', label: 'Jobs', icon: ClipboardList},
  {value: 'expenses', label: 'Expenses', icon: Receipt},
  {value: 'shifts', label: 'Shifts and miles', icon: Clock},
];

/**
 * Returns `exportCsv(unit, timestamp)`, which asks what to export for that
 * period.
 */
const useCsvExport = () => {
  const store = useStore();
  const {files} = useServices();
  const {openMenu} = useDialog();
  const {showToast, showErrorToast} = useToast();

  const writeSheet = (sheetName, unit, timestamp) => {
    const {jobs, expenses, range} = selectPeriodTotals(
      store.getState(),
      unit,
      timestamp,
    );
    const shifts = selectShiftsInRange(store.getState(), range);
    const {startDate, endDate} = toDateRange(range);
    const csv = buildCsv(sheetName, {
      jobs,
      expenses,
      shifts,
      range,
      now: Date.now(),
    });
    return files.exportFile(
      createFileName(`${sheetName}-${startDate}-to-${endDate}-saved`, 'csv'),
      [csv],
    );
  };

  return usePressGuard(async (unit, timestamp) => {
    const sheetName = await openMenu({
      title: `Export this ${unit} as a spreadsheet`,
      options: SHEET_OPTIONS,
    });
    try {
      if (
        sheetName &&
        (await writeSheet(sheetName, unit, timestamp)) === 'saved'
      ) {
        showToast('Spreadsheet saved');
      }
    } catch {
      showErrorToast("Couldn't export — try again");
    }
  });
};

export default useCsvExport;
