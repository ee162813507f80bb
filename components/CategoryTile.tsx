import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CATEGORY_LOOKS } from 'constants/looks';
import { RADIUS, SPACE } from 'constants/theme/metrics';
import { inkOf } from 'constants/theme/palette';
import type { Category } from 'core/bank/types';
import { useColors } from 'hooks/useColors';
import { CopybookSquare } from './CopybookSquare';
import { Icon } from './Icon';
import { Row } from './Stack';
import { StudyText } from './StudyText';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  category: Category;
  detail: string;
  /** Makes the tile a checkbox. */
  checked?: boolean;
  onPress: () => void;
}

export function CategoryTile({
  category,
  detail,
  checked,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { sample, tint } = CATEGORY_LOOKS[category];

  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}

      onPress={onPress}
      style={[
        styles.tile,
        {
          backgroundColor: colors.card,
          borderColor: checked ? colors.brand : colors.card,
        },
      ]}
    >
      <Row
        aria-hidden
        justify="space-between"
        align="flex-start"
        style={styles.top}
      >
        <CopybookSquare size={36} tint={tint}>
          <StudyText size={21} color={inkOf(tint)} allowFontScaling={false}>
            {sample}
          </StudyText>
        </CopybookSquare>
        {checked !== undefined && (
          <Icon
            icon={checked ? CircleCheck : Circle}
            color={checked ? 'link' : 'muted'}
            size={22}
          />
        )}
      </Row>
      <Text variant="label">{t(`category.${category}`)}</Text>
      <Text variant="note" color="muted">
        {detail}
      </Text>
    </Touchable>
  );
}

/** Lays tiles out two abreast. */
export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wrap gap="s" align="stretch">
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'flex-start',
    padding: SPACE.m,
    borderWidth: 1.5,
    borderRadius: RADIUS.card,
  },
  top: { marginBottom: SPACE.xs },
});
