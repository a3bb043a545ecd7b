import {useFormState} from 'react-hook-form';
import Screen from '~components/layout/Screen';
import ScreenHeader from '~components/layout/ScreenHeader';
import FormFooter from './FormFooter';
import useDiscardGuard from './useDiscardGuard';

/** A full-screen form. `form` comes from useSaveForm or useSubmitForm. */
const FormScreen = ({
  form,
  title,
  subtitle,
  headerContent,
  children,
  ...footerProps
}) => {
  const {isDirty} = useFormState({control: form.control});
  useDiscardGuard(isDirty && !form.isDone);
  return (
    <Screen
      header={
        <ScreenHeader title={title} subtitle={subtitle} exitButton="close">
          {headerContent}
        </ScreenHeader>
      }
      footer={<FormFooter form={form} {...footerProps} />}>
      {children}
    </Screen>
  );
};

export default FormScreen;
