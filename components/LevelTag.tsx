import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LEVEL_TINTS } from 'constants/looks';
import { levelOf, type ReviewState } from 'core/schedule/reviewState';
import { Tag } from './Tag';

export function LevelTag({
  state,
}: {
  state: ReviewState | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const level = state && levelOf(state);
  return (
    <Tag
      label={t(`level.${level ?? 'new'}`)}
      tint={level && LEVEL_TINTS[level]}
    />
  );
}
