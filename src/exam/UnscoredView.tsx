import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from 'components/Button';
import { Screen } from 'components/Screen';
import { Row } from 'components/Stack';
import { StateView } from 'components/StateView';
import { Text } from 'components/Text';
import { mayBeScored, type UnscoredExam } from 'core/exam/life';
import { useAppSelector } from 'hooks/useStore';
import { selectStatus, selectWaitReason } from 'store/exam/selectors';
import { DiscardButton } from './DiscardButton';
import { RetryButton } from './RetryButton';
import { STATUS_BADGES } from './statusBadges';

/** An exam that is being scored, waits to be, or could not be. */
export function UnscoredView({
  exam,
  onLeave,
}: {
  exam: UnscoredExam;
  onLeave: () => void;
}): ReactElement {
  const { t } = useTranslation('exam');
  const status = useAppSelector(state => selectStatus(state, exam.id));
  const waitReason = useAppSelector(selectWaitReason);
  const isScoring = status === 'scoring';
  const { icon, tint } = STATUS_BADGES[status];
  const body = exam.failure
    ? t(`failure.${exam.failure}`)
    : t(`wait.${isScoring ? 'scoring' : waitReason}`);
  const footer = (
    <>
      {!isScoring && <RetryButton exam={exam} />}
      <Row wrap justify="space-around">
        <Button small kind="ghost" label={t('result.back')} onPress={onLeave} />
        {!isScoring && (
          <DiscardButton exam={exam} mayBeCharged={mayBeScored(exam)} />
        )}
      </Row>
    </>
  );
  return (
    <Screen footer={footer}>
      <StateView
        icon={isScoring ? 'loading' : icon}
        tint={tint}
        title={t(`status.${status}`)}
        body={body}
      >
        {exam.cardId !== null && !isScoring && (
          <Text variant="label" color="greenInk" center>
            {t('cardKept')}
          </Text>
        )}
      </StateView>
    </Screen>
  );
}
