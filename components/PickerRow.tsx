import { useState, type ReactElement } from 'react';
import { useLanguage } from 'hooks/useLanguage';
import { useServices } from 'hooks/useServices';
import { LOCALES } from 'i18n/languages';
import type { DatePickerProps } from 'services/device';
import { MenuRow, type MenuRowProps } from './MenuRow';

interface Props extends Omit<MenuRowProps, 'onPress'> {
  picker: Omit<DatePickerProps, 'label' | 'locale' | 'onClose'>;
}

/** A row that opens the system's date or time picker. */
export function PickerRow({ picker, ...row }: Props): ReactElement {
  const { DatePicker } = useServices().device;
  const language = useLanguage();
  const [open, setOpen] = useState(false);
  return (
    <>
      <MenuRow {...row} onPress={() => setOpen(!open)} />
      {open && (
        <DatePicker
          {...picker}
          label={row.title}
          locale={LOCALES[language]}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
