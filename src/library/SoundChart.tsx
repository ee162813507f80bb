import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from 'components/Card';
import { LevelLegend } from 'components/LevelLegend';
import { Screen } from 'components/Screen';
import { Row } from 'components/Stack';
import { StudyText } from 'components/StudyText';
import { Text } from 'components/Text';
import { Touchable } from 'components/Touchable';
import { LEVEL_TINTS } from 'constants/looks';
import { RADIUS, SPACE } from 'constants/theme/metrics';
import { groundOf, inkOf } from 'constants/theme/palette';
import type { Sound } from 'core/bank/types';
import { toMarkedText } from 'core/pinyin/marks';
import { levelOf } from 'core/schedule/reviewState';
import { useColors } from 'hooks/useColors';
import { useItemAccess } from 'hooks/useItemAccess';
import { useLanguage } from 'hooks/useLanguage';

function Cell({ sound }: { sound: Sound }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { state, open } = useItemAccess(sound);
  const pinyin = sound.category === 'tone' ? toMarkedText(sound.spoken) : null;
  const level = state && levelOf(state);
  const tint = level && LEVEL_TINTS[level];
  return (
    <Touchable
      aria-label={[sound.text, pinyin, t(`level.${level ?? 'new'}`)]
        .filter(Boolean)
        .join(', ')}
      onPress={open}
      style={[
        styles.cell,
        pinyin !== null && styles.wide,
        { backgroundColor: colors[tint ? groundOf(tint) : 'track'] },
      ]}
    >
      <StudyText size={24} color={tint ? inkOf(tint) : 'text'} center>
        {sound.text}
      </StudyText>
      {pinyin !== null && (
        <StudyText size={14} color="muted" center>
          {pinyin}
        </StudyText>
      )}
    </Touchable>
  );
}

/** Initials, finals or tones, a card for each group. */
export function SoundChart({
  sounds,
}: {
  sounds: readonly Sound[];
}): ReactElement {
  const { t } = useTranslation('library');
  const language = useLanguage();
  const groups = [...new Set(sounds.map(({ group }) => group[language]))];
  return (
    <Screen>
      <Text variant="detail" color="muted">
        {t('chartHint')}
      </Text>
      <LevelLegend />
      {groups.map(name => (
        <Card key={name} title={name}>
          <Row wrap gap="s">
            {sounds
              .filter(({ group }) => group[language] === name)
              .map(sound => (
                <Cell key={sound.id} sound={sound} />
              ))}
          </Row>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cell: {
    minWidth: '22%',
    minHeight: 56,
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS.input,
  },
  wide: { flexGrow: 1, minWidth: '40%' },
});
