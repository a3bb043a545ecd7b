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

// The window width, at the default text size, that the three columns need.
const MIN_TABLE_WIDTH = 310;

const PeriodProfit = ({title, unit, isColumn, onOpenSummary}) => {
  const {expensesCents, profitCents} = usePeriodTotals(unit);
  const {formatCents} = useCurrency();
  const profitColor = getProfitColor(profitCents);
  return (
    <Touchable
      aria-label={`${title}: expenses ${formatCents(
        expensesCents,
      )}, net profit ${formatCents(profitCents)}`}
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
  const isTable = width / fontScale >= MIN_TABLE_WIDTH;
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
        unit="day"
        isColumn={isTable}
        onOpenSummary={onOpenSummary}
      />
      <PeriodProfit
        title="This week"
        unit="week"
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
