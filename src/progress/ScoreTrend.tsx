import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from 'components/Button';
import { Card } from 'components/Card';
import { Plot } from 'components/Plot';
import { Tag } from 'components/Tag';
import { Text } from 'components/Text';
import { shownScore } from 'core/exam/marking';
import { useFormat } from 'hooks/useFormat';
import { useAppSelector } from 'hooks/useStore';
import { selectScoreTrend } from 'store/exam/selectors';
import { TrendLine } from './TrendLine';

const MOST_SHOWN = 20;
const FULL_MARKS = 100;
const HIGHEST_FLOOR = 80;

export function ScoreTrend(): ReactElement {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const format = useFormat();
  const scores = useAppSelector(selectScoreTrend).slice(-MOST_SHOWN);
  const [first] = scores;
  const latest = scores[scores.length - 1];

  if (!first || !latest) {
    return (
      <Card title={t('scores.title')} gap="s">
        <Text variant="note" color="muted">
          {t('scores.none')}
        </Text>
        <Button
          small
          kind="secondary"
          label={t('scores.sit')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Lobby' })}
        />
      </Card>
    );
  }

  const totals = scores.map(({ total }) => total);
  const floor = Math.floor(Math.min(HIGHEST_FLOOR, ...totals) / 10) * 10;
  return (
    <Card
      title={t('scores.title')}
      aside={
        <Tag
          tint="blue"
          label={t('scores.latest', { score: shownScore(latest.total) })}
        />
      }
    >
      <Plot
        label={t('scores.summary', {
          scores: totals.map(shownScore).join(', '),
        })}
        range={[floor, FULL_MARKS]}
        guides={[floor, (floor + FULL_MARKS) / 2, FULL_MARKS].map(value => ({
          value,
          label: String(value),
        }))}
        ends={[
          format.date(first.startedAt, 'short'),
          format.date(latest.startedAt, 'short'),
        ]}
      >
        {scales => (
          <TrendLine scales={scales} color="chartNew" values={totals} />
        )}
      </Plot>
    </Card>
  );
}
