import { StyleSheet } from 'react-native';
import { RADIUS } from 'constants/theme/metrics';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1, maxWidth: '100%' },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  panel: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: '0 -2px 12px rgba(18, 18, 31, 0.08)',
  },
  disabled: { opacity: 0.45 },
  evenDigits: { fontVariant: ['tabular-nums'] },
});
