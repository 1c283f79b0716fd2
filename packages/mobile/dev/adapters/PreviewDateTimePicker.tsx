// A date and time picker stand-in built from the browser's own inputs.
import { useState, type CSSProperties, type ReactElement } from 'react';

import type { DateTimePickerProps } from '../../src/adapters';

/** Returns `['YYYY-MM-DD', 'HH:mm']` as a clock in `timeZone` shows `instant`. */
function formatLocalFields(instant: Date, timeZone: string): [string, string] {
  // The Swedish locale formats in ISO 8601 order.
  const text = instant.toLocaleString('sv-SE', { timeZone });
  return [text.slice(0, 10), text.slice(11, 16)];
}

function parseLocalFields(date: string, time: string, timeZone: string): Date {
  const localMs = Date.parse(`${date}T${time}Z`);
  const getOffsetMs = (instantMs: number): number =>
    Date.parse(
      `${formatLocalFields(new Date(instantMs), timeZone).join('T')}Z`
    ) - instantMs;
  // The second pass corrects the offset near a daylight saving transition.
  return new Date(localMs - getOffsetMs(localMs - getOffsetMs(localMs)));
}

export function PreviewDateTimePicker({
  mode,
  value,
  onChange,
  timeZone,
  locale,
  minimumDate,
  colorScheme,
  colors,
  labels,
}: DateTimePickerProps): ReactElement {
  const [date, time] = formatLocalFields(value, timeZone);
  // A text field, because <input type="time"> follows the browser's 12-hour setting.
  const [timeDraft, setTimeDraft] = useState<string | null>(null);

  function changeFields(nextDate: string, nextTime: string): void {
    if (
      /^2\d{3}-/.test(nextDate) &&
      /^([01]\d|2[0-3]):[0-5]\d$/.test(nextTime)
    ) {
      onChange(parseLocalFields(nextDate, nextTime, timeZone));
    }
  }

  const style = {
    colorScheme,
    '--accent': colors.accent,
    '--text': colors.text,
    '--field-background': colors.fieldBackground,
  } as CSSProperties;

  return (
    <div className="date-time-picker" style={style}>
      {mode !== 'time' && (
        <label>
          {value.toLocaleDateString(locale, {
            timeZone,
            weekday: 'short',
            day: 'numeric',
            month: 'short',
          })}
          <input
            type="date"
            aria-label={labels.date}
            value={date}
            min={minimumDate && formatLocalFields(minimumDate, timeZone)[0]}
            onClick={({ currentTarget }) => currentTarget.showPicker()}
            onChange={({ target }) => changeFields(target.value, time)}
          />
        </label>
      )}
      <input
        aria-label={labels.time}
        size={5}
        maxLength={5}
        value={timeDraft ?? time}
        onBlur={() => setTimeDraft(null)}
        onChange={({ target }) => {
          setTimeDraft(target.value);
          changeFields(date, target.value);
        }}
      />
    </div>
  );
}
