import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from 'components/Card';
import { CopybookSquare } from 'components/CopybookSquare';
import { Icon } from 'components/Icon';
import { Row, Stack } from 'components/Stack';
import { StudyText } from 'components/StudyText';
import { Text } from 'components/Text';
import { FREE_PASSAGES } from 'core/plan/access';
import { layout } from 'styles/layout';

const BENEFITS = ['mocks', 'reports', 'passages'] as const;

export function Benefits(): ReactElement {
  const { t } = useTranslation('paywall');
  return (
    <Card>
      <Row gap="m">
        <CopybookSquare size={56} tint="amber">
          <StudyText
            aria-hidden
            size={36}
            color="amberInk"
            allowFontScaling={false}
          >
            甲
          </StudyText>
        </CopybookSquare>
        <Text variant="heading" role="heading" style={layout.fill}>
          {t('headline')}
        </Text>
      </Row>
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
