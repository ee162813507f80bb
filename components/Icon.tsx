import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorToken } from 'constants/theme/palette';
import { useColors } from 'hooks/useColors';

interface Props {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'text',
  size = 20,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
});
