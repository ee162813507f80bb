import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Button } from 'components/Button';
import { Notice } from 'components/Notice';
import { List } from 'components/List';
import { Screen } from 'components/Screen';
import { Stack } from 'components/Stack';
import { SyntheticNote } from 'components/SyntheticNote';
import { Text } from 'components/Text';
import { SPACE } from 'constants/theme/metrics';
import { findingsOf, listedFindings, type Cause } from 'core/exam/findings';
import { REPORTS_KEPT, type Score } from 'core/exam/life';
import { useServices } from 'hooks/useServices';
import { useAppDispatch, useAppSelector } from 'hooks/useStore';
import { selectIsInReview, selectReport } from 'store/exam/selectors';
import { reviewExamMisses } from 'store/progress/thunks';
import { LossesCard } from './LossesCard';
import { MistakeRow } from './MistakeRow';
import { ScoreCard } from './ScoreCard';

export function ScoredView({
  score,
  onLeave,
}: {
  score: Score;
  onLeave: () => void;
}): ReactElement {
  const { t } = useTranslation('exam');
  const { bank } = useServices();
  const dispatch = useAppDispatch();
  const examId = score.id;
  const report = useAppSelector(state => selectReport(state, examId));
  const [cause, setCause] = useState<Cause | null>(null);
  const findings = useMemo(
    () => (report ? findingsOf(report, bank) : []),
    [report, bank],
  );
  const listed = useMemo(
    () => listedFindings(findings, cause),
    [findings, cause],
  );
  const synthetic = listed.find(({ clip }) => clip.synthetic);
  const itemIds = [...new Set(listed.flatMap(({ itemId }) => itemId ?? []))];
  const unaddedIds = useAppSelector(
    state => itemIds.filter(itemId => !selectIsInReview(state, examId, itemId)),
    shallowEqual,
  );

  const footer =
    unaddedIds.length > 0 ? (
      <Button
        label={t('result.addAll', { count: unaddedIds.length })}
        onPress={() => dispatch(reviewExamMisses(examId, unaddedIds))}
      />
    ) : (
      <>
        {itemIds.length > 0 && (
          <Notice kind="success" message={t('result.allAdded')} />
        )}
        <Button kind="secondary" label={t('result.back')} onPress={onLeave} />
      </>
    );

  return (
    <Screen scroll={false} footer={footer}>
      <List
        data={listed}
        keyExtractor={({ section, index }) => `${section}/${index}`}
        ListHeaderComponent={
          <Stack gap="m" style={styles.header}>
            <ScoreCard
              score={score}
              notJudged={report?.result.notJudged ?? []}
            />
            {!report && (
              <Notice
                kind="info"
                message={t('result.detailsGone', { count: REPORTS_KEPT })}
              />
            )}
            {report && findings.length === 0 && (
              <Notice kind="success" message={t('result.noMistakes')} />
            )}
            {findings.length > 0 && (
              <LossesCard
                findings={findings}
                chosen={cause}
                onChoose={setCause}
              />
            )}
            {listed.length > 0 && (
              <Text variant="heading" role="heading">
                {t('result.mistakes', { count: listed.length })}
              </Text>
            )}
            {synthetic && <SyntheticNote clip={synthetic.clip} />}
          </Stack>
        }
        renderItem={({ item }) => <MistakeRow examId={examId} finding={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.s },
});
