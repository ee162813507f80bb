import {
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { useForeground } from 'hooks/useForeground';
import { useServices } from 'hooks/useServices';
import { useAppSelector } from 'hooks/useStore';
import { createI18n } from 'i18n/config';
import { preferredLanguage } from 'i18n/languages';
import { selectSettings } from 'store/settings/slice';

/** Speaks the language chosen in Settings, or else the phone's. */
export function Translations({ children }: PropsWithChildren): ReactElement {
  const { device } = useServices();
  const chosen = useAppSelector(state => selectSettings(state).language);
  const [ofPhone, setOfPhone] = useState(() =>
    preferredLanguage(device.languages()),
  );
  useForeground(() => setOfPhone(preferredLanguage(device.languages())));
  const language = chosen === 'system' ? ofPhone : chosen;
  const i18n = useMemo(() => createI18n(language), [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
