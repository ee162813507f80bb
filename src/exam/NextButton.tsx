import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from 'components/Button';
import { ConfirmSheet } from 'components/ConfirmSheet';
import { useAppDispatch } from 'hooks/useStore';
import { tellRoom } from 'store/exam/room';

/** Ends the section early. In the last one, time not spoken costs marks, so it asks first while the recording goes on. */
export const NextButton = memo(function NextButton({
  isLast,
  enabled,
}: {
  isLast: boolean;
  enabled: boolean;
}): ReactElement {
  const { t } = useTranslation('exam');
  const dispatch = useAppDispatch();
  const [isAsking, setAsking] = useState(false);
  const endSection = (): void => dispatch(tellRoom({ type: 'next' }));
  return (
    <>
      <Button
        label={t(isLast ? 'room.handIn' : 'room.next')}
        disabled={!enabled}
        onPress={isLast ? () => setAsking(true) : endSection}
      />
      {isAsking && enabled && (
        <ConfirmSheet
          title={t('room.early.title')}
          message={t('room.early.message')}
          confirm={{ label: t('room.early.confirm'), onPress: endSection }}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
});
