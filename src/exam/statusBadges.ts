import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

export const STATUS_BADGES = {
  scoring: { icon: CloudUpload, tint: 'blue' },
  waiting: { icon: Clock, tint: 'amber' },
  failed: { icon: CircleAlert, tint: 'pink' },
} as const;
