import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from 'components/Button';
import { Card } from 'components/Card';
import { Notice } from 'components/Notice';
import { Row } from 'components/Stack';
import { Text } from 'components/Text';
import { SPACE } from 'constants/theme/metrics';
import { inkOf } from 'constants/theme/palette';
import { SECTION_INDEXES, SECTIONS } from 'core/exam/sections';
import { useScoringReach } from 'hooks/useScoringReach';
import { useAppDispatch, useAppSelector } from 'hooks/useStore';
import { admitExam } from 'store/exam/admission';
import { selectRoom } from 'store/exam/selectors';

const SECTION_TINTS = { 1: 'blue', 2: 'green', 3: 'amber', 4: 'pink' } as const;

/** What the exam holds, and the way into it. */
export function BeginCard(): ReactElement {
  const { t } = useTranslation('exam');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const reach = useScoringReach();
  const pausedSection = useAppSelector(state => selectRoom(state)?.section);
  const begin = (): void =>
    navigation.navigate(dispatch(admitExam()) ? 'MicrophoneCheck' : 'Paywall');

  return (
    <Card>
      <Row wrap gap="s" align="stretch">
        {SECTION_INDEXES.map(section => {
          const tint = SECTION_TINTS[section];
          const { limitSec, maxScore } = SECTIONS[section];
          return (
            <Card key={section} tint={tint} style={styles.tile}>
              <Text variant="label" color={inkOf(tint)}>
                {t(`section.${section}.name`)}
              </Text>
              <Text variant="note" color={inkOf(tint)}>
                {t('lobby.terms', { minutes: limitSec / 60, marks: maxScore })}
              </Text>
            </Card>
          );
        })}
      </Row>
      {reach === 'unreachable' && (
        <Notice kind="warning" message={t('lobby.outOfReach')} />
      )}
      {pausedSection ? (
        <>
          <Notice
            kind="info"
            message={t('lobby.paused', {
              section: t(`section.${pausedSection}.number`),
            })}
          />
          <Button
            label={t('continue')}
            onPress={() => navigation.navigate('ExamRoom')}
          />
        </>
      ) : (
        <Button label={t('lobby.begin')} onPress={begin} />
      )}
      <Text variant="note" color="muted" center>
        {t('lobby.privacy')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '47%', gap: 0, padding: SPACE.m },
});
