import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { Row } from 'components/Stack';
import { useColors } from 'hooks/useColors';

const GAPS = Array.from({ length: 15 }, (_, index) => index);

/** The microphone's level. Setting it moves a meter without rendering anything around it. */
export const useLevel = (): Animated.Value =>
  useState(() => new Animated.Value(0))[0];

/** A row of lamps, to stand on a card. */
export const LevelMeter = memo(function LevelMeter({
  level,
}: {
  level: Animated.Value;
}): ReactElement {
  const { t } = useTranslation('exam');
  const colors = useColors();
  const lit = useMemo(
    () => ({
      backgroundColor: colors.chartReview,
      transform: [{ scaleX: level }],
    }),
    [colors, level],
  );
  return (
    <Row
      accessible
      role="img"
      aria-label={t('level')}
      align="stretch"
      justify="space-evenly"
      style={[styles.meter, { backgroundColor: colors.outline }]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.lit, lit]} />
      {GAPS.map(gap => (
        <View
          key={gap}
          style={[styles.gap, { backgroundColor: colors.card }]}
        />
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({
  meter: { flexGrow: 1, minWidth: 80, height: 14 },
  lit: { transformOrigin: 'left' },
  gap: { width: 2 },
});
