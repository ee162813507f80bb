import MicOff from 'lucide-react-native/icons/mic-off';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from 'components/Button';
import { MicrophoneNeeded } from './MicrophoneNeeded';
import { Screen } from 'components/Screen';
import { Row } from 'components/Stack';
import { StateView } from 'components/StateView';
import { Text } from 'components/Text';
import type { Exam } from 'core/exam/life';
import { holdLeftMs } from 'core/exam/room';
import type { PauseCause, Room } from 'core/exam/roomTypes';
import { useFormat } from 'hooks/useFormat';
import { useMicrophone } from 'hooks/useMicrophone';
import { useAppDispatch } from 'hooks/useStore';
import { tellRoom } from 'store/exam/room';
import { DiscardButton } from './DiscardButton';
import { useNow } from './useNow';

function HoldCountdown({ room }: { room: Room }): ReactElement | null {
  const { t } = useTranslation('exam');
  const format = useFormat();
  const leftMs = holdLeftMs(room, useNow());
  if (leftMs === null) return null;
  return (
    <Text variant="label" center>
      {leftMs < 0
        ? t('paused.tooLate')
        : t('paused.held', { time: format.timer(Math.ceil(leftMs / 1000)) })}
    </Text>
  );
}

interface Props {
  exam: Exam;
  room: Room;
  cause: PauseCause;
  onLeave: () => void;
}

/** Covers the paper, so that a pause gives no time to study it. */
export function PausedView({
  exam,
  room,
  cause,
  onLeave,
}: Props): ReactElement {
  const { t } = useTranslation('exam');
  const dispatch = useAppDispatch();
  const { denied, request } = useMicrophone();
  const resume = (): void =>
    void request().then(granted => {
      if (granted) dispatch(tellRoom({ type: 'resume' }));
    });
  const footer = (
    <>
      <Button label={t('continue')} disabled={denied} onPress={resume} />
      <Row wrap justify="space-around">
        <Button
          small
          kind="ghost"
          label={t('paused.leave')}
          onPress={onLeave}
        />
        <DiscardButton exam={exam} />
      </Row>
    </>
  );
  return (
    <View style={StyleSheet.absoluteFill}>
      <Screen footer={footer}>
        {denied && <MicrophoneNeeded />}
        <StateView
          icon={cause === 'microphone' ? MicOff : Pause}
          tint="amber"
          title={t('paused.title')}
          body={t(`paused.${cause}`)}
        >
          <HoldCountdown room={room} />
        </StateView>
      </Screen>
    </View>
  );
}
