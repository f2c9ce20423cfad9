import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { space, TOUCH_TARGET } from '../../constants/theme';
import { useTextScale } from '../../hooks/useTextScale';
import { themedStyles } from '../../hooks/useTheme';
import { FitText } from './FitText';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TableColumn<Item> {
  title: string;
  /** Text, or a node such as `<Amount variant="caption" />`. */
  cell: (item: Item) => ReactNode;
  /** The least width, which grows with the text. Where these add up to more than the screen, the table scrolls sideways. */
  width?: number;
  /** The first column is on the left and the others on the right, unless this says otherwise. */
  align?: 'left' | 'right';
}

interface TableProps<Item> {
  label: string;
  columns: readonly TableColumn<Item>[];
  items: readonly Item[];
  keyOf: (item: Item) => string | number;
  highlighted?: (item: Item) => boolean;
  onPress?: (item: Item) => void;
}

const COLUMN_WIDTH = 72;

/** For up to a few hundred rows, inside `<Card flush>`. */
export function Table<Item>({ label, columns, items, keyOf, highlighted, onPress }: TableProps<Item>) {
  const styles = useStyles();
  const scale = useTextScale();
  const layouts = columns.map(({ width = COLUMN_WIDTH, align }, index) => {
    const side = align ?? (index === 0 ? 'left' : 'right');
    return {
      width: width * scale,
      flexGrow: width,
      alignItems: side === 'left' ? 'flex-start' : 'flex-end',
      side,
    } as const;
  });
  const cells = (
    role: 'cell' | 'columnheader' | undefined,
    contentOf: (column: TableColumn<Item>, side: 'left' | 'right') => ReactNode,
  ) =>
    columns.map((column, index) => {
      const { side, ...layout } = layouts[index]!;
      return (
        <View key={index} role={role} style={[styles.cell, layout]}>
          {contentOf(column, side)}
        </View>
      );
    });
  // Rows that can be pressed are a list of buttons to a screen reader, as a table may not hold those.
  const roles = onPress ? undefined : ({ table: 'table', row: 'row', cell: 'cell', head: 'columnheader' } as const);

  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.wide}>
      <View role={roles?.table ?? 'group'} aria-label={label} style={styles.wide}>
        <View role={roles?.row} style={[styles.row, styles.head]}>
          {cells(roles?.head, ({ title }, side) => (
            <Text variant="captionStrong" color="textOnTint" align={side}>
              {title}
            </Text>
          ))}
        </View>
        {items.map((item) => {
          const marked = highlighted?.(item);
          const style = [styles.row, styles.ruled, marked && styles.highlighted];
          const content = cells(roles?.cell, ({ cell }) => {
            const value = cell(item);
            return typeof value === 'string' ? (
              <FitText variant={marked ? 'captionStrong' : 'caption'}>{value}</FitText>
            ) : (
              value
            );
          });
          return onPress ? (
            <Touchable key={keyOf(item)} onPress={() => onPress(item)} style={[style, styles.pressable]}>
              {content}
            </Touchable>
          ) : (
            <View key={keyOf(item)} role="row" style={style}>
              {content}
            </View>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  wide: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 36, paddingHorizontal: space.sm },
  pressable: { minHeight: TOUCH_TARGET },
  head: { backgroundColor: colors.well },
  ruled: { borderTopWidth: 1, borderTopColor: colors.border },
  highlighted: { backgroundColor: colors.brandTint },
  cell: { padding: space.xs },
}));
