import Store from 'lucide-react-native/icons/store';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from 'components/Button';
import { Notice } from 'components/Notice';
import { Screen } from 'components/Screen';
import { Stack } from 'components/Stack';
import { StateView } from 'components/StateView';
import { Text } from 'components/Text';
import { useScoringReach } from 'hooks/useScoringReach';
import { useAppSelector } from 'hooks/useStore';
import type { ScreenProps } from 'navigation/types';
import type { ProductId } from 'services/billing';
import { selectIsMember } from 'store/entitlement/selectors';
import { Benefits } from './Benefits';
import { Headline } from './Headline';
import { LegalLinks } from './LegalLinks';
import { Offer } from './Offer';
import { useShop } from './useShop';

const EMPTY_ICONS = {
  loading: 'loading',
  unreachable: WifiOff,
  unavailable: Store,
} as const;

export function PaywallScreen({
  navigation,
}: ScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation(['paywall', 'common']);
  const reach = useScoringReach();
  const isMember = useAppSelector(selectIsMember);
  const [chosenId, setChosenId] = useState<ProductId>('yearly');
  const { products, pending, setback, reload, purchase, restore } = useShop(
    () => {
      if (navigation.isFocused()) navigation.goBack();
    },
  );
  const offers = typeof products === 'string' ? [] : products;
  const chosen = offers.find(({ id }) => id === chosenId) ?? offers[0];

  if (isMember)
    return (
      <Screen>
        <Notice kind="success" message={t('member')} />
        <Benefits />
      </Screen>
    );

  if (!chosen) {
    const state = typeof products === 'string' ? products : 'unavailable';
    return (
      <Screen
        footer={
          state === 'unreachable' && (
            <Button label={t('common:retry')} onPress={reload} />
          )
        }
      >
        <StateView
          icon={EMPTY_ICONS[state]}
          title={t(`${state}.title`)}
          body={t(`${state}.body`)}
        />
      </Screen>
    );
  }

  const terms = {
    price: t(`offer.${chosen.id}.price`, { price: chosen.price }),
    days: chosen.trialDays,
  };
  const deal =
    chosen.id === 'card'
      ? 'card'
      : chosen.trialDays > 0
        ? 'trial'
        : 'subscription';
  const footer = (
    <>
      {setback && (
        <Notice
          kind={setback === 'buying.cancelled' ? 'info' : 'warning'}
          message={t(setback)}
        />
      )}
      <Text variant="note" color="muted" center>
        {t(`deal.${deal}.terms`, terms)}
      </Text>
      {/* Nothing is sold until it is known whether scoring can be reached. */}
      <Button
        label={t(`deal.${deal}.action`, terms)}
        busy={pending === 'buying' || reach === 'checking'}
        disabled={pending === 'restoring'}
        onPress={() => purchase(chosen.id)}
      />
      <Button
        small
        kind="ghost"
        label={t('restore')}
        busy={pending === 'restoring'}
        disabled={pending === 'buying'}
        onPress={restore}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      {reach === 'unreachable' && (
        <Notice kind="warning" message={t('outOfReach')} />
      )}
      <Headline />
      <Stack gap="s" role="radiogroup" aria-label={t('title')}>
        {offers.map(product => (
          <Offer
            key={product.id}
            product={product}
            isChosen={product === chosen}
            onPress={() => setChosenId(product.id)}
          />
        ))}
      </Stack>
      <Benefits />
      <LegalLinks />
    </Screen>
  );
}
