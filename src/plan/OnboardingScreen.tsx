import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Brand } from 'components/Brand';
import { ScreenTitle } from 'components/ScreenTitle';
import { DEFAULT_CHOICES } from 'core/plan/plan';
import { useAppDispatch } from 'hooks/useStore';
import { choosePlan } from 'store/progress/thunks';
import { PlanForm } from './PlanForm';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation('plan');
  const dispatch = useAppDispatch();
  const form = useForm({ defaultValues: DEFAULT_CHOICES });
  return (
    <PlanForm
      form={form}
      edges="both"
      submitLabel={t('continue')}
      onSubmit={choices => dispatch(choosePlan(choices))}
    >
      <Brand size={44} />
      <ScreenTitle title={t('welcome')} subtitle={t('promise')} />
    </PlanForm>
  );
}
