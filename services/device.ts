import type { ComponentType } from 'react';

export interface DatePickerProps {
  mode: 'date' | 'time';
  label: string;
  locale: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onPick: (value: Date) => void;
  /** Called where the picker is a dialog that closes itself. */
  onClose: () => void;
}

export interface Device {
  /** The user's languages as BCP 47 tags, the preferred one first. */
  languages(): readonly string[];
  /** Opens this app's page in the system's settings. */
  openSettings(): void;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
  hideSplash(): void;
  /** The system's own picker, shown for as long as it is rendered. */
  DatePicker: ComponentType<DatePickerProps>;
}
