import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageSquare from 'lucide-react-native/icons/message-square';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import Button from '~components/controls/Button';
import ButtonRow from '~components/controls/ButtonRow';
import InlineIconButton from '~components/controls/InlineIconButton';
import Banner from '~components/feedback/Banner';
import Hint from '~components/feedback/Hint';
import TextField, {VERBATIM_INPUT_PROPS} from '~components/forms/TextField';
import ScrollContent from '~components/layout/ScrollContent';
import {useServices} from '~context/ServicesContext';
import {useToast} from '~context/ToastContext';
import {renderTemplate} from '~domain/messageTemplate';
import {validateSsid, validateWifiPassword} from '~domain/wifi';
import useCustomerSms from '~hooks/useCustomerSms';
import usePressGuard from '~hooks/usePressGuard';
import {selectSettings} from '~redux/selectors/settingsSelectors';
import WifiCodeCard from './components/WifiCodeCard';
import useWifiForm, {allowCleared} from './useWifiForm';

const WifiTab = ({job}) => {
  const {control, values, isComplete, saveError, saveDetails, requireDetails} =
    useWifiForm(job);
  const [isPasswordVisible, setIsPasswordVisible] = useState(
    job.wifiPassword === null,
  );
  const {wifiTemplate} = useSelector(selectSettings);
  const {clipboard} = useServices();
  const {showToast} = useToast();
  const textCustomer = useCustomerSms();
  const message = renderTemplate(wifiTemplate, values);

  const copyDetails = async () => {
    if (await requireDetails()) {
      clipboard.copyText(message);
      showToast('Wi-Fi details copied');
    }
  };

  const sendDetails = usePressGuard(async () => {
    if (
      (await requireDetails()) &&
      (await textCustomer(job, message)) === 'sent'
    ) {
      showToast('Wi-Fi details sent');
    }
  });

  return (
    <ScrollContent>
      <TextField
        control={control}
        name="ssid"
        label="Network name"
        validate={allowCleared(validateSsid)}
        onBlur={saveDetails}
        {...VERBATIM_INPUT_PROPS}
        hasNextField
      />
      <TextField
        control={control}
        name="password"
        label="Password"
        validate={allowCleared(validateWifiPassword)}
        dependents="ssid"
        onBlur={saveDetails}
        {...VERBATIM_INPUT_PROPS}
        secureTextEntry={!isPasswordVisible}
        trailing={
          <InlineIconButton
            label={isPasswordVisible ? 'Hide password' : 'Show password'}
            icon={isPasswordVisible ? EyeOff : Eye}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      {saveError && (
        <Banner
          tone="danger"
          message={saveError.message}
          action={{label: 'Retry', onPress: saveDetails}}
        />
      )}
      <ButtonRow>
        <Button
          label="Copy"
          icon={Copy}
          variant="secondary"
          onPress={copyDetails}
        />
        <Button
          label="Send to customer"
          icon={MessageSquare}
          onPress={sendDetails}
        />
      </ButtonRow>
      {isComplete ? (
        <WifiCodeCard {...values} />
      ) : (
        <Hint>
          The details save as you type. A code that the customer can scan
          appears here.
        </Hint>
      )}
    </ScrollContent>
  );
};

export default WifiTab;
