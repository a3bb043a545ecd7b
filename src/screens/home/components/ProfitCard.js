import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Amount from '~components/base/Amount';
import Text from '~components/base/Text';
import Touchable from '~components/controls/Touchable';
import Hint from '~components/feedback/Hint';
import AmountLine from '~components/layout/AmountLine';
import Card from '~components/layout/Card';
import {useCurrency} from '~context/CurrencyContext';
import usePeriodTotals from '~hooks/usePeriodTotals';
import {getProfitColor} from '~theme/colors';
import {SPACING} from '~theme/metrics';

// At the default text size the table needs this width, plus some per character.
const TABLE_BASE_WIDTH = 150;
const CHARACTER_WIDTH = 9;

const PeriodProfit = ({title, totals, isColumn, onOpenSummary}) => {
  const {unit, expensesCents, profitCents} = totals;
  const {formatCents} = useCurrency();
  const profitColor = getProfitColor(profitCents);
  return (
    <Touchable
      aria-label={`${title}: expenses ${formatCents(expensesCents)}, net profit ${formatCents(profitCents)}`}
      onPress={() => onOpenSummary(unit)}
      style={isColumn && styles.amountColumn}>
      <Hint>{title}</Hint>
      {isColumn ? (
        <>
          <Amount cents={expensesCents} />
          <Amount cents={profitCents} variant="heading" color={profitColor} />
        </>
      ) : (
        <>
          <AmountLine label="Expenses" cents={expensesCents} />
          <AmountLine
            label="Net profit"
            cents={profitCents}
            color={profitColor}
          />
        </>
      )}
    </Touchable>
  );
};

const ProfitCard = ({onOpenSummary}) => {
  const {width, fontScale} = useWindowDimensions();
  const {formatCents} = useCurrency();
  const day = usePeriodTotals('day');
  const week = usePeriodTotals('week');
  const characterCount =
    `${formatCents(day.profitCents)}${formatCents(week.profitCents)}`.length;
  const isTable =
    width / fontScale >= TABLE_BASE_WIDTH + characterCount * CHARACTER_WIDTH;
  return (
    <Card style={isTable && styles.table}>
      {isTable && (
        <View aria-hidden style={styles.labelColumn}>
          <Text color="textMuted" numberOfLines={1}>
            Expenses
          </Text>
          <Text color="textMuted" numberOfLines={1}>
            Net profit
          </Text>
        </View>
      )}
      <PeriodProfit
        title="Today"
        totals={day}
        isColumn={isTable}
        onOpenSummary={onOpenSummary}
      />
      <PeriodProfit
        title="This week"
        totals={week}
        isColumn={isTable}
        onOpenSummary={onOpenSummary}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  table: {flexDirection: 'row'},
  labelColumn: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingBottom: 2,
  },
  amountColumn: {flexGrow: 1, alignItems: 'flex-end', gap: 6},
});

export default ProfitCard;
