import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Line, Path } from 'react-native-svg';
import { Card } from 'components/Card';
import { Legend } from 'components/Legend';
import { Plot, type Scales } from 'components/Plot';
import { CAP_SEC } from 'core/plan/costs';
import type { PlanPreview } from 'core/plan/preview';
import { useColors } from 'hooks/useColors';
import { useFormat } from 'hooks/useFormat';
import { shownMinutes } from 'utils/minutes';

/** Beyond this many, gaps between the bars would only shimmer. */
const MOST_SEPARATE_BARS = 60;

/** All the bars as one path, so that 180 days cost no more views than 3. */
function barsPath(seconds: readonly number[], { x, y }: Scales): string {
  const margin = seconds.length > MOST_SEPARATE_BARS ? 0 : 0.14;
  const edge = (day: number): number => x(day / seconds.length);
  return seconds
    .map(
      (value, day) =>
        `M${edge(day + margin)} ${y(0)}V${y(value)}H${edge(day + 1 - margin)}V${y(0)}Z`,
    )
    .join('');
}

/** Minutes a day up to the deadline, new against review, under the cap. */
export const LoadChart = memo(function LoadChart({
  preview: { load, endDate, secPerDay },
}: {
  preview: PlanPreview;
}): ReactElement {
  const { t } = useTranslation(['plan', 'common']);
  const colors = useColors();
  const format = useFormat();
  const totals = load.map(day => day.newSec + day.reviewSec);
  const reviews = load.map(day => day.reviewSec);
  return (
    <Card title={t('chart.title')}>
      <Plot
        label={t('chart.summary', {
          mean: shownMinutes(secPerDay),
          most: shownMinutes(Math.max(...totals)),
        })}
        range={[0, CAP_SEC]}
        guides={[0, CAP_SEC / 2, CAP_SEC].map(value => ({
          value,
          label: String(shownMinutes(value)),
        }))}
        ends={[t('common:today'), format.date(endDate, 'short')]}
      >
        {scales => (
          <>
            <Path d={barsPath(totals, scales)} fill={colors.chartNew} />
            <Path d={barsPath(reviews, scales)} fill={colors.chartReview} />
            <Line
              x1={scales.x(0)}
              x2={scales.x(1)}
              y1={scales.y(CAP_SEC)}
              y2={scales.y(CAP_SEC)}
              stroke={colors.pinkInk}
              strokeWidth={1.5}
            />
          </>
        )}
      </Plot>
      <Legend
        entries={[
          { label: t('chart.new'), color: 'chartNew' },
          { label: t('chart.review'), color: 'chartReview' },
          { label: t('chart.cap'), color: 'pinkInk' },
        ]}
      />
    </Card>
  );
});
