function DatePicker({mode, value, minimumDate, maximumDate, onChange, onClose}) {
  function commitValue({target}) {
    if (target.value) {
      onChange(target.value);
    }
    onClose();
  }
  return (
    <input
      type={mode}
      aria-label={`Pick a ${mode}`}
      autoFocus
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      onChange={({target}) => target.value && onChange(target.value)}
      onKeyDown={event => event.key === 'Enter' && commitValue(event)}
      style={INPUT_STYLE}
    />
  );
}

const INPUT_STYLE = {minHeight: 44, padding: '0 12px', font: '15px system-ui'};

/** The browser's own date and time input. Enter confirms it. */
export const datePicker = {DatePicker};
