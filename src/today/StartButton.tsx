import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from 'components/Button';
import { Text } from 'components/Text';
import type { SessionKind } from 'core/study/session';
import { extraOnOffer, type TodaySummary } from 'core/study/today';
import { useRule } from 'hooks/useRule';
import { useAppDispatch } from 'hooks/useStore';
import { startStudy } from 'store/study/thunks';

/** Starts the day's session or, once that is done, an extra one while there is room under the cap. */
export function StartButton({ today }: { today: TodaySummary }): ReactElement {
  const { t } = useTranslation('today');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const extra = useRule(extraOnOffer);
  const start = (kind: SessionKind): void => {
    dispatch(startStudy(kind));
    navigation.navigate('Study');
  };

  if (!today.completed) {
    return (
      <Button
        icon={Play}
        label={t(today.doneSec > 0 ? 'resume' : 'start')}
        onPress={() => start('planned')}
      />
    );
  }
  return (
    <>
      {extra && (
        <Button
          kind="secondary"
          icon={Plus}
          label={t(extra)}
          onPress={() => start('extra')}
        />
      )}
      <Text variant="note" color="muted" center>
        {extra && today.returnCount > 0
          ? t('returnsLeft', { count: today.returnCount })
          : t(`afterwards.${extra ?? 'rest'}`)}
      </Text>
    </>
  );
}
