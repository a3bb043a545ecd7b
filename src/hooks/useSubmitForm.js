import {useEffect, useRef, useState} from 'react';
import {useForm} from 'react-hook-form';

/**
 * A react-hook-form form that succeeds at most once. `onSubmit(values,
 * showError)` resolves to a result for `onDone`, or to null to stay open.
 */
const useSubmitForm = ({defaultValues, onSubmit, onDone}) => {
  const form = useForm({defaultValues, mode: 'onTouched'});
  const [exit, setExit] = useState(null);
  const isLockedRef = useRef(false);

  /**
   * Calls `leaveForm` after a render with `isDone`, which lifts the discard
   * guard.
   */
  const finish = leaveForm => setExit({leaveForm});
  useEffect(() => {
    exit?.leaveForm();
  }, [exit]);

  const showError = (message, field) =>
    form.setError(
      field in defaultValues ? field : 'root',
      {message},
      {shouldFocus: true},
    );

  const submit = async () => {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    let result = null;
    await form.handleSubmit(async values => {
      result = await onSubmit(values, showError);
    })();
    if (result === null) {
      isLockedRef.current = false;
    } else {
      finish(() => onDone(result));
    }
  };

  return {...form, submit, finish, isDone: exit !== null};
};

export default useSubmitForm;
