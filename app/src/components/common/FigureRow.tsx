import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useIsTextLarge } from '../../hooks/useTextScale';
import { FitText } from './FitText';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Swatch } from './Swatch';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FigureRowProps {
  label: string;
  /** Text, or a node such as an Amount. */
  value: ReactNode;
  /** A grey line under the value. */
  note?: string;
  /** How the figure is worked out. A tap shows it in a sheet. */
  explanation?: ReactNode;
  /** The colour of the figure's series in a chart. */
  swatch?: string;
  /** A total. */
  strong?: boolean;
  testID?: string;
}

export function FigureRow({ label, value, note, explanation, swatch, strong, testID }: FigureRowProps) {
  const { t } = useTranslation();
  const [explaining, setExplaining] = useState(false);
  const layout = useIsTextLarge() ? wrapping : sideBySide;
  const content = (
    <>
      <View style={[styles.label, layout.label]}>
        {swatch && <Swatch color={swatch} />}
        <Text variant={strong ? 'label' : 'small'} color={strong ? 'text' : 'textSecondary'} style={styles.words}>
          {label}
        </Text>
        {!!explanation && <Icon name="information-circle-outline" size={14} />}
      </View>
      <View style={[styles.value, layout.value]}>
        {typeof value === 'string' ? <FitText variant="strong">{value}</FitText> : value}
        {!!note && (
          <Text variant="caption" color="textSecondary" align="right" tabular>
            {note}
          </Text>
        )}
      </View>
    </>
  );
  if (!explanation) {
    return (
      <View accessible style={[styles.row, layout.row]} testID={testID}>
        {content}
      </View>
    );
  }
  return (
    <>
      <Touchable
        accessibilityHint={t('common.explainHint')}
        onPress={() => setExplaining(true)}
        style={[styles.row, layout.row, styles.tappable]}
        testID={testID}
      >
        {content}
      </Touchable>
      <Sheet open={explaining} title={label} onClose={() => setExplaining(false)}>
        {typeof explanation === 'string' ? <Text>{explanation}</Text> : explanation}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm, minHeight: 24 },
  // The target reaches into the card's gaps, so that tappable figures are spaced much like plain ones.
  tappable: { marginVertical: -6 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flexShrink: 1 },
  value: { alignItems: 'flex-end' },
});

const sideBySide = StyleSheet.create({ row: {}, label: { flex: 1 }, value: { maxWidth: '62%' } });

/** A value too long to stand beside its label moves under it. */
const wrapping = StyleSheet.create({
  row: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'flex-start' },
  label: { maxWidth: '100%' },
  value: { maxWidth: '100%', marginLeft: 'auto' },
});
