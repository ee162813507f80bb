import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StateView } from 'components/StateView';
import { searchBank } from 'core/bank/search';
import { useServices } from 'hooks/useServices';
import { ItemList } from './ItemList';

export const SearchResults = memo(function SearchResults({
  query,
}: {
  query: string;
}): ReactElement {
  const { t } = useTranslation('library');
  const { bank } = useServices();
  const found = useMemo(() => searchBank(bank, query), [bank, query]);
  return (
    <ItemList
      items={found}
      empty={
        <StateView
          icon={SearchX}
          title={t('search.none')}
          body={t('search.hint')}
        />
      }
    />
  );
});
