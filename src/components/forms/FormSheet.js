import {useFormState} from 'react-hook-form';
import Sheet from '~components/overlays/Sheet';
import FormFooter from './FormFooter';
import useDiscardPrompt from './useDiscardPrompt';

/** A short form in a sheet. */
const FormSheet = ({form, title, onClose, children, ...footerProps}) => {
  const {isDirty} = useFormState({control: form.control});
  const confirmDiscard = useDiscardPrompt();

  const dismissForm = async () => {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  };

  return (
    <Sheet
      title={title}
      onDismiss={dismissForm}
      footer={<FormFooter form={form} {...footerProps} />}>
      {children}
    </Sheet>
  );
};

export default FormSheet;
