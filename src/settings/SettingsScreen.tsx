import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import Info from 'lucide-react-native/icons/info';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from 'components/Card';
import { Divider } from 'components/Divider';
import { MenuRow } from 'components/MenuRow';
import { Screen } from 'components/Screen';
import { ScreenTitle } from 'components/ScreenTitle';
import { useFormat } from 'hooks/useFormat';
import { useAppSelector } from 'hooks/useStore';
import { selectIsMember } from 'store/entitlement/selectors';
import { selectPlan } from 'store/progress/selectors';
import { Preferences } from './Preferences';
import { ReminderCard } from './ReminderCard';
import { ResetRow } from './ResetRow';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const format = useFormat();
  const plan = useAppSelector(selectPlan);
  const member = useAppSelector(selectIsMember);
  return (
    <Screen edges="top">
      <ScreenTitle title={t('title')} />
      <Card>
        {plan && (
          <MenuRow
            icon={Target}
            title={t('plan.title')}
            detail={t('plan.detail', {
              count: plan.categories.length,
              date: format.date(plan.endDate, 'short'),
            })}
            onPress={() => navigation.navigate('EditPlan')}
          />
        )}
        <Divider />
        <MenuRow
          icon={Crown}
          tint="amber"
          title={t('membership.title')}
          detail={t(member ? 'membership.active' : 'membership.offer')}
          onPress={() => navigation.navigate('Paywall')}
        />
      </Card>
      <ReminderCard />
      <Preferences />
      <Card>
        <MenuRow
          icon={Info}
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
        <Divider />
        <ResetRow />
      </Card>
    </Screen>
  );
}
