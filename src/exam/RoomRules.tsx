import BellRing from 'lucide-react-native/icons/bell-ring';
import Pause from 'lucide-react-native/icons/pause';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from 'components/Card';
import { MenuRow } from 'components/MenuRow';

const RULES = [
  { name: 'beep', icon: BellRing, tint: 'blue' },
  { name: 'limit', icon: Timer, tint: 'green' },
  { name: 'pause', icon: Pause, tint: 'amber' },
] as const;

export function RoomRules(): ReactElement {
  const { t } = useTranslation('exam');
  return (
    <Card gap="l">
      {RULES.map(({ name, ...badge }) => (
        <MenuRow
          key={name}
          {...badge}
          title={t(`rules.${name}.title`)}
          detail={t(`rules.${name}.detail`)}
        />
      ))}
    </Card>
  );
}
