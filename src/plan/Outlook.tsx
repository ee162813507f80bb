import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShortfallNotice } from 'components/ShortfallNotice';
import { Row, Stack } from 'components/Stack';
import { Text } from 'components/Text';
import type { PlanPreview } from 'core/plan/preview';
import { useFormat } from 'hooks/useFormat';
import { shownMinutes } from 'utils/minutes';

interface Props {
  preview: PlanPreview;
  days: number;
  onUseDays: (days: number) => void;
}

/** What the choices come to, kept in view while they change. */
export function Outlook({
  preview: { newPerDay, secPerDay, endDate, shortfall },
  days,
  onUseDays,
}: Props): ReactElement {
  const { t } = useTranslation('plan');
  const format = useFormat();
  const figures = [
    { label: t('outlook.newPerDay'), value: newPerDay },
    { label: t('outlook.minutesPerDay'), value: shownMinutes(secPerDay) },
    { label: t('outlook.finish'), value: format.date(endDate, 'short') },
  ];
  return (
    <>
      {shortfall && (
        <ShortfallNotice
          shortfall={shortfall}
          actions={
            shortfall.extendTo > days
              ? [
                  {
                    label: t('shortfall.use', { days: shortfall.extendTo }),
                    onPress: () => onUseDays(shortfall.extendTo),
                  },
                ]
              : []
          }
        />
      )}
      <Row align="flex-start">
        {figures.map(({ label, value }) => (
          <Stack
            key={label}
            fill
            accessible
            role="group"
            aria-label={`${label}: ${value}`}
          >
            <Text variant="heading" center>
              {value}
            </Text>
            <Text variant="caption" color="muted" center>
              {label}
            </Text>
          </Stack>
        ))}
      </Row>
    </>
  );
}
