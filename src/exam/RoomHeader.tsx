import dayjs from 'dayjs';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from 'components/Icon';
import { Row, Stack } from 'components/Stack';
import { Text } from 'components/Text';
import { Touchable } from 'components/Touchable';
import { SPACE, TARGET } from 'constants/theme/metrics';
import type { Exam } from 'core/exam/life';
import { SECTION_INDEXES } from 'core/exam/sections';
import type { SectionIndex } from 'core/exam/types';
import { useColors } from 'hooks/useColors';
import { layout } from 'styles/layout';

interface Props {
  exam: Exam;
  section: SectionIndex;
  onPause: (() => void) | undefined;
}

const candidateNumber = ({ startedAt, number }: Exam): string =>
  dayjs(startedAt).format('YYMMDD') + String(number).padStart(4, '0');

/** The terminal's blue bar, with a tab for each section. It keeps its size under large text, to leave the paper room. */
export function RoomHeader({ exam, section, onPause }: Props): ReactElement {
  const { t } = useTranslation('exam');
  const colors = useColors();
  return (
    <View
      style={{
        backgroundColor: colors.terminalBar,
        paddingTop: useSafeAreaInsets().top,
      }}
    >
      <Row style={styles.bar}>
        <Stack fill>
          <Text variant="label" color="onBrand" allowFontScaling={false}>
            {t('room.title')}
          </Text>
          <Text variant="note" color="onBrand" allowFontScaling={false}>
            {t('room.candidate', { number: candidateNumber(exam) })}
          </Text>
        </Stack>
        {onPause && (
          <Touchable
            aria-label={t('room.pause')}
            onPress={onPause}
            style={layout.center}
          >
            <Icon icon={Pause} color="onBrand" />
          </Touchable>
        )}
      </Row>
      <Row aria-hidden>
        {SECTION_INDEXES.map(index => (
          <Text
            key={index}
            center
            variant="caption"
            color={index === section ? 'link' : 'onBrand'}
            allowFontScaling={false}
            style={[
              styles.step,
              index === section && { backgroundColor: colors.blueSoft },
            ]}
          >
            {t(`section.${index}.number`)}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TARGET + SPACE.s,
    paddingLeft: SPACE.m,
    paddingRight: SPACE.xs,
  },
  step: { flex: 1, paddingVertical: SPACE.xs },
});
