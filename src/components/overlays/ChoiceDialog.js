import Button from '~components/controls/Button';
import ButtonRow from '~components/controls/ButtonRow';
import Dialog from './Dialog';

/** Closes with the `value` of one of `choices`: [{label, value, variant}]. */
const ChoiceDialog = ({choices, onClose, ...dialogProps}) => (
  <Dialog {...dialogProps} onDismiss={() => onClose()}>
    <ButtonRow>
      {choices.map(({label, value, variant}) => (
        <Button
          key={label}
          label={label}
          variant={variant}
          onPress={() => onClose(value)}
        />
      ))}
    </ButtonRow>
  </Dialog>
);

export default ChoiceDialog;
