import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from 'components/Button';
import { Screen } from 'components/Screen';
import { StateView } from 'components/StateView';
import { useServices } from 'hooks/useServices';
import { useAppDispatch, useAppSelector } from 'hooks/useStore';
import { launch } from 'store/lifecycle';
import { selectLoadStatus } from 'store/saving/selectors';
import { RuleProvider } from './RuleProvider';
import { SavingNotices } from './SavingNotices';
import { useLifecycle } from './useLifecycle';

/** Shows the app once its saved data is open, or says why it is not. */
export function Launch({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectLoadStatus);
  const loading = status === 'unopened' || status === 'loading';

  useLifecycle(status === 'ready');
  useEffect(() => {
    if (!loading) device.hideSplash();
  }, [device, loading]);

  if (status === 'ready')
    return (
      <SavingNotices>
        <RuleProvider>{children}</RuleProvider>
      </SavingNotices>
    );
  return (
    <Screen edges="both">
      {loading && <StateView icon="loading" title={t('appName')} />}
      {status === 'newerFormat' && (
        <StateView
          icon={CircleArrowUp}
          tint="amber"
          title={t('saving.newerTitle')}
          body={t('saving.newerBody')}
        />
      )}
      {status === 'loadFailed' && (
        <StateView
          icon={HardDrive}
          tint="pink"
          title={t('saving.loadFailedTitle')}
          body={t('saving.loadFailedBody')}
        >
          <Button label={t('retry')} onPress={() => void dispatch(launch())} />
        </StateView>
      )}
    </Screen>
  );
}
