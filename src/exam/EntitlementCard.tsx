import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from 'components/Card';
import { MenuRow } from 'components/MenuRow';
import { useFormat } from 'hooks/useFormat';
import { useAppSelector } from 'hooks/useStore';
import { selectCardCount, selectMembership } from 'store/entitlement/selectors';
import { selectHeldCardIds } from 'store/exam/selectors';

export function EntitlementCard(): ReactElement {
  const { t } = useTranslation('exam');
  const format = useFormat();
  const navigation = useNavigation();
  const membership = useAppSelector(selectMembership);
  const count = useAppSelector(selectCardCount);
  const heldCount = useAppSelector(selectHeldCardIds).length;

  const cards = t('owned.cards', { count });
  const row = membership
    ? {
        icon: Crown,
        title: t(`owned.${membership.inTrial ? 'trial' : membership.product}`),
        detail: [
          t('owned.until', {
            date: format.date(membership.expiresAt, 'medium'),
          }),
          ...(count > 0 ? [cards] : []),
        ].join('\n'),
      }
    : {
        icon: Ticket,
        title: cards,
        detail:
          heldCount > 0
            ? t('owned.held', { count: heldCount })
            : t(count > 0 ? 'owned.oneEach' : 'owned.none'),
      };
  return (
    <Card>
      <MenuRow
        {...row}
        tint={membership ? 'amber' : 'blue'}
        onPress={() => navigation.navigate('Paywall')}
      />
    </Card>
  );
}
