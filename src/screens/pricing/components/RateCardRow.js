import {StyleSheet, View} from 'react-native';
import Amount from '~components/base/Amount';
import Text from '~components/base/Text';
import CheckMark from '~components/controls/CheckMark';
import Touchable from '~components/controls/Touchable';
import Badge from '~components/feedback/Badge';
import ListRow from '~components/layout/ListRow';
import WrapRow from '~components/layout/WrapRow';
import {useCurrency} from '~context/CurrencyContext';
import {PRICE_KIND_LABELS} from '~domain/catalog';
import {joinDetails} from '~domain/text';
import {SIZES, SPACING} from '~theme/metrics';

const BADGES = {
  new: {label: 'New', tone: 'success'},
  changed: {label: 'Changed', tone: 'warning'},
  unchanged: {label: 'Same'},
};

export const isSavableRow = ({status}) =>
  status === 'new' || status === 'changed';

const RateCardRow = ({row, isSelected, onToggle, onEdit}) => {
  const {formatCents} = useCurrency();
  const {name, status, existingItem} = row;
  const reason = `Row ${row.rowNumber}: ${row.message}`;

  if (status === 'skipped') {
    return (
      <ListRow
        title={name}
        titleColor="textMuted"
        subtitle={reason}
        value={<Badge label="Skipped" />}
        style={styles.withoutCheckbox}
      />
    );
  }
  if (status === 'invalid') {
    return (
      <ListRow
        title={name || 'No name'}
        subtitle={reason}
        subtitleColor="danger"
        value={
          <Text variant="bodyStrong" color="link">
            Fix
          </Text>
        }
        onPress={onEdit}
        style={styles.withoutCheckbox}
      />
    );
  }
  const hasOldPay = status === 'changed' && !existingItem.isPayUnset;
  return (
    <View style={styles.row}>
      {isSavableRow(row) && (
        <Touchable
          role="checkbox"
          aria-label={`Save ${name}`}
          aria-checked={isSelected}
          onPress={onToggle}
          style={styles.checkbox}>
          <CheckMark isChecked={isSelected} />
        </Touchable>
      )}
      <ListRow
        title={name}
        subtitle={joinDetails(
          PRICE_KIND_LABELS[row.kind],
          hasOldPay && `was ${formatCents(existingItem.payCents)}`,
        )}
        value={
          <WrapRow>
            <Badge {...BADGES[status]} />
            <Amount cents={row.payCents} />
          </WrapRow>
        }
        onPress={onEdit}
        style={[styles.details, !isSavableRow(row) && styles.withoutCheckbox]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  checkbox: {
    width: SIZES.control,
    justifyContent: 'center',
    paddingLeft: SPACING.lg,
  },
  details: {flex: 1, paddingLeft: 0},
  withoutCheckbox: {paddingLeft: SIZES.control},
});

export default RateCardRow;
