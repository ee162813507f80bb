import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from 'components/Button';
import { isHopeless, type UnscoredExam } from 'core/exam/life';
import { useAppDispatch } from 'hooks/useStore';
import { retryExam } from 'store/exam/sending';

export function RetryButton({
  exam,
  small,
}: {
  exam: UnscoredExam;
  small?: boolean;
}): ReactElement | null {
  const { t } = useTranslation(['exam', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  if (isHopeless(exam)) return null;
  return (
    <Button
      small={small}
      kind={small ? 'secondary' : 'primary'}
      label={t(exam.failure === 'unpaid' ? 'payAndScore' : 'common:retry')}
      onPress={() => {
        if (!dispatch(retryExam(exam.id))) navigation.navigate('Paywall');
      }}
    />
  );
}
