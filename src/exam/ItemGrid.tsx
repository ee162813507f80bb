import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from 'components/Stack';
import { StudyText } from 'components/StudyText';
import { SPACE } from 'constants/theme/metrics';
import type { PaperItem } from 'core/exam/types';

interface Props {
  heading: ReactElement;
  items: readonly PaperItem[];
  perRow: number;
}

/** The height that the header, the section's heading and the footer take. */
const FRAME_HEIGHT = 270;
const LARGE_TEXT_SCALE = 1.2;
const LARGE_TEXT_GROWTH = 1.5;

/** A row is as wide as this many characters, which leaves gaps and room for erhua's 儿. */
const ROW_EMS = 15;
const LARGEST_SIZE = 34;

/** Rows in alternating black and blue, sized so that all ten fit the screen. Large text gets shorter rows, which scroll. */
export function ItemGrid({ heading, items, perRow }: Props): ReactElement {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLarge = fontScale >= LARGE_TEXT_SCALE;
  const columns = isLarge ? Math.ceil(perRow / 2) : perRow;
  const rows = useMemo(
    () =>
      Array.from({ length: Math.ceil(items.length / columns) }, (_, row) =>
        Array.from(
          { length: columns },
          (__, column) => items[row * columns + column]?.text,
        ),
      ),
    [items, columns],
  );
  const size = Math.floor(
    Math.min(LARGEST_SIZE, width / ROW_EMS) * (isLarge ? LARGE_TEXT_GROWTH : 1),
  );
  const minHeight = Math.floor(
    (height - insets.top - insets.bottom - FRAME_HEIGHT) / rows.length,
  );

  return (
    <FlashList
      data={rows}
      ListHeaderComponent={heading}
      ListHeaderComponentStyle={styles.heading}
      renderItem={({ item: row, index }) => (
        <Row testID="paper-row" style={[styles.row, { minHeight }]}>
          {row.map((text = '', column) => (
            <StudyText
              key={column}
              center
              size={size}
              color={index % 2 === 0 ? 'terminalInk' : 'link'}
              allowFontScaling={false}
              style={[styles.cell, { flexBasis: text.length * size }]}
            >
              {text}
            </StudyText>
          ))}
        </Row>
      )}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: SPACE.xs },
  row: { paddingHorizontal: SPACE.xs },
  cell: { flexGrow: 1 },
});
