import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from 'constants/theme/metrics';
import type { ColorToken } from 'constants/theme/palette';
import { useColors } from 'hooks/useColors';

interface Props {
  /** Laid end to end; shares are of the whole bar. */
  parts: readonly { share: number; color: ColorToken }[];
  label: string;
  ground?: ColorToken;
}

/** A horizontal bar of progress. */
export function Meter({ parts, label, ground = 'track' }: Props): ReactElement {
  const colors = useColors();
  const percent = Math.round(
    parts.reduce((sum, { share }) => sum + share, 0) * 100,
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors[ground] }]}
    >
      {parts.map(({ share, color }) => (
        <View
          key={color}
          style={{ width: `${share * 100}%`, backgroundColor: colors[color] }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: 8,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
});
