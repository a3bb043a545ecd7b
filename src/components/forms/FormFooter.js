import Trash from 'lucide-react-native/icons/trash-2';
import {useFormState} from 'react-hook-form';
import Button from '~components/controls/Button';
import ButtonRow from '~components/controls/ButtonRow';
import Banner from '~components/feedback/Banner';

/** A form's save error and buttons. `secondaryAction` holds Button props. */
const FormFooter = ({
  form,
  submitLabel = 'Save',
  submitVariant,
  secondaryAction,
  onDelete,
}) => {
  const {errors, isSubmitting} = useFormState({control: form.control});
  return (
    <>
      {errors.root && <Banner tone="danger" message={errors.root.message} />}
      <ButtonRow>
        {onDelete && (
          <Button
            label="Delete"
            icon={Trash}
            variant="dangerText"
            onPress={onDelete}
          />
        )}
        {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
        <Button
          label={submitLabel}
          variant={submitVariant}
          isBusy={isSubmitting}
          onPress={form.submit}
        />
      </ButtonRow>
    </>
  );
};

export default FormFooter;
