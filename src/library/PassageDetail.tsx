import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from 'components/Button';
import { PassageReader } from 'components/PassageReader';
import { Screen } from 'components/Screen';
import { StateView } from 'components/StateView';
import { SwitchRow } from 'components/SwitchRow';
import type { Passage } from 'core/bank/types';
import { FREE_PASSAGES } from 'core/plan/access';
import { useGutter } from 'hooks/useGutter';
import { useItemAccess } from 'hooks/useItemAccess';
import { useAppSelector } from 'hooks/useStore';
import { selectSettings } from 'store/settings/slice';

export function PassageDetail({ passage }: { passage: Passage }): ReactElement {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const gutter = useGutter();
  const { locked } = useItemAccess(passage);
  const [pinyin, setPinyin] = useState(
    useAppSelector(selectSettings).pinyinDefault,
  );

  if (locked) {
    return (
      <Screen>
        <StateView
          icon={Lock}
          tint="amber"
          title={passage.title}
          body={t('passage.locked', { free: FREE_PASSAGES })}
        >
          <Button
            label={t('passage.unlock')}
            onPress={() => navigation.navigate('Paywall')}
          />
        </StateView>
      </Screen>
    );
  }
  return (
    <>
      <View style={{ paddingHorizontal: gutter }}>
        <SwitchRow
          title={t('passage.pinyin')}
          value={pinyin}
          onChange={setPinyin}
        />
      </View>
      <PassageReader passage={passage} pinyin={pinyin} />
    </>
  );
}
