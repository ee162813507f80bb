import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from 'components/Card';
import { CopybookSquare } from 'components/CopybookSquare';
import { IconBadge } from 'components/IconBadge';
import { PlayButton } from 'components/PlayButton';
import { Row, Stack } from 'components/Stack';
import { StudyText } from 'components/StudyText';
import { Text } from 'components/Text';
import { Touchable } from 'components/Touchable';
import { SPACE } from 'constants/theme/metrics';
import { inkOf, type Tint } from 'constants/theme/palette';
import type { Finding } from 'core/exam/findings';
import { toMarked } from 'core/pinyin/marks';
import type { Syllable } from 'core/pinyin/syllable';
import { useModelTrack } from 'hooks/useModelTrack';
import { useAppDispatch, useAppSelector } from 'hooks/useStore';
import { selectIsInReview } from 'store/exam/selectors';
import { reviewExamMisses } from 'store/progress/thunks';
import { useCauseName } from './useCauseName';

function Reading({
  label,
  syllable,
  tint,
}: {
  label: string;
  syllable: Syllable;
  tint: Tint;
}): ReactElement {
  return (
    <Stack>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <StudyText size={20} color={inkOf(tint)}>
        {toMarked(syllable)}
      </StudyText>
    </Stack>
  );
}

/** Expected against heard, with her own audio beside the model's. A tap adds it to review. */
export const MistakeRow = memo(function MistakeRow({
  examId,
  finding,
}: {
  examId: string;
  finding: Finding;
}): ReactElement {
  const { t } = useTranslation('exam');
  const dispatch = useAppDispatch();
  const nameOf = useCauseName();
  const {
    section,
    index,
    syllable,
    expected,
    heard,
    kind,
    cause,
    context,
    itemId,
    clip,
    recording,
  } = finding;
  const model = useModelTrack(clip);
  const isAdded = useAppSelector(
    state => itemId !== undefined && selectIsInReview(state, examId, itemId),
  );
  const tint = kind === 'wrong' ? 'pink' : 'amber';
  const notes = [
    t(`section.${section}.number`),
    nameOf(cause),
    kind === 'flawed' && t('mistake.flawed'),
    isAdded && t('mistake.added'),
  ];

  const comparison = (
    <Row gap="m">
      <CopybookSquare size={52} tint={tint}>
        <StudyText size={32} allowFontScaling={false}>
          {syllable}
        </StudyText>
      </CopybookSquare>
      <Row fill wrap style={styles.readings}>
        <Reading
          label={t('mistake.expected')}
          syllable={expected}
          tint="green"
        />
        {heard !== null && heard !== expected && (
          <Reading label={t('mistake.heard')} syllable={heard} tint={tint} />
        )}
      </Row>
      {itemId !== undefined && (
        <IconBadge
          icon={isAdded ? Check : Plus}
          tint={isAdded ? 'green' : 'brand'}
          size={32}
        />
      )}
    </Row>
  );

  return (
    <Card testID="mistake" gap="s">
      {itemId === undefined || isAdded ? (
        comparison
      ) : (
        <Touchable
          accessibilityHint={t('mistake.add')}
          onPress={() => dispatch(reviewExamMisses(examId, [itemId]))}
        >
          {comparison}
        </Touchable>
      )}
      {context !== null && <StudyText size={17}>{context}</StudyText>}
      <Text variant="note" color="muted">
        {notes.filter(Boolean).join(' · ')}
      </Text>
      {/* The key gives a recycled row buttons that are not playing. */}
      <Row key={`${section}/${index}`} wrap gap="s">
        {recording && (
          <PlayButton
            icon={Mic}
            tint={tint}
            tracks={[{ kind: 'recording', ...recording }]}
            label={`${t('mistake.mine')} ${syllable}`}
            style={styles.play}
          >
            <Text variant="label" color={inkOf(tint)}>
              {t('mistake.mine')}
            </Text>
          </PlayButton>
        )}
        <PlayButton
          tint="green"
          tracks={[model]}
          label={`${t('mistake.model')} ${syllable}`}
          style={styles.play}
        >
          <Text variant="label" color="greenInk">
            {t('mistake.model')}
          </Text>
        </PlayButton>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  readings: { columnGap: SPACE.l },
  play: { flexGrow: 1 },
});
