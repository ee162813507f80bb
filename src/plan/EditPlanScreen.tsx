import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from 'components/ConfirmSheet';
import { Text } from 'components/Text';
import { todayOf } from 'core/plan/learner';
import { choicesOf, type Choices } from 'core/plan/plan';
import { useRule } from 'hooks/useRule';
import { useAppDispatch, useAppSelector } from 'hooks/useStore';
import { selectPlan } from 'store/progress/selectors';
import { choosePlan } from 'store/progress/thunks';
import { PlanForm } from './PlanForm';

function PlanEditor({ saved }: { saved: Choices }): ReactElement {
  const { t } = useTranslation('plan');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const form = useForm({ defaultValues: saved });
  const [stage, setStage] = useState<'editing' | 'asking' | 'leaving'>(
    'editing',
  );

  usePreventRemove(form.formState.isDirty && stage !== 'leaving', () =>
    setStage('asking'),
  );
  useEffect(() => {
    if (stage === 'leaving') navigation.goBack();
  }, [navigation, stage]);

  const save = (choices: Choices): void => {
    dispatch(choosePlan(choices));
    setStage('leaving');
  };

  return (
    <PlanForm
      form={form}
      edges="bottom"
      submitLabel={t('save')}
      onSubmit={save}
    >
      <Text variant="detail" color="muted">
        {t('editNote')}
      </Text>
      {stage === 'asking' && (
        <ConfirmSheet
          title={t('discard.title')}
          message={t('discard.body')}
          confirm={{
            label: t('discard.action'),
            onPress: () => setStage('leaving'),
          }}
          onCancel={() => setStage('editing')}
        />
      )}
    </PlanForm>
  );
}

export function EditPlanScreen(): ReactElement | null {
  const plan = useAppSelector(selectPlan);
  const today = useRule(todayOf);
  // The form counts days from today, so a new day starts it afresh.
  return plan && <PlanEditor key={today} saved={choicesOf(plan, today)} />;
}
