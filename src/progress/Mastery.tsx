import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from 'components/Card';
import { Legend } from 'components/Legend';
import { Meter } from 'components/Meter';
import { Row, Stack } from 'components/Stack';
import { Text } from 'components/Text';
import { LEVEL_TINTS, LEVELS } from 'constants/looks';
import { inkOf } from 'constants/theme/palette';
import { CATEGORIES, type Category } from 'core/bank/types';
import { levelsByCategory, type LevelCounts } from 'core/progress/levels';
import { useRule } from 'hooks/useRule';

function CategoryMastery({
  category,
  counts,
}: {
  category: Category;
  counts: LevelCounts;
}): ReactElement | null {
  const { t } = useTranslation();
  const studied = counts.learning + counts.solid + counts.mastered;
  const total = studied + counts.ahead;
  if (total === 0) return null;
  const name = t(`category.${category}`);
  const parts = LEVELS.map(level => ({
    label: `${t(`level.${level}`)} ${counts[level]}`,
    share: counts[level] / total,
    color: inkOf(LEVEL_TINTS[level]),
  }));
  return (
    <Stack gap="xs" role="group" aria-label={name}>
      <Row wrap justify="space-between">
        <Text variant="label">{name}</Text>
        <Text variant="note" color="muted">
          {studied} / {total}
        </Text>
      </Row>
      <Meter label={name} parts={parts} />
      {studied > 0 && <Legend entries={parts} />}
    </Stack>
  );
}

export function Mastery(): ReactElement {
  const { t } = useTranslation('progress');
  const levels = useRule(levelsByCategory);
  return (
    <Card title={t('mastery.title')} gap="l">
      {CATEGORIES.map(category => (
        <CategoryMastery
          key={category}
          category={category}
          counts={levels[category]}
        />
      ))}
      <Text variant="note" color="muted">
        {t('mastery.key')}
      </Text>
    </Card>
  );
}
