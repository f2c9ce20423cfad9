import { CHANGE_PARTS, type Change } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { Column, FitText, Inline, Swatch, Text } from '../../components/common';
import { radius, space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useBaseCurrency } from '../../hooks/useRecords';
import { useIsTextLarge } from '../../hooks/useTextScale';
import { themedStyles } from '../../hooks/useTheme';
import { usePartColors } from './partColors';

/** The parts have equal room, until one's amount is longer than this. */
const LEAST_LETTERS = 11;

/** A change's three parts side by side, in the colours of their bars. Each test id starts with `name`. */
export function PartStrip({ of: change, name }: { of: Change | undefined; name: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const currency = useBaseCurrency();
  const partColors = usePartColors();
  const isStacked = useIsTextLarge();
  // Figures shrink and never wrap, so that the bars below stay under a moving finger.
  const [Strip, Part] = isStacked ? [Column, Inline] : [Inline, Column];
  return (
    <Strip style={styles.strip}>
      {CHANGE_PARTS.map((part) => {
        const amount = format.money(change?.rounded[part], currency, { signed: true });
        const layout = isStacked ? styles.line : { flex: Math.max(amount.length, LEAST_LETTERS) };
        return (
          <Part key={part} gap="none" accessible testID={`${name}-${part}`} style={layout}>
            <Inline gap="xs">
              <Swatch color={partColors[part]} size={8} />
              <Text variant="caption" color="textOnTint">
                {t(`growth.parts.${part}`)}
              </Text>
            </Inline>
            <FitText variant="captionStrong">{amount}</FitText>
          </Part>
        );
      })}
    </Strip>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { backgroundColor: colors.well, borderRadius: radius.control, padding: space.sm },
  line: { justifyContent: 'space-between', gap: space.sm },
}));
