import Hourglass from 'lucide-react-native/icons/hourglass';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type Animated } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Meter } from 'components/Meter';
import { Row, Stack } from 'components/Stack';
import { Tag } from 'components/Tag';
import { Text } from 'components/Text';
import { SPACE } from 'constants/theme/metrics';
import { canEndSection, timeLeftMs } from 'core/exam/room';
import type { Room } from 'core/exam/roomTypes';
import { SECTIONS } from 'core/exam/sections';
import { useColors } from 'hooks/useColors';
import { useFormat } from 'hooks/useFormat';
import { LevelMeter } from './LevelMeter';
import { NextButton } from './NextButton';
import { useNow } from './useNow';

const LAST_SECONDS = 15;

/** All of the room that moves: the countdown, the level meter and the time bar. */
export function RoomFooter({
  room,
  level,
}: {
  room: Room;
  level: Animated.Value;
}): ReactElement {
  const { t } = useTranslation('exam');
  const colors = useColors();
  const format = useFormat();
  const now = useNow();
  const { phase, section } = room;
  const leftSec = Math.ceil(timeLeftMs(room, now) / 1000);
  const isEnding = leftSec <= LAST_SECONDS;
  const waitSec =
    phase.name === 'preparing'
      ? Math.max(1, Math.ceil((phase.endsAt - now.monotonic) / 1000))
      : 0;
  const frame = {
    borderColor: colors.outline,
    paddingBottom: Math.max(useSafeAreaInsets().bottom, SPACE.s),
  };

  return (
    <Stack gap="s" style={[styles.footer, frame]}>
      <Row wrap gap="s">
        {phase.name === 'recording' || phase.name === 'closing' ? (
          <Tag icon={Mic} tint="pink" label={t('room.recording')} />
        ) : (
          <Tag
            icon={Hourglass}
            tint="amber"
            label={t('room.preparing', { seconds: waitSec })}
          />
        )}
        <LevelMeter level={level} />
      </Row>
      <Row wrap gap="m" justify="flex-end">
        <Stack gap="xs" style={styles.time}>
          <Text
            role="timer"
            variant="figure"
            color={isEnding ? 'pinkInk' : 'terminalInk'}
            allowFontScaling={false}
            style={styles.digits}
          >
            {format.timer(leftSec)}
          </Text>
          <Meter
            label={t('room.timeLeft')}
            parts={[
              {
                share: leftSec / SECTIONS[section].limitSec,
                color: isEnding ? 'pinkInk' : 'chartNew',
              },
            ]}
          />
        </Stack>
        <NextButton isLast={section === 4} enabled={canEndSection(room, now)} />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  footer: {
    borderTopWidth: 1,
    paddingHorizontal: SPACE.m,
    paddingTop: SPACE.s,
  },
  time: { flexGrow: 1, minWidth: 80 },
  digits: { fontVariant: ['tabular-nums'] },
});
