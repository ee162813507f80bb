import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { characterFor, trapFor } from 'core/bank/traps';
import type { Character, Sound, Word } from 'core/bank/types';
import { toMarked } from 'core/pinyin/marks';
import { useLanguage } from 'hooks/useLanguage';
import { useServices } from 'hooks/useServices';
import { useWeakSounds } from 'hooks/useWeakSounds';
import { layout } from 'styles/layout';
import { Card } from './Card';
import { ReadingButton } from './ReadingButton';
import { Row, Stack } from './Stack';
import { StudyText } from './StudyText';
import { Tag } from './Tag';
import { Text } from './Text';

function SoundGuide({
  sound: { group, tip, examples },
}: {
  sound: Sound;
}): ReactElement {
  const { t } = useTranslation('study');
  const language = useLanguage();
  return (
    <Card title={t('guide.how')} aside={<Tag label={group[language]} />}>
      <StudyText size={16}>{tip[language]}</StudyText>
      <Row wrap gap="s">
        {examples.map(({ text, spoken }) => (
          <ReadingButton key={text} text={text} spoken={spoken} />
        ))}
      </Row>
    </Card>
  );
}

function TrapGuide({ item }: { item: Character | Word }): ReactElement | null {
  const { t } = useTranslation(['study', 'common']);
  const { bank } = useServices();
  const language = useLanguage();
  const weak = useWeakSounds().map(({ contrast }) => contrast);
  const trap = trapFor(item, weak);
  if (!trap) return null;
  const otherReadings = item.category === 'mono' ? item.readings.slice(1) : [];
  return (
    <Card
      title={t(weak.includes(trap.contrast) ? 'guide.weak' : 'guide.trap')}
      aside={<Tag tint="amber" label={t(`common:contrast.${trap.contrast}`)} />}
    >
      <Row wrap gap="s">
        <Stack gap="xs" style={layout.grow}>
          <Text variant="caption" color="greenInk" center>
            {t('guide.say')}
          </Text>
          <ReadingButton tint="green" {...trap.right} />
        </Stack>
        {trap.twin !== undefined && (
          <Stack gap="xs" style={layout.grow}>
            <Text variant="caption" color="pinkInk" center>
              {t('guide.not')}
            </Text>
            <ReadingButton
              tint="pink"
              text={characterFor(bank, trap.twin)}
              spoken={[trap.twin]}
            />
          </Stack>
        )}
      </Row>
      <StudyText size={16}>
        {bank.contrastTips[trap.contrast][language]}
      </StudyText>
      {otherReadings.length > 0 && (
        <StudyText size={16} color="muted">
          {t('guide.alsoRead', {
            readings: otherReadings.map(toMarked).join(' / '),
          })}
        </StudyText>
      )}
    </Card>
  );
}

/** How to say an item: a sound's tip and examples, or the trap in a character or word. */
export function ItemGuide({
  item,
}: {
  item: Sound | Character | Word;
}): ReactElement {
  return item.category === 'mono' || item.category === 'multi' ? (
    <TrapGuide item={item} />
  ) : (
    <SoundGuide sound={item} />
  );
}
