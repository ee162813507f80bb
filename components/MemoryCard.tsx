import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { forgettingCurve } from 'core/schedule/curve';
import { useFormat } from 'hooks/useFormat';
import { useServices } from 'hooks/useServices';
import { useReviewState } from 'hooks/useReviewState';
import { percent } from 'utils/percent';
import { Card } from './Card';
import { CurveChart } from './CurveChart';
import { LevelTag } from './LevelTag';
import { Row } from './Stack';
import { StatTile } from './StatTile';

/** A studied item's forgetting curve, its recall now, and when it comes back. */
export function MemoryCard({
  itemId,
}: {
  itemId: string;
}): ReactElement | null {
  const { t } = useTranslation('study');
  const format = useFormat();
  const { clock } = useServices();
  const [nowMs] = useState(() => clock.now());
  const state = useReviewState(itemId);
  if (!state) return null;
  const curve = forgettingCurve(state, nowMs);
  return (
    <Card title={t('curve.title')} aside={<LevelTag state={state} />}>
      <CurveChart curve={curve} />
      <Row wrap gap="s" align="stretch">
        <StatTile
          tint="blue"
          label={t('curve.recall')}
          value={percent(curve.now.recall)}
        />
        <StatTile
          tint="green"
          label={t('curve.returns')}
          value={
            state.dueAt > nowMs
              ? format.date(state.dueAt, 'short')
              : t('curve.due')
          }
        />
      </Row>
    </Card>
  );
}
