import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from 'components/Card';
import { Icon } from 'components/Icon';
import { Meter } from 'components/Meter';
import { Sheet } from 'components/Sheet';
import { Row, Stack } from 'components/Stack';
import { StudyText } from 'components/StudyText';
import { Text } from 'components/Text';
import { Touchable } from 'components/Touchable';
import type { Contrast } from 'core/pinyin/contrasts';
import { useLanguage } from 'hooks/useLanguage';
import { useServices } from 'hooks/useServices';
import { useWeakSounds } from 'hooks/useWeakSounds';
import { percent } from 'utils/percent';

const MOST_SHOWN = 4;

export function WeakSounds(): ReactElement {
  const { t } = useTranslation(['today', 'common']);
  const { bank } = useServices();
  const language = useLanguage();
  const sounds = useWeakSounds().slice(0, MOST_SHOWN);
  const [opened, setOpened] = useState<Contrast | null>(null);
  return (
    <Card title={t('weak.title')} gap="s">
      <Text variant="note" color="muted">
        {t(sounds.length > 0 ? 'weak.found' : 'weak.none')}
      </Text>
      {sounds.map(({ contrast, missRate }) => {
        const name = t(`common:contrast.${contrast}`);
        const missed = t('weak.missed', { percent: percent(missRate) });
        return (
          <Touchable
            key={contrast}
            aria-label={`${name}, ${missed}`}
            onPress={() => setOpened(contrast)}
          >
            <Row gap="m">
              <Stack fill gap="xs">
                <Row wrap justify="space-between">
                  <Text variant="label">{name}</Text>
                  <Text variant="note" color="muted">
                    {missed}
                  </Text>
                </Row>
                <Meter
                  label={missed}
                  parts={[{ share: missRate, color: 'pinkInk' }]}
                />
              </Stack>
              <Icon icon={Lightbulb} color="amberInk" />
            </Row>
          </Touchable>
        );
      })}
      {opened && (
        <Sheet
          title={t(`common:contrast.${opened}`)}
          onClose={() => setOpened(null)}
        >
          <StudyText>{bank.contrastTips[opened][language]}</StudyText>
        </Sheet>
      )}
    </Card>
  );
}
