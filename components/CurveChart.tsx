import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Line, Polyline } from 'react-native-svg';
import { RESULT_TINTS } from 'constants/looks';
import { inkOf } from 'constants/theme/palette';
import {
  RECALL_AT_RETURN,
  type CurvePoint,
  type ForgettingCurve,
} from 'core/schedule/curve';
import { RATINGS } from 'core/schedule/reviewState';
import { useColors } from 'hooks/useColors';
import { useFormat } from 'hooks/useFormat';
import { percent } from 'utils/percent';
import { Legend } from './Legend';
import { Plot, type Scales } from './Plot';
import { Text } from './Text';

/** The axis reaches at least this low, so that a fresh item's fall does not look like a cliff. */
const HIGHEST_FLOOR = 0.6;

export function CurveChart({
  curve: { past, ahead, ratings, now, returns },
}: {
  curve: ForgettingCurve;
}): ReactElement {
  const { t } = useTranslation(['study', 'common']);
  const colors = useColors();
  const format = useFormat();
  const fromMs = (past[0] ?? now).atMs;
  const toMs = (ahead[ahead.length - 1] ?? returns).atMs;
  const floor =
    Math.floor(
      Math.min(
        HIGHEST_FLOOR,
        ...[...past, ...ahead].map(({ recall }) => recall),
      ) * 10,
    ) / 10;

  const draw = ({ x, y }: Scales): ReactElement => {
    const at = ({ atMs, recall }: CurvePoint): { cx: number; cy: number } => ({
      cx: x((atMs - fromMs) / Math.max(1, toMs - fromMs)),
      cy: y(recall),
    });
    const through = (points: CurvePoint[]): string =>
      points
        .map(at)
        .map(({ cx, cy }) => `${cx},${cy}`)
        .join(' ');
    const line = {
      fill: 'none',
      stroke: colors.chartNew,
      strokeWidth: 2,
      strokeLinejoin: 'round',
    } as const;
    return (
      <>
        <Line
          x1={at(now).cx}
          x2={at(now).cx}
          y1={y(1)}
          y2={y(floor)}
          stroke={colors.muted}
        />
        <Polyline {...line} points={through(past)} />
        <Polyline {...line} points={through(ahead)} strokeDasharray="4 4" />
        {ratings.map((rating, index) => (
          <Circle
            key={index}
            {...at(rating)}
            r={4}
            fill={colors[inkOf(RESULT_TINTS[rating.result])]}
          />
        ))}
        <Circle {...line} {...at(returns)} r={7} />
      </>
    );
  };

  return (
    <>
      <Plot
        label={t('curve.summary', {
          ratings: ratings
            .map(({ result }) => t(`common:rating.${result}`))
            .join(', '),
        })}
        range={[floor, 1]}
        guides={[floor, RECALL_AT_RETURN, 1].map(value => ({
          value,
          label: percent(value),
        }))}
        ends={[format.date(fromMs, 'short'), format.date(toMs, 'short')]}
      >
        {draw}
      </Plot>
      <Legend
        entries={RATINGS.map(rating => ({
          label: t(`common:rating.${rating}`),
          color: inkOf(RESULT_TINTS[rating]),
        }))}
      />
      <Text variant="note" color="muted">
        {t('curve.key')}
      </Text>
    </>
  );
}
