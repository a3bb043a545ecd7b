import Logo from '~components/base/Logo';
import Button from '~components/controls/Button';
import Badge from '~components/feedback/Badge';
import HeaderPanel from '~components/layout/HeaderPanel';
import HeaderTotals from '~components/layout/HeaderTotals';
import useScreenSpace from '~components/layout/useScreenSpace';
import WrapRow from '~components/layout/WrapRow';
import {formatRange, formatWeekdayDate} from '~domain/dateFormat';
import {formatCount} from '~domain/text';
import usePeriodTotals from '~hooks/usePeriodTotals';
import useShiftToggle from '~screens/shifts/useShiftToggle';

const HomeHeader = ({onOpenSummary}) => {
  const day = usePeriodTotals('day');
  const week = usePeriodTotals('week');
  const {openShift, toggleShift} = useShiftToggle();
  const {isNarrow} = useScreenSpace();

  return (
    <HeaderPanel>
      <WrapRow isSpread>
        <Logo isNameVisible={!isNarrow} />
        <WrapRow>
          {openShift ? (
            <Badge label="Active" tone="success" hasDot />
          ) : (
            <Badge label="Off duty" />
          )}
          <Button
            variant="header"
            isSmall
            label={openShift ? 'End shift' : 'Start shift'}
            onPress={toggleShift}
          />
        </WrapRow>
      </WrapRow>
      <HeaderTotals
        primary={{
          label: `Earned today · ${formatWeekdayDate(day.range.startTimestamp)}`,
          cents: day.earningsCents,
          detail: `${formatCount(day.jobs.length, 'job')} completed`,
          onPress: () => onOpenSummary('day'),
        }}
        secondary={{
          label: 'This week',
          cents: week.earningsCents,
          detail: formatRange(week.range),
          onPress: () => onOpenSummary('week'),
        }}
      />
    </HeaderPanel>
  );
};

export default HomeHeader;
