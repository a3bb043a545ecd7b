import Button from '~components/controls/Button';
import ButtonRow from '~components/controls/ButtonRow';
import Banner from '~components/feedback/Banner';
import Metric from '~components/layout/Metric';

const CalculatorFooter = ({
  calculator: {totalCents, errorMessage, isApplying, applySelection},
}) => (
  <>
    {errorMessage && <Banner tone="danger" message={errorMessage} />}
    <ButtonRow>
      <Metric
        label="Job total"
        cents={totalCents}
        variant="title"
        color={totalCents < 0 ? 'danger' : 'text'}
      />
      <Button
        label="Apply"
        variant="accent"
        isBusy={isApplying}
        onPress={applySelection}
      />
    </ButtonRow>
  </>
);

export default CalculatorFooter;
