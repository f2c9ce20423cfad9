import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactNode, type Ref } from 'react';
import { RefreshControl, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, radius, shadow, space } from '../../constants/theme';
import { themedStyles, useColors } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ADD_BUTTON_SIZE = 56;

/** The home bar's height, except where the tab bar already clears it. */
function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

interface ScrollOptions {
  /** Pull to refresh. The spinner stays until the promise settles. */
  onRefresh?: () => Promise<unknown> | void;
  roomForAdd?: boolean;
}

/** Spread on a FlatList or SectionList inside `<Screen scroll={false}>`, to lay it out like any other screen. */
export function useListProps({ onRefresh, roomForAdd }: ScrollOptions = {}) {
  const styles = useStyles();
  const colors = useColors();
  const [refreshing, setRefreshing] = useState(false);
  const paddingBottom = useBottomInset() + space.lg + (roomForAdd ? ADD_BUTTON_SIZE + space.sm : 0);
  const refresh = async () => {
    setRefreshing(true);
    // A failed refresh shows as the screen's own offline or error state.
    await Promise.allSettled([onRefresh?.()]);
    setRefreshing(false);
  };
  return {
    keyboardShouldPersistTaps: 'handled',
    tabIndex: 0,
    contentContainerStyle: [styles.column, styles.content, { paddingBottom }],
    refreshControl: onRefresh && (
      <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={colors.brand} colors={[colors.brand]} />
    ),
  } satisfies ScrollViewProps;
}

interface ScreenProps extends Pick<ScrollOptions, 'onRefresh'> {
  children: ReactNode;
  /** False for a screen that brings its own list. */
  scroll?: boolean;
  /** The round add button. */
  add?: { label: string; onPress: () => void };
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** For a screen with `ownHeader`: a blue band across the top, which the first card overlaps. */
  band?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  testID?: string;
}

export function Screen({
  children,
  scroll = true,
  onRefresh,
  add,
  header,
  footer,
  band,
  scrollRef,
  testID,
}: ScreenProps) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const bottom = useBottomInset();
  const { contentContainerStyle, ...listProps } = useListProps({ onRefresh, roomForAdd: !!add });
  return (
    <View testID={testID} style={[styles.page, { paddingLeft: left, paddingRight: right }]}>
      {band && <View style={[styles.statusBar, { height: top }]} />}
      {header && <View style={[styles.column, styles.header]}>{header}</View>}
      <View style={styles.body}>
        {scroll ? (
          <ScrollView ref={scrollRef} {...listProps} contentContainerStyle={styles.scrolled}>
            {band && (
              <View style={styles.band}>
                <View style={styles.column}>{band}</View>
              </View>
            )}
            <View style={[contentContainerStyle, styles.spaced]}>{children}</View>
          </ScrollView>
        ) : (
          children
        )}
        {add && (
          <View style={[styles.addLane, { bottom: space.md + (footer ? 0 : bottom) }]}>
            <Touchable aria-label={add.label} onPress={() => add.onPress()} style={styles.add}>
              <Icon name="add" size={28} color="onBrand" />
            </Touchable>
          </View>
        )}
      </View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: FOOTER_PADDING + bottom }]}>
          <View style={[styles.column, { gap: space.sm }]}>{footer}</View>
        </View>
      )}
    </View>
  );
}

const FOOTER_PADDING = 12;
const BAND_OVERLAP = 56;

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  scrolled: { flexGrow: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', paddingHorizontal: space.md },
  content: { flexGrow: 1, paddingTop: space.md },
  spaced: { gap: space.md },
  header: { paddingTop: space.sm, gap: space.sm },
  statusBar: { backgroundColor: colors.band },
  band: {
    backgroundColor: colors.band,
    paddingTop: space.lg,
    paddingBottom: BAND_OVERLAP + space.md,
    marginBottom: -BAND_OVERLAP - space.md,
  },
  footer: {
    paddingTop: FOOTER_PADDING,
    backgroundColor: colors.card,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  addLane: {
    position: 'absolute',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    alignItems: 'flex-end',
    paddingHorizontal: space.md,
    pointerEvents: 'box-none',
  },
  add: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.action,
    boxShadow: shadow.floating,
  },
}));
