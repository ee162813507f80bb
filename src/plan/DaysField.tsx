import dayjs from 'dayjs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { memo, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from 'components/Card';
import { Choices } from 'components/Choices';
import { PickerRow } from 'components/PickerRow';
import { addDays, daysBetween, type Day } from 'core/calendar/day';
import { todayOf } from 'core/plan/learner';
import { TARGET_DAYS } from 'core/plan/plan';
import { useFormat } from 'hooks/useFormat';
import { useRule } from 'hooks/useRule';
import type { FieldProps } from './field';
import { Stepper } from './Stepper';

const PRESETS = [7, 15, 30, 60];

export const DaysField = memo(function DaysField({
  control,
}: FieldProps): ReactElement {
  const { t } = useTranslation(['plan', 'common']);
  const format = useFormat();
  const today = useRule(todayOf);
  const { value: days, onChange } = useController({
    control,
    name: 'days',
  }).field;
  const [examDay, setExamDay] = useState<Day | null>(null);

  // A saved plan's days can lie outside the range: near its end, or after the clock was set back.
  const setDays = (count: number): void =>
    onChange(Math.min(TARGET_DAYS.most, Math.max(TARGET_DAYS.least, count)));

  // A plan that is set by the exam's date ends on its eve.
  const examAfter = (count: number): Date =>
    dayjs(addDays(today, count)).toDate();
  const pickExam = (date: Date): void => {
    const day = dayjs(date).format('YYYY-MM-DD');
    setExamDay(day);
    setDays(daysBetween(today, day));
  };

  return (
    <Card title={t('days.title')}>
      <Stepper days={days} onChange={setDays} />
      <Choices
        label={t('days.presets')}
        options={PRESETS}
        value={days}
        labelOf={count => t('days.preset', { count })}
        onChange={onChange}
      />
      <PickerRow
        icon={CalendarDays}
        title={t('exam.title')}
        detail={
          examDay === addDays(today, days)
            ? t('exam.chosen', { date: format.date(examDay, 'short') })
            : t('exam.hint')
        }
        picker={{
          mode: 'date',
          value: examAfter(Math.max(days, TARGET_DAYS.least)),
          minimumDate: examAfter(TARGET_DAYS.least),
          maximumDate: examAfter(TARGET_DAYS.most),
          onPick: pickExam,
        }}
      />
    </Card>
  );
});
