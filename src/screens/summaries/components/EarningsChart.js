import moment from 'moment';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSelector} from 'react-redux';
import Text from '~components/base/Text';
import Card from '~components/layout/Card';
import {isInRange} from '~domain/period';
import {useToday} from '~hooks/useClock';
import {selectWeekStart} from '~redux/selectors/settingsSelectors';
import {selectEarningsBars} from '~redux/selectors/summarySelectors';
import {SIZES, SPACING} from '~theme/metrics';
import ChartBar from './ChartBar';

// A month wraps like a calendar and a year in two rows, so each bar is
// tappable.
const LAYOUTS = {
  week: {columnCount: 7, barHeight: 84, labelPattern: 'ddd'},
  month: {columnCount: 7, barHeight: 28, labelPattern: 'dd D'},
  year: {columnCount: 6, barHeight: 56, labelPattern: 'MMM'},
};

const MIN_CARD_WIDTH = 7 * SIZES.touchTarget + 4;

const EarningsChart = ({unit, range, onOpenPeriod}) => {
  const bars = useSelector(state =>
    selectEarningsBars(state, unit, range.startTimestamp),
  );
  const weekStart = useSelector(selectWeekStart);
  const today = useToday();
  const {width} = useWindowDimensions();
  const {columnCount, barHeight, labelPattern} = LAYOUTS[unit];
  const maxCents = Math.max(1, ...bars.map(bar => bar.cents));
  const columnPercent = Math.floor(10000 / columnCount) / 100;
  const firstColumn =
    unit === 'month'
      ? (moment(range.startTimestamp).day() - weekStart + 7) % 7
      : 0;
  // On a narrow phone the card takes some of the page padding.
  const marginHorizontal = Math.min(
    0,
    (width - MIN_CARD_WIDTH) / 2 - SPACING.lg,
  );

  return (
    <Card style={[styles.card, {marginHorizontal}]}>
      <Text role="heading" variant="heading" style={styles.title}>
        Earnings by {bars[0].unit}
      </Text>
      <View style={styles.bars}>
        <View style={{width: `${firstColumn * columnPercent}%`}} />
        {bars.map((bar, index) => (
          <ChartBar
            key={index}
            bar={bar}
            label={moment(bar.range.startTimestamp).format(labelPattern)}
            height={(bar.cents / maxCents) * barHeight}
            width={`${columnPercent}%`}
            isCurrent={isInRange(today, bar.range)}
            onPress={() =>
              onOpenPeriod({
                unit: bar.unit,
                timestamp: bar.range.startTimestamp,
              })
            }
          />
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingHorizontal: 0, paddingBottom: SPACING.md},
  title: {paddingHorizontal: SPACING.lg},
  bars: {flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.lg},
});

export default EarningsChart;
