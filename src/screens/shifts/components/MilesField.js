import TextField from '~components/forms/TextField';
import {allowBlank} from '~domain/fieldRules';
import {validateMiles} from '~domain/miles';

const MilesField = ({control}) => (
  <TextField
    control={control}
    name="miles"
    label="Business miles"
    placeholder="Optional, for your taxes"
    validate={allowBlank(validateMiles)}
    keyboardType="decimal-pad"
  />
);

export default MilesField;
