import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from 'components/Card';
import { Choices } from 'components/Choices';
import { Divider } from 'components/Divider';
import { SwitchRow } from 'components/SwitchRow';
import { Text } from 'components/Text';
import { useAppDispatch, useAppSelector } from 'hooks/useStore';
import {
  LANGUAGE_CHOICES,
  PLAYBACK_RATES,
  preferencesChanged,
  selectSettings,
} from 'store/settings/slice';

export function Preferences(): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return (
    <Card>
      <Text variant="strong">{t('speed')}</Text>
      <Choices
        label={t('speed')}
        options={PLAYBACK_RATES}
        value={settings.playbackRate}
        labelOf={rate => `${rate}×`}
        onChange={playbackRate =>
          dispatch(preferencesChanged({ playbackRate }))
        }
      />
      <Divider />
      <SwitchRow
        title={t('pinyinDefault')}
        value={settings.pinyinDefault}
        onChange={pinyinDefault =>
          dispatch(preferencesChanged({ pinyinDefault }))
        }
      />
      <Divider />
      <Text variant="strong">{t('language.title')}</Text>
      <Choices
        label={t('language.title')}
        options={LANGUAGE_CHOICES}
        value={settings.language}
        labelOf={language => t(`language.${language}`)}
        onChange={language => dispatch(preferencesChanged({ language }))}
      />
    </Card>
  );
}
