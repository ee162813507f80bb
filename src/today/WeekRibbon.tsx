import dayjs from 'dayjs';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChartLabel } from 'components/ChartLabel';
import { Icon } from 'components/Icon';
import { Row, Stack } from 'components/Stack';
import { RADIUS, SPACE } from 'constants/theme/metrics';
import { addDays, daysFrom, type Day } from 'core/calendar/day';
import { todayOf, type Context } from 'core/plan/learner';
import { activityOn, type DayActivity } from 'core/progress/activity';
import { useColors } from 'hooks/useColors';
import { useFormat } from 'hooks/useFormat';
import { useRule } from 'hooks/useRule';
import { layout } from 'styles/layout';

const LOOKS = {
  today: { ground: 'brand', ink: 'onBrand' },
  studied: { ground: 'greenSoft', ink: 'greenInk' },
  other: { ground: 'card', ink: 'muted' },
} as const;

/** Monday to Sunday. */
function thisWeek(context: Context): DayActivity[] {
  const today = todayOf(context);
  const monday = addDays(today, -((dayjs(today).day() + 6) % 7));
  return daysFrom(monday, 7).map(date => activityOn(context, date));
}

export function WeekRibbon({ today }: { today: Day }): ReactElement {
  const { t } = useTranslation('today');
  const colors = useColors();
  const format = useFormat();
  return (
    <Row gap="xs">
      {useRule(thisWeek).map(({ date, ratingCount }) => {
        const studied = ratingCount > 0;
        const { ground, ink } =
          date === today ? LOOKS.today : LOOKS[studied ? 'studied' : 'other'];
        const name = format.date(date, 'long');
        return (
          <Stack
            key={date}
            fill
            accessible
            role="img"
            aria-label={studied ? t('studiedOn', { date: name }) : name}
            align="center"
            style={[styles.day, { backgroundColor: colors[ground] }]}
          >
            <ChartLabel color={ink}>{format.date(date, 'weekday')}</ChartLabel>
            <View style={[layout.center, styles.mark]}>
              {studied ? (
                <Icon icon={Check} color={ink} />
              ) : (
                <ChartLabel variant="strong" color={ink}>
                  {dayjs(date).date()}
                </ChartLabel>
              )}
            </View>
          </Stack>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: { borderRadius: RADIUS.card, paddingVertical: SPACE.s },
  mark: { height: SPACE.xl },
});
