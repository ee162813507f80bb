import {
  useDeferredValue,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from 'components/Button';
import { Notice } from 'components/Notice';
import { Screen } from 'components/Screen';
import type { Choices } from 'core/plan/plan';
import { planPreviewer } from 'core/plan/preview';
import { useRule } from 'hooks/useRule';
import { CategoriesField } from './CategoriesField';
import { DaysField } from './DaysField';
import { LoadChart } from './LoadChart';
import { Outlook } from './Outlook';
import { RegionField } from './RegionField';
import { SizeField } from './SizeField';

interface Props {
  form: UseFormReturn<Choices>;
  edges: 'bottom' | 'both';
  submitLabel: string;
  onSubmit: (choices: Choices) => void;
  /** Stands above the fields. */
  children: ReactNode;
}

/** The choices that make a plan, with a live forecast of what they ask. */
export function PlanForm({
  form,
  edges,
  submitLabel,
  onSubmit,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('plan');
  const { control } = form;
  // Deferred, so that a held stepper never waits for the forecast.
  const choices = useDeferredValue(
    useWatch({ control, compute: values => values }),
  );
  const previewOf = useRule(planPreviewer);
  const preview = useMemo(() => previewOf(choices), [previewOf, choices]);
  const empty = choices.categories.length === 0;

  const footer = (
    <>
      {empty ? (
        <Notice kind="error" message={t('noCategory')} />
      ) : (
        <Outlook
          preview={preview}
          days={choices.days}
          onUseDays={days => form.setValue('days', days, { shouldDirty: true })}
        />
      )}
      <Button
        label={submitLabel}
        disabled={empty}
        onPress={() => void form.handleSubmit(onSubmit)()}
      />
    </>
  );

  return (
    <Screen edges={edges} footer={footer}>
      {children}
      <CategoriesField control={control} counts={preview.counts} />
      <DaysField control={control} />
      <LoadChart preview={preview} />
      <SizeField control={control} />
      <RegionField control={control} />
    </Screen>
  );
}
