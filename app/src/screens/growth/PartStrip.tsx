import { CHANGE_PARTS, type Change } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { Column, Inline, Swatch, Text } from '../../components/common';
import { radius, space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useBaseCurrency } from '../../hooks/useRecords';
import { themedStyles } from '../../hooks/useTheme';
import { usePartColors } from './partColors';

/** A change's three parts side by side, in the colours of their bars. Each test id starts with `name`. */
export function PartStrip({ of: change, name }: { of: Change | undefined; name: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const currency = useBaseCurrency();
  const partColors = usePartColors();
  return (
    <Inline wrap gap="xs" style={styles.strip}>
      {CHANGE_PARTS.map((part) => (
        <Column key={part} gap="none" accessible testID={`${name}-${part}`} style={styles.part}>
          <Inline gap="xs">
            <Swatch color={partColors[part]} size={8} />
            <Text variant="caption" color="textOnTint">
              {t(`growth.parts.${part}`)}
            </Text>
          </Inline>
          <Text variant="captionStrong" tabular>
            {format.money(change?.rounded[part], currency, { signed: true })}
          </Text>
        </Column>
      ))}
    </Inline>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { backgroundColor: colors.well, borderRadius: radius.control, padding: space.sm },
  part: { flexGrow: 1, minWidth: '30%' },
}));
