import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from 'components/Button';
import { Notice } from 'components/Notice';
import { ShortfallNotice } from 'components/ShortfallNotice';
import type { Shortfall } from 'core/plan/dayPlan';
import type { TodaySummary } from 'core/study/today';
import { useAppDispatch } from 'hooks/useStore';
import { extendDeadline } from 'store/progress/thunks';

export function PlanNotices({
  today: { shortfall, daysRemaining, reviewsWaiting },
}: {
  today: TodaySummary;
}): ReactElement {
  const { t } = useTranslation('today');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const editPlan = (): void => navigation.navigate('EditPlan');
  const remedies = ({ extendTo, neededDays }: Shortfall): Action[] => [
    ...(extendTo > daysRemaining
      ? [
          {
            label: t('extend', { days: extendTo }),
            onPress: () => dispatch(extendDeadline()),
          },
        ]
      : []),
    ...(neededDays > extendTo
      ? [{ label: t('studyLess'), onPress: editPlan }]
      : []),
  ];
  return (
    <>
      {shortfall && (
        <ShortfallNotice shortfall={shortfall} actions={remedies(shortfall)} />
      )}
      {!shortfall && daysRemaining === 0 && (
        <Notice
          kind="info"
          message={t('pastDeadline')}
          actions={[{ label: t('newDeadline'), onPress: editPlan }]}
        />
      )}
      {reviewsWaiting > 0 && (
        <Notice
          kind="info"
          message={t('reviewsWaiting', { count: reviewsWaiting })}
        />
      )}
    </>
  );
}
