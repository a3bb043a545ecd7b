import {useController} from 'react-hook-form';
import {Platform} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';
import TextBox from '~components/controls/TextBox';
import FieldFrame from './FieldFrame';

/** Input props that stop the keyboard from rewriting serials and passwords. */
export const VERBATIM_INPUT_PROPS = {
  // The default iOS keyboard turns quotes and dashes into typographic ones.
  keyboardType: Platform.OS === 'ios' ? 'ascii-capable' : 'default',
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
  smartInsertDelete: false,
  spellCheck: false,
};

const NEXT_FIELD_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

/**
 * A text field of a react-hook-form form. `validate(text, formValues)` returns
 * an error message or undefined, and a change also revalidates `dependents`.
 */
const TextField = ({
  control,
  name,
  label,
  isLabelHidden = false,
  hint,
  validate,
  dependents,
  hasNextField = false,
  onBlur,
  ...inputProps
}) => {
  const {field, fieldState} = useController({
    control,
    name,
    rules: {validate, deps: dependents},
  });
  return (
    <FieldFrame
      label={isLabelHidden ? undefined : label}
      hint={hint}
      error={fieldState.error}>
      <TextBox
        ref={field.ref}
        label={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={() => {
          field.onBlur();
          onBlur?.();
        }}
        isInvalid={fieldState.invalid}
        returnKeyType={inputProps.multiline ? undefined : 'done'}
        {...(hasNextField && NEXT_FIELD_PROPS)}
        {...inputProps}
      />
    </FieldFrame>
  );
};

export default TextField;
