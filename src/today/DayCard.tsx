import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from 'components/Card';
import { ChartLabel } from 'components/ChartLabel';
import { Legend } from 'components/Legend';
import { Ring } from 'components/Ring';
import { Row, Stack } from 'components/Stack';
import { StatTile } from 'components/StatTile';
import { Text } from 'components/Text';
import { CAP_SEC } from 'core/plan/costs';
import type { Count, TodaySummary } from 'core/study/today';
import { shownMinutes } from 'utils/minutes';
import { StartButton } from './StartButton';

const progressOf = ({ done, planned }: Count): string =>
  done > 0 ? `${done}/${planned}` : String(planned);

export function DayCard({ today }: { today: TodaySummary }): ReactElement {
  const { t } = useTranslation('today');
  const minutes = {
    done: shownMinutes(today.doneSec),
    planned: shownMinutes(today.plannedSec),
    cap: shownMinutes(CAP_SEC),
  };
  return (
    <Card>
      <Row gap="l">
        <Ring
          size={104}
          label={t('dial.summary', minutes)}
          arcs={[
            { share: today.plannedSec / CAP_SEC, color: 'chartPlanned' },
            { share: today.doneSec / CAP_SEC, color: 'chartNew' },
          ]}
        >
          <ChartLabel variant="title" color="text">
            {minutes.done}
          </ChartLabel>
          <ChartLabel>{t('dial.ofCap', minutes)}</ChartLabel>
        </Ring>
        <Stack fill gap="xs">
          <Text variant="heading" role="heading">
            {today.completed
              ? t('allDone')
              : t('toGo', { count: shownMinutes(today.leftSec) })}
          </Text>
          <Legend
            entries={[
              { label: t('dial.planned', minutes), color: 'chartPlanned' },
              { label: t('dial.done', minutes), color: 'chartNew' },
            ]}
          />
        </Stack>
      </Row>
      <Row wrap gap="s" align="stretch">
        <StatTile
          tint="blue"
          label={t('newItems')}
          value={progressOf(today.newItems)}
        />
        <StatTile
          tint="green"
          label={t('reviews')}
          value={progressOf(today.reviews)}
        />
        <StatTile
          tint="amber"
          label={t('daysLeft')}
          value={today.daysRemaining}
        />
      </Row>
      <StartButton today={today} />
    </Card>
  );
}
