import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { themedStyles } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row, type RowProps } from './Row';
import { Text } from './Text';

interface SwipeRowProps extends Omit<RowProps, 'trailing'> {
  /** Names what is deleted: "Delete the buy of SPY". */
  deleteLabel: string;
  onDelete: () => void;
}

const ACTION_WIDTH = 96;

/** A row that a swipe to the left deletes, with a delete button for those who can't swipe. */
export function SwipeRow({ deleteLabel, onDelete, onPress, ...row }: SwipeRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  // With a mouse, the end of a swipe is also a click on the row.
  const swiping = useRef(false);
  const unlessSwiping = (act: () => void) => () => {
    if (!swiping.current) act();
  };

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH * 0.8}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      onSwipeableOpen={() => {
        // The row stays if the delete is refused.
        swipeable.current?.close();
        onDelete();
      }}
      childrenContainerStyle={styles.face}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon name="trash" color="onBrand" />
          <Text variant="captionStrong" color="onBrand">
            {t('common.delete')}
          </Text>
        </View>
      )}
    >
      <Row
        {...row}
        onPress={onPress && unlessSwiping(onPress)}
        trailing={<IconButton icon="trash-outline" label={deleteLabel} onPress={unlessSwiping(onDelete)} />}
      />
    </Swipeable>
  );
}

const useStyles = themedStyles((colors) => ({
  face: { backgroundColor: colors.card },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    backgroundColor: colors.dangerFill,
  },
}));
