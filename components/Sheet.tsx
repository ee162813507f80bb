import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from 'constants/theme/metrics';
import { useColors } from 'hooks/useColors';
import { useGutter } from 'hooks/useGutter';
import { layout } from 'styles/layout';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A panel over the foot of the screen, shown for as long as it is rendered. */
export function Sheet({ title, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const panel = {
    backgroundColor: colors.card,
    paddingHorizontal: useGutter(),
    paddingBottom: useSafeAreaInsets().bottom + SPACE.l,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <Stack fill justify="flex-end" style={{ backgroundColor: colors.scrim }}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <View style={[layout.panel, styles.panel, panel]}>
          <Row gap="s">
            <Text variant="heading" role="heading" style={layout.fill}>
              {title}
            </Text>
            <IconButton
              icon={X}
              tint="none"
              label={t('close')}
              onPress={onClose}
            />
          </Row>
          <ScrollView
            contentContainerStyle={styles.content}
            alwaysBounceVertical={false}
          >
            {children}
          </ScrollView>
        </View>
      </Stack>
    </Modal>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: '88%', paddingTop: SPACE.m },
  content: { gap: SPACE.m, paddingTop: SPACE.xs },
});
