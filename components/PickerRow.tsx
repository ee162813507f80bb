import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useLanguage } from 'hooks/useLanguage';
import { useServices } from 'hooks/useServices';
import { LOCALES } from 'i18n/languages';
import type { DatePickerProps } from 'services/device';
import { Button } from './Button';
import { MenuRow, type MenuRowProps } from './MenuRow';
import { Sheet } from './Sheet';

interface Props extends Omit<MenuRowProps, 'onPress'> {
  picker: Omit<DatePickerProps, 'label' | 'locale' | 'onClose'>;
}

/** A row that opens the system's date or time picker. Android's is a dialog; any other needs a sheet. */
export function PickerRow({ picker, ...row }: Props): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useServices().device;
  const language = useLanguage();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const control = (
    <DatePicker
      {...picker}
      label={row.title}
      locale={LOCALES[language]}
      onClose={close}
    />
  );
  return (
    <>
      <MenuRow {...row} onPress={() => setOpen(true)} />
      {open && Platform.OS === 'android' && control}
      {open && Platform.OS !== 'android' && (
        <Sheet title={row.title} onClose={close}>
          {control}
          <Button label={t('done')} onPress={close} />
        </Sheet>
      )}
    </>
  );
}
