import moment from 'moment';

const INPUTS_BY_MODE = {
  date: {type: 'date', label: 'Pick a date', format: 'YYYY-MM-DD'},
  datetime: {
    type: 'datetime-local',
    label: 'Pick a date and time',
    format: 'YYYY-MM-DDTHH:mm',
  },
};

/** Takes the props of the phone's picker, and draws the browser's own input. */
const BrowserDateTimePicker = ({mode, value, themeVariant, onValueChange}) => {
  const {type, label, format} = INPUTS_BY_MODE[mode];

  const reportValue = event => {
    const time = moment(event.target.value, format, true);
    if (time.isValid()) {
      onValueChange(event, time.toDate());
    }
  };

  return (
    <input
      className="date-time-picker"
      style={{colorScheme: themeVariant}}
      type={type}
      aria-label={label}
      defaultValue={moment(value).format(format)}
      onChange={reportValue}
    />
  );
};

export default BrowserDateTimePicker;
