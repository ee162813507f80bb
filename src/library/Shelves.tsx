import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from 'components/Card';
import { CategoryTile, TileGrid } from 'components/CategoryTile';
import { MenuRow } from 'components/MenuRow';
import { Scroller } from 'components/Scroller';
import { CATEGORIES } from 'core/bank/types';
import { levelsByCategory } from 'core/progress/levels';
import { useRule } from 'hooks/useRule';
import { useServices } from 'hooks/useServices';

export const Shelves = memo(function Shelves(): ReactElement {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const { bank } = useServices();
  const levels = useRule(levelsByCategory);
  return (
    <Scroller>
      <TileGrid>
        {CATEGORIES.map(category => {
          const { learning, solid, mastered } = levels[category];
          return (
            <CategoryTile
              key={category}
              category={category}
              detail={t('studiedOf', {
                studied: learning + solid + mastered,
                total: bank.items[category].length,
              })}
              onPress={() => navigation.navigate('Category', { category })}
            />
          );
        })}
      </TileGrid>
      <Card>
        <MenuRow
          icon={MessagesSquare}
          tint="amber"
          title={t('topics.title')}
          detail={t('topics.count', { total: bank.topics.length })}
          onPress={() => navigation.navigate('Topics')}
        />
      </Card>
    </Scroller>
  );
});
