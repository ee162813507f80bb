import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from 'components/Card';
import { Choices } from 'components/Choices';
import { MenuRow } from 'components/MenuRow';
import { Sheet } from 'components/Sheet';
import { Row } from 'components/Stack';
import { Tag } from 'components/Tag';
import { Text } from 'components/Text';
import { REGIONS, TYPICAL_CONTRASTS } from 'core/plan/regions';
import type { FieldProps } from './field';

export const RegionField = memo(function RegionField({
  control,
}: FieldProps): ReactElement {
  const { t } = useTranslation(['plan', 'common']);
  const { value: region, onChange } = useController({
    control,
    name: 'region',
  }).field;
  const [open, setOpen] = useState(false);
  return (
    <Card>
      <MenuRow
        icon={MapPin}
        tint="pink"
        title={t('region.title')}
        detail={
          region
            ? t('region.chosen', { region: t(`regions.${region}`) })
            : t('region.hint')
        }
        onPress={() => setOpen(true)}
      />
      {region && (
        <Row wrap gap="xs">
          {TYPICAL_CONTRASTS[region].map(contrast => (
            <Tag
              key={contrast}
              tint="pink"
              label={t(`common:contrast.${contrast}`)}
            />
          ))}
        </Row>
      )}
      {open && (
        <Sheet title={t('region.title')} onClose={() => setOpen(false)}>
          <Text variant="detail" color="muted">
            {t('region.hint')}
          </Text>
          <Choices
            label={t('region.title')}
            options={[...REGIONS, null]}
            value={region}
            labelOf={option => t(option ? `regions.${option}` : 'region.none')}
            onChange={option => {
              onChange(option);
              setOpen(false);
            }}
          />
        </Sheet>
      )}
    </Card>
  );
});
