import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from 'components/ConfirmSheet';
import { MenuRow } from 'components/MenuRow';
import { useAppDispatch } from 'hooks/useStore';
import { resetProgress } from 'store/reset';

export function ResetRow(): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  const reset = (): void => {
    setAsking(false);
    void dispatch(resetProgress());
  };
  return (
    <>
      <MenuRow
        icon={RotateCcw}
        tint="pink"
        title={t('reset.title')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={t('reset.question')}
          message={t('reset.body')}
          confirm={{ label: t('reset.action'), onPress: reset }}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
