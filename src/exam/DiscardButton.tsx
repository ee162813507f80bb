import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from 'components/Button';
import { ConfirmSheet } from 'components/ConfirmSheet';
import type { Exam } from 'core/exam/life';
import { useAppDispatch } from 'hooks/useStore';
import { discardExam } from 'store/exam/thunks';

export function DiscardButton({ exam }: { exam: Exam }): ReactElement {
  const { t } = useTranslation('exam');
  const dispatch = useAppDispatch();
  const [isAsking, setAsking] = useState(false);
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
          message={t(
            exam.cardId === null
              ? 'discard.message'
              : 'discard.messageWithCard',
          )}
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
