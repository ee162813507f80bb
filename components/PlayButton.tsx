import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACE } from 'constants/theme/metrics';
import { groundOf, inkOf, type Tint } from 'constants/theme/palette';
import { useColors } from 'hooks/useColors';
import { usePlayback, type Track } from 'hooks/usePlayback';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  tracks: readonly Track[];
  /** Its name for a screen reader. */
  label: string;
  icon?: LucideIcon;
  tint?: Tint;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Shown beside the icon. */
  children?: ReactNode;
}

/** Plays its tracks, stops them on a second tap, and says so if they cannot be played. */
export function PlayButton({
  tracks,
  label,
  icon = Volume2,
  tint = 'blue',
  disabled,
  style,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { status, play, stop } = usePlayback();
  return (
    <Touchable
      aria-label={
        { idle: label, playing: t('stopPlaying'), failed: t('playFailed') }[
          status
        ]
      }
      disabled={disabled}
      onPress={() => (status === 'playing' ? stop() : play(tracks))}
      style={[
        styles.button,
        { backgroundColor: colors[groundOf(tint)] },
        style,
      ]}
    >
      <Icon
        icon={{ idle: icon, playing: Square, failed: CircleAlert }[status]}
        color={inkOf(tint)}
      />
      {status === 'failed' ? (
        <Text variant="note">{t('playFailed')}</Text>
      ) : (
        children
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    maxWidth: '100%',
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.button,
  },
});
