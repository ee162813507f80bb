import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LEVEL_TINTS, LEVELS } from 'constants/looks';
import { inkOf } from 'constants/theme/palette';
import { Legend } from './Legend';

export function LevelLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <Legend
      entries={LEVELS.map(level => ({
        label: t(`level.${level}`),
        color: inkOf(LEVEL_TINTS[level]),
      }))}
    />
  );
}
