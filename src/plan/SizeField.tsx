import { memo, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from 'components/Card';
import { Choices } from 'components/Choices';
import { Stack } from 'components/Stack';
import { Text } from 'components/Text';
import { FREE_PASSAGES } from 'core/plan/access';
import { CARD_PLACES, PASSAGE_PLACES, type Places } from 'core/plan/plan';
import { useAppSelector } from 'hooks/useStore';
import { selectIsMember } from 'store/entitlement/selectors';
import type { FieldProps } from './field';

const SIZED = ['mono', 'multi', 'passage'] as const;

export const SizeField = memo(function SizeField({
  control,
}: FieldProps): ReactElement | null {
  const { t } = useTranslation(['plan', 'common']);
  const member = useAppSelector(selectIsMember);
  const categories = useWatch({ control, name: 'categories' });
  const { value: places, onChange } = useController({
    control,
    name: 'places',
  }).field;
  const sized = SIZED.filter(category => categories.includes(category));
  if (sized.length === 0) return null;
  return (
    <Card title={t('size.title')}>
      <Text variant="note" color="muted">
        {t('size.hint')}
      </Text>
      {sized.map(category => (
        <Stack key={category} gap="xs">
          <Text variant="label">{t(`common:category.${category}`)}</Text>
          <Choices<Places[keyof Places]>
            label={t(`common:category.${category}`)}
            options={category === 'passage' ? PASSAGE_PLACES : CARD_PLACES}
            value={places[category]}
            labelOf={count =>
              count === 'all' ? t('size.all') : t('size.count', { count })
            }
            onChange={count => onChange({ ...places, [category]: count })}
          />
          {category === 'passage' &&
            !member &&
            places.passage !== FREE_PASSAGES && (
              <Text variant="note" color="amberInk">
                {t('size.freePassages', { free: FREE_PASSAGES })}
              </Text>
            )}
        </Stack>
      ))}
    </Card>
  );
});
