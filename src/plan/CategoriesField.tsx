import { memo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CategoryTile, TileGrid } from 'components/CategoryTile';
import { Text } from 'components/Text';
import { CATEGORIES } from 'core/bank/types';
import type { PlanPreview } from 'core/plan/preview';
import type { FieldProps } from './field';

export const CategoriesField = memo(function CategoriesField({
  control,
  counts,
}: FieldProps & Pick<PlanPreview, 'counts'>): ReactElement {
  const { t } = useTranslation('plan');
  const { value, onChange } = useController({
    control,
    name: 'categories',
    rules: { required: true },
  }).field;
  return (
    <>
      <Text variant="strong" role="heading">
        {t('categories')}
      </Text>
      <TileGrid>
        {CATEGORIES.map(category => {
          const { planned, total } = counts[category];
          const part = category === 'passage' ? 'count.first' : 'count.picked';
          const checked = value.includes(category);
          return (
            <CategoryTile
              key={category}
              category={category}
              detail={t(planned === total ? 'count.all' : part, {
                planned,
                total,
              })}
              checked={checked}
              onPress={() =>
                onChange(
                  CATEGORIES.filter(other =>
                    other === category ? !checked : value.includes(other),
                  ),
                )
              }
            />
          );
        })}
      </TileGrid>
    </>
  );
});
