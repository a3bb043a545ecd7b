import Text from '~components/base/Text';
import {useDialog} from '~context/DialogContext';
import ListRow from './ListRow';

/** A row that shows the chosen one of `options`, and opens them in a menu. */
const ChoiceRow = ({title, options, value, onChange}) => {
  const {openMenu} = useDialog();
  const {label} = options.find(option => option.value === value);

  const chooseValue = async () => {
    const chosenValue = await openMenu({title, options, selectedValue: value});
    if (chosenValue !== undefined) {
      onChange(chosenValue);
    }
  };

  return (
    <ListRow
      title={title}
      value={<Text color="textMuted">{label}</Text>}
      hasChevron
      onPress={chooseValue}
    />
  );
};

export default ChoiceRow;
