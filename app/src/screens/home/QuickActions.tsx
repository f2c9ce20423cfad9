import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Inline, RoundIcon, Text, Touchable } from '../../components/common';
import { seriesColor, space } from '../../constants/theme';
import { useIsTextLarge } from '../../hooks/useTextScale';
import { useColors } from '../../hooks/useTheme';
import { useAppNavigation } from '../../navigation/hooks';

const ACTIONS = [
  { name: 'trade', icon: 'add', opens: 'TransactionEditor' },
  { name: 'prices', icon: 'pricetag-outline', opens: 'UpdatePrices' },
  { name: 'expense', icon: 'receipt-outline', opens: 'EntryEditor' },
  { name: 'growth', icon: 'trending-up', opens: 'Growth' },
] as const;

export function QuickActions() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const colors = useColors();
  const width = useIsTextLarge() ? '50%' : '25%';
  return (
    <Inline gap="none" align="flex-start" wrap>
      {ACTIONS.map(({ name, icon, opens }, index) => (
        <Touchable key={name} onPress={() => navigate(opens)} style={[styles.action, { width }]}>
          <RoundIcon name={icon} tint={seriesColor(colors, index)} size={52} />
          <Text variant="caption" align="center">
            {t(`home.quick.${name}`)}
          </Text>
        </Touchable>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: 'center', gap: space.sm, paddingVertical: space.xs, paddingHorizontal: space.sm },
});
