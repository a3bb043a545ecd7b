import {StyleSheet} from 'react-native';
import Amount from '~components/base/Amount';
import Text from '~components/base/Text';
import CheckMark from '~components/controls/CheckMark';
import Touchable from '~components/controls/Touchable';
import Hint from '~components/feedback/Hint';
import Card from '~components/layout/Card';
import SectionTitle from '~components/layout/SectionTitle';
import WrapRow from '~components/layout/WrapRow';
import {useDialog} from '~context/DialogContext';
import {useTheme} from '~context/ThemeContext';
import {formatMiles} from '~domain/miles';
import useSave from '~hooks/useSave';
import {setVehicleMethod} from '~redux/slices/settingsSlice';
import {SPACING} from '~theme/metrics';
import MileageRateSheet from './MileageRateSheet';

const MethodCard = ({title, detail, isSelected, onPress, children}) => {
  const {colors} = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.method}>
      <Card style={[styles.card, isSelected && {borderColor: colors.primary}]}>
        <WrapRow isSpread>
          <Text variant="bodyStrong">{title}</Text>
          <CheckMark isChecked={isSelected} isRound />
        </WrapRow>
        {children}
        <Hint>{detail}</Hint>
      </Card>
    </Touchable>
  );
};

const VehicleDeduction = ({
  taxYear: {year, mileage, usesMileage, actualVehicleCents},
}) => {
  const save = useSave();
  const {openSheet} = useDialog();
  const needsRate = mileage.unratedMiles > 0;

  const chooseMileage = () =>
    needsRate
      ? openSheet(MileageRateSheet, {year})
      : save(setVehicleMethod({year, usesMileage: true}));

  return (
    <>
      <SectionTitle title="Vehicle deduction" detail="One or the other" />
      <WrapRow
        role="radiogroup"
        aria-label="Vehicle deduction"
        style={styles.row}>
        <MethodCard
          title="Actual"
          detail="Fuel and Vehicle"
          isSelected={!usesMileage}
          onPress={() => save(setVehicleMethod({year, usesMileage: false}))}>
          <Amount cents={actualVehicleCents} variant="heading" />
        </MethodCard>
        <MethodCard
          title="Mileage"
          detail={formatMiles(mileage.miles)}
          isSelected={usesMileage}
          onPress={chooseMileage}>
          {needsRate ? (
            <Text variant="heading" color="link">
              Add the rate
            </Text>
          ) : (
            <Amount cents={mileage.cents} variant="heading" />
          )}
        </MethodCard>
      </WrapRow>
    </>
  );
};

const styles = StyleSheet.create({
  row: {alignItems: 'stretch'},
  method: {flexGrow: 1, minWidth: '48%'},
  card: {flexGrow: 1, gap: 2, padding: SPACING.md, borderWidth: 2},
});

export default VehicleDeduction;
