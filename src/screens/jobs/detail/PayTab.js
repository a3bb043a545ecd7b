import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import Amount from '~components/base/Amount';
import Text from '~components/base/Text';
import AmountLine from '~components/layout/AmountLine';
import ListCard from '~components/layout/ListCard';
import ListRow from '~components/layout/ListRow';
import ScrollContent from '~components/layout/ScrollContent';
import SectionTitle from '~components/layout/SectionTitle';
import {ROUTES} from '~constants/routes';
import {useCurrency} from '~context/CurrencyContext';
import {useDialog} from '~context/DialogContext';
import {calculateLineTotal, mergeEqualLines} from '~domain/jobPay';
import {formatInteger} from '~domain/text';
import {SPACING} from '~theme/metrics';
import AdjustmentSheet from './components/AdjustmentSheet';

const PayTab = ({job}) => {
  const navigation = useNavigation();
  const {openSheet} = useDialog();
  const {formatCents} = useCurrency();

  const describeLine = line =>
    line.source === 'jobType'
      ? 'Base pay'
      : `${formatInteger(line.qty)} × ${formatCents(line.unitPayCents)}`;

  return (
    <ScrollContent>
      <SectionTitle
        title="Pay"
        action={{
          label: 'Add work',
          onPress: () =>
            navigation.navigate(ROUTES.calculator, {jobId: job.id}),
        }}
      />
      <ListCard>
        {mergeEqualLines(job.lines).map(line => (
          <ListRow
            key={line.id}
            title={line.name}
            subtitle={describeLine(line)}
            value={<Amount cents={calculateLineTotal(line)} />}
          />
        ))}
        <ListRow
          title="Adjustment"
          value={
            job.adjustmentCents === 0 ? (
              <Text variant="bodyStrong" color="link">
                Add
              </Text>
            ) : (
              <Amount cents={job.adjustmentCents} color="link" />
            )
          }
          onPress={() => openSheet(AdjustmentSheet, {job})}
        />
        <AmountLine
          label="Total"
          cents={job.totalCents}
          isTotal
          style={styles.total}
        />
      </ListCard>
    </ScrollContent>
  );
};

const styles = StyleSheet.create({
  total: {padding: SPACING.lg},
});

export default PayTab;
