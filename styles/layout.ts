import { StyleSheet } from 'react-native';
import { RADIUS } from 'constants/theme/metrics';
import { PANEL_EDGE } from 'constants/theme/palette';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1, maxWidth: '100%' },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  panel: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: PANEL_EDGE,
  },
  disabled: { opacity: 0.45 },
  evenDigits: { fontVariant: ['tabular-nums'] },
});
