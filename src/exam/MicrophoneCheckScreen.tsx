import Mic from 'lucide-react-native/icons/mic';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from 'components/Button';
import { Card } from 'components/Card';
import { Icon } from 'components/Icon';
import { MicrophoneNeeded } from './MicrophoneNeeded';
import { Notice } from 'components/Notice';
import { PlayButton } from 'components/PlayButton';
import { Screen } from 'components/Screen';
import { Row } from 'components/Stack';
import { StudyText } from 'components/StudyText';
import { Text } from 'components/Text';
import { useAppDispatch } from 'hooks/useStore';
import type { ScreenProps } from 'navigation/types';
import { beginExam, generateNextPaper } from 'store/exam/thunks';
import { LevelMeter } from './LevelMeter';
import { RoomRules } from './RoomRules';
import { useSoundCheck } from './useSoundCheck';

export function MicrophoneCheckScreen({
  navigation,
}: ScreenProps<'MicrophoneCheck'>): ReactElement {
  const { t } = useTranslation('exam');
  const dispatch = useAppDispatch();
  const { level, denied, status, file, start } = useSoundCheck();
  const [nextPaper] = useState(() => dispatch(generateNextPaper()));

  const enter = (): void => {
    if (navigation.isFocused())
      navigation.replace(
        dispatch(beginExam(nextPaper)) ? 'ExamRoom' : 'Paywall',
      );
  };
  const isOver = status !== 'idle' && status !== 'listening';
  const footer =
    status === 'good' ? (
      <Button label={t('check.enter')} onPress={enter} />
    ) : (
      <>
        <Button
          icon={Mic}
          label={t(`check.${isOver ? 'again' : status}`)}
          busy={status === 'listening'}
          disabled={denied}
          onPress={start}
        />
        {file !== undefined && (
          <Button
            small
            kind="ghost"
            label={t('check.enterAnyway')}
            onPress={enter}
          />
        )}
      </>
    );

  return (
    <Screen footer={footer}>
      {denied && <MicrophoneNeeded />}
      <Card title={t('check.prompt')} gap="l">
        <StudyText size={22}>{t('check.sentence')}</StudyText>
        <Row gap="s">
          <Icon
            icon={Mic}
            color={status === 'listening' ? 'greenInk' : 'muted'}
          />
          <LevelMeter level={level} />
        </Row>
        {isOver && (
          <Notice
            kind={status === 'good' ? 'success' : 'warning'}
            message={t(`check.${status}`)}
          />
        )}
        {file !== undefined && (
          <PlayButton
            tracks={[{ kind: 'recording', name: file }]}
            label={t('check.playBack')}
          >
            <Text variant="label" color="blueInk">
              {t('check.playBack')}
            </Text>
          </PlayButton>
        )}
      </Card>
      <RoomRules />
    </Screen>
  );
}
