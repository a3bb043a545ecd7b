import moment from 'moment';
import {useSelector} from 'react-redux';
import Text from '~components/base/Text';
import toOptions from '~components/controls/toOptions';
import ListCard from '~components/layout/ListCard';
import ListRow from '~components/layout/ListRow';
import {useDialog} from '~context/DialogContext';
import {APPEARANCE_LABELS} from '~domain/settings';
import useSave from '~hooks/useSave';
import {selectSettings} from '~redux/selectors/settingsSelectors';
import {updateSettings} from '~redux/slices/settingsSlice';
import CurrencySheet from './CurrencySheet';

const WEEKDAY_OPTIONS = moment
  .weekdays()
  .map((label, value) => ({value, label}));

const SettingRow = ({title, text, onPress}) => (
  <ListRow
    title={title}
    value={<Text color="textMuted">{text}</Text>}
    hasChevron
    onPress={onPress}
  />
);

const ChoiceSettingRow = ({title, name, options}) => {
  const selectedValue = useSelector(selectSettings)[name];
  const {openMenu} = useDialog();
  const save = useSave();

  const chooseValue = async () => {
    const value = await openMenu({title, options, selectedValue});
    if (value !== undefined) {
      await save(updateSettings({[name]: value}));
    }
  };

  return (
    <SettingRow
      title={title}
      text={options.find(({value}) => value === selectedValue).label}
      onPress={chooseValue}
    />
  );
};

const GeneralSettings = () => {
  const {currency} = useSelector(selectSettings);
  const {openSheet} = useDialog();
  return (
    <ListCard>
      <ChoiceSettingRow
        title="Week starts on"
        name="weekStart"
        options={WEEKDAY_OPTIONS}
      />
      <SettingRow
        title="Currency symbol"
        text={currency}
        onPress={() => openSheet(CurrencySheet)}
      />
      <ChoiceSettingRow
        title="Appearance"
        name="appearance"
        options={toOptions(APPEARANCE_LABELS)}
      />
    </ListCard>
  );
};

export default GeneralSettings;
