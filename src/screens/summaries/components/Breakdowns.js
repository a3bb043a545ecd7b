import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import ProgressBar from '~components/feedback/ProgressBar';
import AmountLine from '~components/layout/AmountLine';
import Card from '~components/layout/Card';
import SectionTitle from '~components/layout/SectionTitle';
import {EXPENSE_CATEGORY_LABELS} from '~domain/expense';
import {sumEarningsByJobType, sumExpensesByCategory} from '~domain/summary';
import {formatInteger} from '~domain/text';
import {SPACING} from '~theme/metrics';

const BreakdownCard = ({title, groups, totalCents, color, getLabel}) =>
  groups.length > 0 && (
    <Card style={styles.card}>
      <SectionTitle title={title} />
      {groups.map(group => (
        <View key={group.key} style={styles.group}>
          <AmountLine label={getLabel(group)} cents={group.cents} />
          <ProgressBar
            fraction={group.cents / Math.max(1, totalCents)}
            color={color}
          />
        </View>
      ))}
    </Card>
  );

const Breakdowns = ({totals}) => (
  <>
    <BreakdownCard
      title="Earnings by job type"
      groups={sumEarningsByJobType(totals.jobs)}
      totalCents={totals.earningsCents}
      color="primary"
      getLabel={({key, count}) => `${key} × ${formatInteger(count)}`}
    />
    <BreakdownCard
      title="Expenses by category"
      groups={sumExpensesByCategory(totals.expenses)}
      totalCents={totals.expensesCents}
      color="controlBorder"
      getLabel={({key}) => EXPENSE_CATEGORY_LABELS[key]}
    />
  </>
);

const styles = StyleSheet.create({
  card: {gap: SPACING.md},
  group: {gap: SPACING.xs},
});

export default memo(Breakdowns);
