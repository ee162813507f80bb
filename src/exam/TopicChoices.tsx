import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from 'components/Icon';
import { Row, Stack } from 'components/Stack';
import { StudyText } from 'components/StudyText';
import { Text } from 'components/Text';
import { Touchable } from 'components/Touchable';
import { SPACE } from 'constants/theme/metrics';
import { canChooseTopic } from 'core/exam/room';
import type { Room } from 'core/exam/roomTypes';
import type { Paper } from 'core/exam/types';
import { useColors } from 'hooks/useColors';
import { useAppDispatch } from 'hooks/useStore';
import { tellRoom } from 'store/exam/room';
import { layout } from 'styles/layout';

/** The two topics while one can be chosen, then the chosen one alone. */
export function TopicChoices({
  topics,
  room,
}: {
  topics: Paper['topics'];
  room: Room;
}): ReactElement {
  const { t } = useTranslation('exam');
  const colors = useColors();
  const dispatch = useAppDispatch();

  if (!canChooseTopic(room))
    return (
      <Stack gap="l" style={styles.chosen}>
        <StudyText size={30} color="terminalInk" center>
          {topics[room.topic]}
        </StudyText>
        <Text variant="detail" color="muted" center>
          {t('room.topicAdvice')}
        </Text>
      </Stack>
    );

  return (
    <Stack gap="m" role="radiogroup" aria-label={t('room.chooseTopic')}>
      <Text color="muted">{t('room.chooseTopic')}</Text>
      {([0, 1] as const).map(topic => {
        const isChosen = topic === room.topic;
        return (
          <Touchable
            key={topic}
            role="radio"
            aria-checked={isChosen}
            onPress={() => dispatch(tellRoom({ type: 'chooseTopic', topic }))}
            style={[
              styles.topic,
              { borderColor: isChosen ? colors.link : colors.outline },
            ]}
          >
            <Row gap="m">
              <Icon
                icon={isChosen ? CircleCheck : Circle}
                color={isChosen ? 'link' : 'muted'}
                size={24}
              />
              <StudyText
                size={22}
                color={isChosen ? 'link' : 'terminalInk'}
                style={layout.fill}
              >
                {topics[topic]}
              </StudyText>
            </Row>
          </Touchable>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  chosen: { paddingVertical: SPACE.xl * 2 },
  topic: { borderWidth: 2, borderRadius: SPACE.xs, padding: SPACE.l },
});
