import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from 'components/Card';
import { MenuRow } from 'components/MenuRow';
import { Text } from 'components/Text';
import { SPACE } from 'constants/theme/metrics';
import type { Score, UnscoredExam } from 'core/exam/life';
import { gradeOf, shownScore } from 'core/exam/marking';
import { useFormat } from 'hooks/useFormat';
import { useAppSelector } from 'hooks/useStore';
import { selectStatus } from 'store/exam/selectors';
import { RetryButton } from './RetryButton';
import { STATUS_BADGES } from './statusBadges';

export function HistoryRow({
  exam,
}: {
  exam: Score | UnscoredExam;
}): ReactElement {
  const { t } = useTranslation('exam');
  const format = useFormat();
  const navigation = useNavigation();
  const status = useAppSelector(state => selectStatus(state, exam.id));
  const shared = {
    detail: format.date(exam.startedAt, 'dateTime'),
    onPress: () => navigation.navigate('Result', { examId: exam.id }),
  };

  if (!('total' in exam))
    return (
      <Card style={styles.row}>
        <MenuRow
          {...shared}
          {...STATUS_BADGES[status]}
          title={t(`status.${status}`)}
        />
        {status === 'failed' && <RetryButton small exam={exam} />}
      </Card>
    );

  const grade = gradeOf(exam.total);
  return (
    <Card style={styles.row}>
      <MenuRow
        {...shared}
        title={grade ? `${t(`grade.${grade}`)} ${grade}` : t('noGrade')}
        aside={
          <Text variant="figure" color="link">
            {shownScore(exam.total)}
          </Text>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.m },
});
