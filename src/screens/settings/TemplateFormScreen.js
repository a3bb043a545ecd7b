import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {useRef} from 'react';
import {useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';
import Text from '~components/base/Text';
import Chip from '~components/controls/Chip';
import FormScreen from '~components/forms/FormScreen';
import TextField from '~components/forms/TextField';
import Card from '~components/layout/Card';
import SectionTitle from '~components/layout/SectionTitle';
import WrapRow from '~components/layout/WrapRow';
import {renderTemplate, validateTemplate} from '~domain/messageTemplate';
import {DEFAULT_SETTINGS} from '~domain/settings';
import useSaveForm from '~hooks/useSaveForm';
import {selectSettings} from '~redux/selectors/settingsSelectors';
import {updateSettings} from '~redux/slices/settingsSlice';
import {TEMPLATES} from './templates';

const TemplateFormScreen = ({navigation, route}) => {
  const {settingName} = route.params;
  const {title, previewValues} = TEMPLATES[settingName];
  const placeholderNames = Object.keys(previewValues);
  const cursorIndexRef = useRef(Infinity);
  const form = useSaveForm({
    defaultValues: {template: useSelector(selectSettings)[settingName]},
    createAction: values =>
      updateSettings({[settingName]: values.template.trim()}),
    onSaved: () => navigation.goBack(),
  });
  const template = useWatch({control: form.control, name: 'template'});

  const setTemplate = text =>
    form.setValue('template', text, {shouldDirty: true, shouldValidate: true});

  const insertPlaceholder = placeholder => {
    const index = cursorIndexRef.current;
    setTemplate(template.slice(0, index) + placeholder + template.slice(index));
    cursorIndexRef.current += placeholder.length;
  };

  return (
    <FormScreen
      form={form}
      title={title}
      subtitle="You see each text before it is sent"
      secondaryAction={{
        label: 'Reset',
        icon: RotateCcw,
        onPress: () => setTemplate(DEFAULT_SETTINGS[settingName]),
      }}>
      <TextField
        control={form.control}
        name="template"
        label="Message"
        validate={text => validateTemplate(text, placeholderNames)}
        onSelectionChange={({nativeEvent}) => {
          cursorIndexRef.current = nativeEvent.selection.end;
        }}
        multiline
        isTall
      />
      <WrapRow>
        {placeholderNames.map(name => (
          <Chip
            key={name}
            label={`{${name}}`}
            accessibilityLabel={`Insert {${name}}`}
            icon={Plus}
            onPress={() => insertPlaceholder(`{${name}}`)}
          />
        ))}
      </WrapRow>
      <SectionTitle title="Preview" />
      <Card>
        <Text>{renderTemplate(template, previewValues)}</Text>
      </Card>
    </FormScreen>
  );
};

export default TemplateFormScreen;
