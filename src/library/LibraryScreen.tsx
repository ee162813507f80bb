import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from 'components/Screen';
import { ScreenTitle } from 'components/ScreenTitle';
import { SearchField } from 'components/SearchField';
import { Stack } from 'components/Stack';
import { SPACE } from 'constants/theme/metrics';
import { useGutter } from 'hooks/useGutter';
import { SearchResults } from './SearchResults';
import { Shelves } from './Shelves';

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation('library');
  const gutter = useGutter();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  return (
    <Screen edges="top" scroll={false}>
      <Stack gap="m" style={{ paddingHorizontal: gutter, paddingTop: SPACE.m }}>
        <ScreenTitle title={t('title')} />
        <SearchField
          label={t('search.label')}
          clearLabel={t('search.clear')}
          value={typed}
          onChange={setTyped}
        />
      </Stack>
      {query ? <SearchResults query={query} /> : <Shelves />}
    </Screen>
  );
}
