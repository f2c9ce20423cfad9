import type { DividendDateKind } from '@fire/core';
import { View } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';

/** A round dot for an ex-date and a diamond for a pay date, so that colour is not all that tells them apart. */
export function DateMark({ kind }: { kind: DividendDateKind }) {
  return <View testID={`mark-${kind}`} style={useStyles()[kind]} />;
}

const useStyles = themedStyles((colors) => ({
  exDate: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.brand },
  payDate: { width: 8, height: 8, margin: 1, backgroundColor: colors.success, transform: [{ rotate: '45deg' }] },
}));
