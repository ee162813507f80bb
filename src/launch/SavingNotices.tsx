import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Notice } from 'components/Notice';
import { Stack } from 'components/Stack';
import { SPACE } from 'constants/theme/metrics';
import { useColors } from 'hooks/useColors';
import { useAppDispatch, useAppSelector } from 'hooks/useStore';
import { selectDamagedCount, selectSaveFailed } from 'store/saving/selectors';
import { damageDismissed } from 'store/saving/slice';
import { save } from 'store/saving/thunks';

/** Reports a failed save or damaged data under whatever screen is open. */
export function SavingNotices({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const saveFailed = useAppSelector(selectSaveFailed);
  const damaged = useAppSelector(selectDamagedCount);
  return (
    <Stack fill style={{ backgroundColor: colors.page }}>
      {children}
      {(saveFailed || damaged > 0) && (
        <SafeAreaView edges={['bottom']} style={styles.notices}>
          {saveFailed && (
            <Notice
              kind="error"
              message={t('saving.saveFailed')}
              actions={[
                { label: t('retry'), onPress: () => void dispatch(save()) },
              ]}
            />
          )}
          {damaged > 0 && (
            <Notice
              kind="warning"
              message={t('saving.damaged', { count: damaged })}
              actions={[
                {
                  label: t('close'),
                  onPress: () => dispatch(damageDismissed()),
                },
              ]}
            />
          )}
        </SafeAreaView>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACE.s, padding: SPACE.s },
});
