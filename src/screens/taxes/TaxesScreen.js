import Share from 'lucide-react-native/icons/share';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import IconButton from '~components/controls/IconButton';
import Hint from '~components/feedback/Hint';
import AmountLine from '~components/layout/AmountLine';
import Card from '~components/layout/Card';
import Divider from '~components/layout/Divider';
import Metric from '~components/layout/Metric';
import PeriodSwitcher from '~components/layout/PeriodSwitcher';
import Screen from '~components/layout/Screen';
import ScreenHeader from '~components/layout/ScreenHeader';
import SectionTitle from '~components/layout/SectionTitle';
import WrapRow from '~components/layout/WrapRow';
import {findNextTaxPeriod, getYearRange} from '~domain/tax';
import {useToday} from '~hooks/useClock';
import useCsvExport from '~hooks/useCsvExport';
import {selectSettings} from '~redux/selectors/settingsSelectors';
import {
  selectReceivedInYear,
  selectTaxYear,
} from '~redux/selectors/taxSelectors';
import {getProfitColor} from '~theme/colors';
import MileageRates from './components/MileageRates';
import SetAsides from './components/SetAsides';
import TaxExpenses from './components/TaxExpenses';
import VehicleDeduction from './components/VehicleDeduction';

const RELATIVE_YEAR_NAMES = {'-1': 'Last year', 0: 'This year', 1: 'Next year'};

const TaxesScreen = () => {
  const today = useToday();
  const [year, setYear] = useState(findNextTaxPeriod(today).year);
  const taxYear = useSelector(state => selectTaxYear(state, year));
  const receivedCents = useSelector(state => selectReceivedInYear(state, year));
  const {setAsidePercent} = useSelector(selectSettings);
  const exportCsv = useCsvExport();
  const {earningsCents, profitCents} = taxYear;

  return (
    <Screen
      header={
        <ScreenHeader
          title="Taxes"
          subtitle="An estimate, not tax advice"
          trailing={
            <IconButton
              label="Export a spreadsheet"
              icon={Share}
              onPress={() =>
                exportCsv('year', getYearRange(year).startTimestamp)
              }
            />
          }>
          <PeriodSwitcher
            unit="year"
            title={String(year)}
            subtitle={RELATIVE_YEAR_NAMES[year - new Date(today).getFullYear()]}
            onStep={count => setYear(year + count)}
          />
        </ScreenHeader>
      }>
      <Card>
        <Metric
          label="Taxable profit"
          cents={profitCents}
          variant="display"
          color={getProfitColor(profitCents)}
        />
        <Divider />
        <WrapRow>
          <Metric label="Earnings" cents={earningsCents} />
          <Metric label="Deductible" cents={earningsCents - profitCents} />
          <Metric
            label={`Set aside (${setAsidePercent}%)`}
            cents={taxYear.setAsideCents}
          />
          <Metric
            label="Self-employment tax"
            cents={taxYear.selfEmploymentTaxCents}
          />
        </WrapRow>
      </Card>
      <Hint>
        A US federal estimate. It counts jobs on the day you completed them, and
        leaves out income tax.
      </Hint>
      <SetAsides setAsides={taxYear.setAsides} percent={setAsidePercent} />
      {taxYear.mileage.miles > 0 && <VehicleDeduction taxYear={taxYear} />}
      {taxYear.expenses.length > 0 && <TaxExpenses taxYear={taxYear} />}
      <SectionTitle title="To compare with your 1099" />
      <Card>
        <AmountLine label={`Received in ${year}`} cents={receivedCents} />
        <Hint>
          The payments you recorded in Check my pay, by the day they arrived. A
          1099 may also include what the company deducted.
        </Hint>
      </Card>
      <MileageRates year={year} rates={taxYear.rates} />
    </Screen>
  );
};

export default TaxesScreen;
