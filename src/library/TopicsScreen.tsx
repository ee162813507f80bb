import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from 'components/Card';
import { List } from 'components/List';
import { Notice } from 'components/Notice';
import { Screen } from 'components/Screen';
import { StudyText } from 'components/StudyText';
import { SPACE } from 'constants/theme/metrics';
import { useServices } from 'hooks/useServices';

export function TopicsScreen(): ReactElement {
  const { t } = useTranslation('library');
  const { topics } = useServices().bank;
  return (
    <Screen scroll={false}>
      <List
        tabIndex={0}
        data={topics}
        ListHeaderComponent={
          <Notice kind="info" message={t('topics.advice')} />
        }
        ListHeaderComponentStyle={styles.advice}
        renderItem={({ item }) => (
          <Card>
            <StudyText size={20}>{item}</StudyText>
          </Card>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  advice: { paddingBottom: SPACE.m },
});
