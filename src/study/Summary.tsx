import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from 'components/Button';
import { Card } from 'components/Card';
import { ItemRow } from 'components/ItemRow';
import { Screen } from 'components/Screen';
import { Row, Stack } from 'components/Stack';
import { StateView } from 'components/StateView';
import { StatTile } from 'components/StatTile';
import { Text } from 'components/Text';
import { RESULT_TINTS } from 'constants/looks';
import { RATINGS } from 'core/schedule/reviewState';
import type { EndReason } from 'core/study/nextCard';
import type { SessionSummary } from 'core/study/session';
import { useServices } from 'hooks/useServices';
import { shownMinutes } from 'utils/minutes';

interface Props {
  summary: SessionSummary;
  reason: EndReason;
}

const ICONS: Record<EndReason, LucideIcon> = {
  done: Check,
  cap: Timer,
  newDay: Sunrise,
  left: Bookmark,
};

export function Summary({
  summary: { ratings, newCount, seconds, missedIds },
  reason,
}: Props): ReactElement {
  const { t } = useTranslation(['study', 'common']);
  const navigation = useNavigation();
  const { bank } = useServices();
  const missed = missedIds.flatMap(id => bank.get(id) ?? []);
  return (
    <Screen
      footer={
        <Button label={t('common:done')} onPress={() => navigation.goBack()} />
      }
    >
      <Card>
        <StateView
          icon={ICONS[reason]}
          tint="green"
          title={t(`summary.${reason}`)}
          body={t('summary.effort', {
            minutes: shownMinutes(seconds),
            count: newCount,
          })}
        />
        <Row wrap gap="s" align="stretch">
          {RATINGS.map(rating => (
            <StatTile
              key={rating}
              tint={RESULT_TINTS[rating]}
              label={t(`common:rating.${rating}`)}
              value={ratings[rating]}
            />
          ))}
        </Row>
      </Card>
      {missed.length > 0 && (
        <Stack gap="s">
          <Text variant="strong" role="heading">
            {t('summary.missed')}
          </Text>
          {missed.map(item => (
            <ItemRow key={item.id} item={item} />
          ))}
        </Stack>
      )}
    </Screen>
  );
}
