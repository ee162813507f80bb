import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import type { DatePickerProps, Device } from 'services/device';

const DAY = 'YYYY-MM-DD';

function DatePicker({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  onPick,
}: DatePickerProps): ReactElement {
  const written = (date: Date | undefined): string | undefined =>
    date && dayjs(date).format(mode === 'date' ? DAY : 'HH:mm');
  const read = (text: string): Date =>
    dayjs(
      mode === 'date' ? text : `${dayjs(value).format(DAY)} ${text}`,
    ).toDate();
  return (
    <input
      className="picker"
      type={mode}
      aria-label={label}
      required
      defaultValue={written(value)}
      min={written(minimumDate)}
      max={written(maximumDate)}
      onChange={({ target }) =>
        target.validity.valid && onPick(read(target.value))
      }
      onBlur={({ target }) => target.reportValidity()}
    />
  );
}

export const browserDevice: Device = {
  languages: () => navigator.languages,
  openSettings: () =>
    alert(
      'In a browser, permissions are behind the icon at the left of the address bar.',
    ),
  keepAwake() {
    const lock = navigator.wakeLock.request().catch(() => undefined);
    return () => void lock.then(held => held?.release());
  },
  hideSplash: () => undefined,
  DatePicker,
};
