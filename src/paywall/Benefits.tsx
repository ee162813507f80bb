import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from 'components/Card';
import { Icon } from 'components/Icon';
import { Row, Stack } from 'components/Stack';
import { Text } from 'components/Text';
import { FREE_PASSAGES } from 'core/plan/access';
import { layout } from 'styles/layout';

const BENEFITS = ['mocks', 'reports', 'passages'] as const;

export function Benefits(): ReactElement {
  const { t } = useTranslation('paywall');
  return (
    <Card>
      <Stack gap="s">
        {BENEFITS.map(benefit => (
          <Row key={benefit} gap="s" align="flex-start">
            <Icon icon={Check} color="greenInk" />
            <Text variant="detail" style={layout.fill}>
              {t(`benefit.${benefit}`)}
            </Text>
          </Row>
        ))}
      </Stack>
      <Text variant="note" color="muted">
        {t('free', { count: FREE_PASSAGES })}
      </Text>
    </Card>
  );
}
