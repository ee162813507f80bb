import type { ReactElement } from 'react';
import { Circle, Polyline } from 'react-native-svg';
import type { Scales } from 'components/Plot';
import type { ColorToken } from 'constants/theme/palette';
import { useColors } from 'hooks/useColors';

interface Props {
  scales: Scales;
  color: ColorToken;
  /** Evenly spaced; null leaves a point out. */
  values: readonly (number | null)[];
}

export function TrendLine({
  scales: { x, y },
  color,
  values,
}: Props): ReactElement {
  const ink = useColors()[color];
  const points = values.flatMap((value, index) =>
    value === null
      ? []
      : {
          cx: x(values.length > 1 ? index / (values.length - 1) : 0.5),
          cy: y(value),
        },
  );
  return (
    <>
      <Polyline
        points={points.map(({ cx, cy }) => `${cx},${cy}`).join(' ')}
        fill="none"
        stroke={ink}
        strokeWidth={2}
      />
      {points.map(point => (
        <Circle key={point.cx} {...point} r={4} fill={ink} />
      ))}
    </>
  );
}
