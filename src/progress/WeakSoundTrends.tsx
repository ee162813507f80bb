import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from 'components/Card';
import { Legend } from 'components/Legend';
import { Plot } from 'components/Plot';
import { Text } from 'components/Text';
import { inkOf, TINTS } from 'constants/theme/palette';
import type { Context } from 'core/plan/learner';
import { weakSoundTrends, type WeakSoundTrend } from 'core/progress/weakSounds';
import { useRule } from 'hooks/useRule';
import { percent } from 'utils/percent';
import { TrendLine } from './TrendLine';

const WEEKS = 5;

const recentTrends = (context: Context): WeakSoundTrend[] =>
  weakSoundTrends(context, WEEKS);

export function WeakSoundTrends(): ReactElement {
  const { t } = useTranslation(['progress', 'common']);
  const trends = useRule(recentTrends);
  // One line for each tint: the weakest four.
  const lines = TINTS.flatMap((tint, index) => {
    const trend = trends[index];
    if (!trend) return [];
    const values = trend.weeks.map(({ missRate }) => missRate);
    const latest =
      values.filter(value => value !== null).pop() ?? trend.missRate;
    return {
      label: `${t(`common:contrast.${trend.contrast}`)} ${percent(latest)}`,
      color: inkOf(tint),
      values,
    };
  });
  return (
    <Card title={t('weak.title')} gap="s">
      <Text variant="note" color="muted">
        {t(lines.length > 0 ? 'weak.key' : 'weak.none')}
      </Text>
      {lines.length > 0 && (
        <>
          <Plot
            label={t('weak.title')}
            range={[0, 1]}
            guides={[0, 0.5, 1].map(value => ({
              value,
              label: percent(value),
            }))}
            ends={[
              t('weak.weeksAgo', { weeks: WEEKS - 1 }),
              t('weak.thisWeek'),
            ]}
          >
            {scales =>
              lines.map(({ color, values }) => (
                <TrendLine
                  key={color}
                  scales={scales}
                  color={color}
                  values={values}
                />
              ))
            }
          </Plot>
          <Legend entries={lines} />
        </>
      )}
    </Card>
  );
}
