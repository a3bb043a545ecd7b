import moment from 'moment';
import {useSelector} from 'react-redux';
import Text from '~components/base/Text';
import toOptions from '~components/controls/toOptions';
import ChoiceRow from '~components/layout/ChoiceRow';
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

const GeneralSettings = () => {
  const settings = useSelector(selectSettings);
  const {openSheet} = useDialog();
  const save = useSave();
  return (
    <ListCard>
      <ChoiceRow
        title="Week starts on"
        options={WEEKDAY_OPTIONS}
        value={settings.weekStart}
        onChange={weekStart => save(updateSettings({weekStart}))}
      />
      <ListRow
        title="Currency symbol"
        value={<Text color="textMuted">{settings.currency}</Text>}
        hasChevron
        onPress={() => openSheet(CurrencySheet)}
      />
      <ChoiceRow
        title="Appearance"
        options={toOptions(APPEARANCE_LABELS)}
        value={settings.appearance}
        onChange={appearance => save(updateSettings({appearance}))}
      />
    </ListCard>
  );
};

export default GeneralSettings;
