import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from 'components/Card';
import { ChartLabel } from 'components/ChartLabel';
import { Meter } from 'components/Meter';
import { Ring } from 'components/Ring';
import { Row, Stack } from 'components/Stack';
import { Tag } from 'components/Tag';
import { Text } from 'components/Text';
import type { Score } from 'core/exam/life';
import { gradeOf, nextGrade, shownScore } from 'core/exam/marking';
import { SECTION_INDEXES, SECTIONS } from 'core/exam/sections';
import type { SectionIndex, Unjudged } from 'core/exam/types';
import { useFormat } from 'hooks/useFormat';

function SectionScore({
  section,
  score,
}: {
  section: SectionIndex;
  score: number;
}): ReactElement {
  const { t } = useTranslation('exam');
  const name = t(`section.${section}.name`);
  const { maxScore } = SECTIONS[section];
  return (
    <Stack gap="xs">
      <Row wrap justify="space-between">
        <Text variant="detail">{name}</Text>
        <Text variant="label">
          {score}
          <Text variant="note" color="muted">{` / ${maxScore}`}</Text>
        </Text>
      </Row>
      <Meter
        label={name}
        parts={[{ share: score / maxScore, color: 'chartNew' }]}
      />
    </Stack>
  );
}

export function ScoreCard({
  score,
  notJudged,
}: {
  score: Score;
  notJudged: readonly Unjudged[];
}): ReactElement {
  const { t } = useTranslation('exam');
  const format = useFormat();
  const total = shownScore(score.total);
  const grade = gradeOf(score.total);
  const next = nextGrade(score.total);
  const parts = notJudged
    .map(part => t(`unjudged.${part}`))
    .join(t('listSeparator'));
  return (
    <Card>
      <Row gap="l">
        <Ring
          size={104}
          label={t('result.total', { total })}
          arcs={[{ share: score.total / 100, color: 'chartNew' }]}
        >
          <ChartLabel variant="title" color="text">
            {total}
          </ChartLabel>
          <ChartLabel>{t('result.outOf')}</ChartLabel>
        </Ring>
        <Stack fill gap="xs">
          <Row wrap gap="s">
            <Text variant="figure" role="heading">
              {grade ? t(`grade.${grade}`) : t('noGrade')}
            </Text>
            {grade && <Tag tint="blue" label={grade} />}
          </Row>
          {next && (
            <Text variant="detail">
              {t('result.short', {
                marks: next.marksShort,
                name: t(`grade.${next.grade}`),
                grade: next.grade,
              })}
            </Text>
          )}
          <Text variant="note" color="muted">
            {format.date(score.startedAt, 'dateTime')}
          </Text>
        </Stack>
      </Row>
      {SECTION_INDEXES.map((section, index) => (
        <SectionScore
          key={section}
          section={section}
          score={score.sections[index] ?? 0}
        />
      ))}
      <Text variant="note" color="muted">
        {t('result.estimate')}
        {parts !== '' && t('result.notJudged', { parts })}
      </Text>
    </Card>
  );
}
