import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from 'constants/theme/metrics';
import { useColors } from 'hooks/useColors';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  labelOf: (option: Value) => string;
  onChange: (value: Value) => void;
}

/** One choice out of a few, as a row of chips that wraps. */
export function Choices<Value extends string | number | null>({
  label,
  options,
  value,
  labelOf,
  onChange,
}: Props<Value>): ReactElement {
  const colors = useColors();
  return (
    <Row wrap gap="s" role="radiogroup" aria-label={label}>
      {options.map(option => {
        const chosen = option === value;
        return (
          <Touchable
            key={String(option)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option)}
            style={[
              styles.chip,
              { backgroundColor: chosen ? colors.brand : colors.track },
            ]}
          >
            <Text variant="label" color={chosen ? 'onBrand' : 'text'} center>
              {labelOf(option)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    borderRadius: RADIUS.input,
    paddingHorizontal: SPACE.s,
  },
});
