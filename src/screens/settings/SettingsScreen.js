import {useSelector} from 'react-redux';
import Text from '~components/base/Text';
import Switch from '~components/controls/Switch';
import Card from '~components/layout/Card';
import ListCard from '~components/layout/ListCard';
import ListRow from '~components/layout/ListRow';
import Screen from '~components/layout/Screen';
import ScreenHeader from '~components/layout/ScreenHeader';
import SectionTitle from '~components/layout/SectionTitle';
import SplitRow from '~components/layout/SplitRow';
import {ROUTES} from '~constants/routes';
import useSave from '~hooks/useSave';
import {selectSettings} from '~redux/selectors/settingsSelectors';
import {updateSettings} from '~redux/slices/settingsSlice';
import {version} from '../../../app.json';
import DataSettings from './components/DataSettings';
import GeneralSettings from './components/GeneralSettings';
import {TEMPLATES} from './templates';

const SURVEY_SWITCH_LABEL = 'Survey text on completion';

const SettingsScreen = ({navigation}) => {
  const settings = useSelector(selectSettings);
  const save = useSave();

  return (
    <Screen
      header={
        <ScreenHeader
          title="Settings"
          subtitle="Everything stays on this phone"
        />
      }>
      <GeneralSettings />
      <SectionTitle title="Customer texts" />
      <ListCard>
        <SplitRow
          control={
            <Switch
              label={SURVEY_SWITCH_LABEL}
              isOn={settings.surveySmsEnabled}
              onChange={surveySmsEnabled =>
                save(updateSettings({surveySmsEnabled}))
              }
            />
          }>
          <ListRow title={SURVEY_SWITCH_LABEL} />
        </SplitRow>
        {Object.entries(TEMPLATES).map(([settingName, {title}]) => (
          <ListRow
            key={settingName}
            title={title}
            subtitle={settings[settingName]}
            subtitleLineCount={1}
            hasChevron
            onPress={() =>
              navigation.navigate(ROUTES.templateForm, {settingName})
            }
          />
        ))}
      </ListCard>
      <SectionTitle title="Your data" />
      <DataSettings />
      <SectionTitle title="Privacy" />
      <Card>
        <Text color="textMuted">
          DropTally has no account and no server, and collects nothing. A backup
          file is your only copy off this phone.
        </Text>
        <Text color="textMuted">
          Other apps get only what you hand them: a text, a call, a file, a
          dispute, or an address for your map app.
        </Text>
      </Card>
      <Text variant="caption" color="textMuted" align="center">
        DropTally {version}
      </Text>
    </Screen>
  );
};

export default SettingsScreen;
