import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { List } from 'components/List';
import { Screen } from 'components/Screen';
import { ScreenTitle } from 'components/ScreenTitle';
import { Stack } from 'components/Stack';
import { StateView } from 'components/StateView';
import { Text } from 'components/Text';
import { SPACE } from 'constants/theme/metrics';
import { useAppSelector } from 'hooks/useStore';
import { selectHistory } from 'store/exam/selectors';
import { BeginCard } from './BeginCard';
import { EntitlementCard } from './EntitlementCard';
import { HistoryRow } from './HistoryRow';

export function LobbyScreen(): ReactElement {
  const { t } = useTranslation('exam');
  const history = useAppSelector(selectHistory);
  return (
    <Screen edges="top" scroll={false}>
      <List
        data={history}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <Stack gap="m" style={styles.header}>
            <ScreenTitle
              title={t('lobby.title')}
              subtitle={t('lobby.subtitle')}
            />
            <EntitlementCard />
            <BeginCard />
            <Text variant="heading" role="heading">
              {t('history.title')}
            </Text>
          </Stack>
        }
        ListEmptyComponent={
          <StateView
            icon={ClipboardList}
            title={t('history.emptyTitle')}
            body={t('history.emptyBody')}
          />
        }
        renderItem={({ item }) => <HistoryRow exam={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.s },
});
