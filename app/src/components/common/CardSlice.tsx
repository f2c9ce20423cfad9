import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';

/** A piece of a card that a list draws piece by piece. */
export function CardSlice({ first, last, children }: { first?: boolean; last?: boolean; children: ReactNode }) {
  const styles = useStyles();
  return <View style={[styles.slice, first && styles.first, last && styles.last]}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  slice: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderBottomWidth: 0,
    overflow: 'hidden',
  },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    marginBottom: 12,
  },
}));
