import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Brand } from 'components/Brand';
import { Card } from 'components/Card';
import { Screen } from 'components/Screen';
import { Text } from 'components/Text';
import { Touchable } from 'components/Touchable';
import { CREDIT_GROUPS, CREDITS, LICENCE_URLS } from './credits';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen>
      <Card align="center">
        <Brand size={64} />
        <Text variant="detail" color="muted" center>
          {t('about.intro')}
        </Text>
      </Card>
      <Card title={t('about.privacyTitle')} gap="s">
        <Text variant="detail" color="muted">
          {t('about.privacy')}
        </Text>
      </Card>
      {CREDIT_GROUPS.map(group => (
        <Card key={group} title={t(`about.${group}.title`)} gap="s">
          <Text variant="detail" color="muted">
            {t(`about.${group}.body`)}
          </Text>
          {CREDITS[group].map(({ work, licence }) => (
            <Touchable
              key={work}
              role="link"
              onPress={() => void Linking.openURL(LICENCE_URLS[licence])}
            >
              <Text variant="detail">{work}</Text>
              <Text variant="caption" color="link">
                {licence}
              </Text>
            </Touchable>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
