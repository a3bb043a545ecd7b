import {useEffect, useEffectEvent} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {validateSsid, validateWifiPassword} from '~domain/wifi';
import useSave from '~hooks/useSave';
import {updateJob} from '~redux/slices/jobsSlice';
import useJobDraftGuard from './useJobDraftGuard';

const AUTOSAVE_DELAY_MS = 600;

const isCleared = ({ssid, password}) => ssid === '' && password === '';

/** Wraps `validate` to accept a form with both fields empty. */
export const allowCleared = validate => (text, values) =>
  isCleared(values) ? undefined : validate(text);

/** The Wi-Fi form of `job`. Valid details are saved after a pause in typing. */
const useWifiForm = job => {
  const save = useSave();
  const savedValues = {
    ssid: job.wifiSsid ?? '',
    password: job.wifiPassword ?? '',
  };
  const {control, formState, setError, clearErrors, trigger} = useForm({
    defaultValues: savedValues,
    mode: 'onTouched',
  });
  const values = useWatch({control});
  const {ssid, password} = values;
  const isComplete = !validateSsid(ssid) && !validateWifiPassword(password);
  const hasUnsavedInput =
    ssid !== savedValues.ssid || password !== savedValues.password;

  /** Resolves to whether the typed details are now stored. */
  const saveDetails = async () => {
    clearErrors('root');
    if (!hasUnsavedInput) {
      return true;
    }
    if (!isComplete && !isCleared(values)) {
      return false;
    }
    const changes = {wifiSsid: ssid || null, wifiPassword: password || null};
    return save(updateJob({jobId: job.id, changes}), message =>
      setError('root', {message}),
    );
  };

  /** Resolves to whether complete details are stored, and shows why not. */
  const requireDetails = async () => {
    if (isCleared(values)) {
      setError('ssid', {message: validateSsid(ssid)}, {shouldFocus: true});
      return false;
    }
    return (
      (await trigger(['ssid', 'password'], {shouldFocus: true})) &&
      saveDetails()
    );
  };

  const autosaveDetails = useEffectEvent(saveDetails);
  useEffect(() => {
    const timer = setTimeout(() => autosaveDetails(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [ssid, password]);

  useJobDraftGuard(job.id, hasUnsavedInput, saveDetails);

  return {
    control,
    values,
    isComplete,
    saveError: formState.errors.root,
    saveDetails,
    requireDetails,
  };
};

export default useWifiForm;
