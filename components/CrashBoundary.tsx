import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Screen } from './Screen';
import { StateView } from './StateView';

function Crashed({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen edges="both">
      <StateView
        icon={TriangleAlert}
        tint="pink"
        title={t('crash.title')}
        body={t('crash.body')}
      >
        <Button label={t('crash.action')} onPress={resetErrorBoundary} />
      </StateView>
    </Screen>
  );
}

interface Props {
  /** Leads back to Today. */
  onLeave?: () => void;
  children: ReactNode;
}

export function CrashBoundary({ onLeave, children }: Props): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={Crashed} onReset={onLeave}>
      {children}
    </ErrorBoundary>
  );
}
