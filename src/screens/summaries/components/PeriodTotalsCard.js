import Share from 'lucide-react-native/icons/share';
import IconButton from '~components/controls/IconButton';
import Card from '~components/layout/Card';
import Divider from '~components/layout/Divider';
import Metric from '~components/layout/Metric';
import WrapRow from '~components/layout/WrapRow';
import {formatDuration} from '~domain/dateFormat';
import {calculateHourlyProfit} from '~domain/summary';
import {formatCount} from '~domain/text';
import useShiftTime from '~hooks/useShiftTime';
import {getProfitColor} from '~theme/colors';

const PeriodTotalsCard = ({totals, onExport}) => {
  const {range, jobs, earningsCents, expensesCents, profitCents} = totals;
  const shiftTimeMs = useShiftTime(range);
  return (
    <Card>
      <WrapRow isSpread>
        <Metric
          label={`Profit from ${formatCount(jobs.length, 'job')}`}
          cents={profitCents}
          variant="display"
          color={getProfitColor(profitCents)}
        />
        <IconButton
          label="Export a spreadsheet"
          icon={Share}
          variant="secondary"
          onPress={onExport}
        />
      </WrapRow>
      <Divider />
      <WrapRow>
        <Metric label="Earnings" cents={earningsCents} />
        <Metric label="Expenses" cents={expensesCents} />
        <Metric
          label="Hours"
          text={shiftTimeMs > 0 ? formatDuration(shiftTimeMs) : undefined}
        />
        <Metric
          label="Profit per hour"
          cents={calculateHourlyProfit(profitCents, shiftTimeMs)}
        />
      </WrapRow>
    </Card>
  );
};

export default PeriodTotalsCard;
