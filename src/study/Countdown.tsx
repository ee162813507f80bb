import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from 'components/Button';
import { Screen } from 'components/Screen';
import { StateView } from 'components/StateView';
import { Text } from 'components/Text';
import { SECOND_MS } from 'core/calendar/day';
import { useFormat } from 'hooks/useFormat';
import { useInterval } from 'hooks/useInterval';
import { useServices } from 'hooks/useServices';
import { useAppDispatch } from 'hooks/useStore';
import { finishStudy, skipCountdown } from 'store/study/thunks';
import { layout } from 'styles/layout';

interface Props {
  untilMs: number;
  waiting: number;
}

/** Shown when only forgotten cards remain, until the first of them is due. */
export function Countdown({ untilMs, waiting }: Props): ReactElement {
  const { t } = useTranslation('study');
  const format = useFormat();
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.now());
  useInterval(() => setNowMs(clock.now()), SECOND_MS / 4);
  return (
    <Screen
      footer={
        <>
          <Button
            label={t('wait.reviewNow')}
            onPress={() => dispatch(skipCountdown())}
          />
          <Button
            kind="ghost"
            label={t('wait.finish')}
            onPress={() => dispatch(finishStudy())}
          />
        </>
      }
    >
      <StateView
        icon={Hourglass}
        tint="amber"
        title={t('wait.title', { count: waiting })}
        body={t('wait.body')}
      >
        <Text variant="display" role="timer" style={layout.evenDigits}>
          {format.timer(Math.max(0, Math.ceil((untilMs - nowMs) / SECOND_MS)))}
        </Text>
      </StateView>
    </Screen>
  );
}
