import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from 'components/Button';
import { ConfirmSheet } from 'components/ConfirmSheet';
import type { Exam } from 'core/exam/life';
import { useAppDispatch } from 'hooks/useStore';
import { discardExam } from 'store/exam/thunks';

interface Props {
  exam: Exam;
  /** The server may have scored it and spent its card, though no reply came. */
  mayBeCharged?: boolean;
}

export function DiscardButton({ exam, mayBeCharged }: Props): ReactElement {
  const { t } = useTranslation('exam');
  const dispatch = useAppDispatch();
  const [isAsking, setAsking] = useState(false);
  const withCard = mayBeCharged
    ? 'discard.messageIfCharged'
    : 'discard.messageWithCard';
  return (
    <>
      <Button
        small
        kind="ghost"
        label={t('discard.action')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('discard.title')}
          message={t(exam.cardId === null ? 'discard.message' : withCard)}
          confirm={{
            label: t('discard.confirm'),
            onPress: () => dispatch(discardExam(exam.id)),
          }}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
