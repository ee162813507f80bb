import { Input } from '@ui-kitten/components';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TARGET } from 'constants/theme/metrics';
import { layout } from 'styles/layout';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';

interface Props {
  label: string;
  clearLabel: string;
  value: string;
  onChange: (value: string) => void;
}

const LONGEST_QUERY = 60;

export function SearchField({
  label,
  clearLabel,
  value,
  onChange,
}: Props): ReactElement {
  return (
    <Row gap="xs">
      <Input
        accessibilityLabel={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        maxLength={LONGEST_QUERY}
        autoCapitalize="none"
        spellCheck={false}
        enterKeyHint="search"
        accessoryLeft={() => <Icon icon={Search} color="muted" />}
        style={layout.fill}
        textStyle={styles.text}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          tint="none"
          label={clearLabel}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: TARGET, minWidth: 0 },
});
