import moment from 'moment';

const INPUT_BY_MODE = {
  date: { type: 'date', format: 'YYYY-MM-DD' },
  time: { type: 'time', format: 'HH:mm' },
  datetime: { type: 'datetime-local', format: 'YYYY-MM-DDTHH:mm' },
};

function InlinePicker({ mode, value, onChange, themeVariant }) {
  const { type, format } = INPUT_BY_MODE[mode];

  function handleChange(event) {
    const picked = moment(event.target.value, format, true);
    if (picked.isValid()) onChange(picked.toDate());
  }

  return (
    <input
      data-testid="date-time-input"
      type={type}
      defaultValue={moment(value).format(format)}
      onChange={handleChange}
      style={{ font: '20px sans-serif', padding: 16, border: 'none', colorScheme: themeVariant }}
    />
  );
}

export const dateTimePicker = { InlinePicker };
