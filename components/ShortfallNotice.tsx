import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Shortfall } from 'core/plan/dayPlan';
import type { Action } from './Button';
import { Notice } from './Notice';

const YEAR_DAYS = 365;

interface Props {
  shortfall: Shortfall;
  actions: readonly Action[];
}

/** The warning that the deadline cannot be met under the daily cap. */
export function ShortfallNotice({
  shortfall: { neededDays, extendTo },
  actions,
}: Props): ReactElement {
  const { t } = useTranslation('plan');
  const need =
    neededDays > YEAR_DAYS
      ? t('shortfall.moreThan', { days: YEAR_DAYS })
      : t('shortfall.about', { days: neededDays });
  return (
    <Notice
      kind="warning"
      message={
        neededDays > extendTo
          ? t('shortfall.tooLong', { need, days: extendTo })
          : need
      }
      actions={actions}
    />
  );
}
