import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from 'components/Icon';
import { Row, Stack } from 'components/Stack';
import { Text } from 'components/Text';
import { Touchable } from 'components/Touchable';
import { RADIUS, SPACE } from 'constants/theme/metrics';
import { useColors } from 'hooks/useColors';
import type { Product } from 'services/billing';

interface Props {
  product: Product;
  isChosen: boolean;
  onPress: () => void;
}

export function Offer({
  product: { id, price, trialDays },
  isChosen,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation('paywall');
  const colors = useColors();
  const hasTrial = trialDays > 0;
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      onPress={onPress}
      style={[
        styles.offer,
        {
          backgroundColor: colors.card,
          borderColor: isChosen ? colors.chartNew : colors.card,
        },
      ]}
    >
      <Row gap="m">
        <Icon
          icon={isChosen ? CircleCheck : Circle}
          color={isChosen ? 'link' : 'muted'}
          size={22}
        />
        <Stack fill>
          <Row wrap justify="space-between">
            <Text variant="strong">{t(`offer.${id}.name`)}</Text>
            <Text variant="strong">{t(`offer.${id}.price`, { price })}</Text>
          </Row>
          <Text variant="note" color={hasTrial ? 'greenInk' : 'muted'}>
            {hasTrial
              ? t('trial', { days: trialDays })
              : t(`offer.${id}.detail`)}
          </Text>
        </Stack>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  offer: { borderWidth: 2, borderRadius: RADIUS.card, padding: SPACE.m },
});
