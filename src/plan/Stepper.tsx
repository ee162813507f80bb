import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from 'components/IconButton';
import { Row } from 'components/Stack';
import { Text } from 'components/Text';
import { TARGET_DAYS } from 'core/plan/plan';
import { useAnnouncement } from 'hooks/useAnnouncement';
import { useInterval } from 'hooks/useInterval';
import { layout } from 'styles/layout';

type Direction = -1 | 1;

const HOLD_DELAY_MS = 300;
const REPEAT_MS = 60;

interface Props {
  days: number;
  onChange: (days: number) => void;
}

/** Steps by one day, and keeps stepping while a button is held. */
export function Stepper({ days, onChange }: Props): ReactElement {
  const { t } = useTranslation(['plan', 'common']);
  const shown = t('common:days', { count: days });
  useAnnouncement(shown);
  const [held, setHeld] = useState<Direction | null>(null);
  const canStep = (direction: Direction): boolean =>
    direction < 0 ? days > TARGET_DAYS.least : days < TARGET_DAYS.most;
  const step = (direction: Direction): void => onChange(days + direction);
  useInterval(
    () => (held && canStep(held) ? step(held) : setHeld(null)),
    held && REPEAT_MS,
  );

  const button = (direction: Direction): ReactElement => (
    <IconButton
      icon={direction < 0 ? Minus : Plus}
      label={t(direction < 0 ? 'days.fewer' : 'days.more')}
      size={48}
      disabled={!canStep(direction)}
      delayLongPress={HOLD_DELAY_MS}
      onPress={() => step(direction)}
      onLongPress={() => setHeld(direction)}
      onPressOut={() => setHeld(null)}
    />
  );

  return (
    <Row gap="s">
      {button(-1)}
      <Text
        variant="title"
        center
        role="status"
        aria-live="polite"
        style={layout.fill}
      >
        {shown}
      </Text>
      {button(1)}
    </Row>
  );
}
