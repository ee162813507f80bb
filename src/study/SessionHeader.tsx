import { useNavigation } from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from 'components/IconButton';
import { Meter } from 'components/Meter';
import { Row, Stack } from 'components/Stack';
import { Text } from 'components/Text';
import { SPACE } from 'constants/theme/metrics';
import { CAP_SEC } from 'core/plan/costs';
import { ratingTotal } from 'core/plan/dayPlan';
import type { Session } from 'core/study/session';
import { useAppDispatch, useAppSelector } from 'hooks/useStore';
import { selectCanUndo, selectDoneSec } from 'store/study/selectors';
import { finishStudy, undoRating } from 'store/study/thunks';
import { shownMinutes } from 'utils/minutes';

export function SessionHeader({
  session: { size, queue, step, summary },
}: {
  session: Session;
}): ReactElement {
  const { t } = useTranslation('study');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const canUndo = useAppSelector(selectCanUndo);
  const doneSec = useAppSelector(selectDoneSec);
  const done = size - queue.length;
  const owesSummary = step.action !== 'end' && ratingTotal(summary.ratings) > 0;
  return (
    <Row
      gap="s"
      style={{ paddingTop: top + SPACE.s, paddingHorizontal: SPACE.m }}
    >
      <IconButton
        icon={X}
        tint="none"
        label={t('leave')}
        onPress={() =>
          owesSummary ? dispatch(finishStudy()) : navigation.goBack()
        }
      />
      <Stack fill gap="xs">
        <Meter
          label={t('progress')}
          parts={[{ share: size > 0 ? done / size : 1, color: 'chartNew' }]}
          ground="outline"
        />
        <Row wrap justify="space-between">
          <Text variant="caption" color="muted">
            {done} / {size}
          </Text>
          <Text variant="caption" color="muted">
            {t('minutesOfCap', {
              done: shownMinutes(doneSec),
              cap: shownMinutes(CAP_SEC),
            })}
          </Text>
        </Row>
      </Stack>
      <IconButton
        icon={Undo2}
        tint="none"
        label={t('undo')}
        disabled={!canUndo}
        onPress={() => dispatch(undoRating())}
      />
    </Row>
  );
}
