import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type ColorName } from '../../constants/theme';
import { useTextScale } from '../../hooks/useTextScale';
import { FitText } from './FitText';
import { Icon, RoundIcon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** A colour from the palette's series. Wins over `iconColor`. */
  iconTint?: string;
  /** On the right: text, or a node such as an Amount. */
  value?: ReactNode;
  /** Under the value. */
  subvalue?: ReactNode;
  /** Under the subtitle: badges or a progress bar. */
  children?: ReactNode;
  /** A full-width line under the words and the value. */
  footer?: ReactNode;
  /** A control of its own, outside the part that `onPress` covers. */
  trailing?: ReactNode;
  chevron?: boolean;
  /** For a row that opens and closes: turns the chevron and tells screen readers. */
  expanded?: boolean;
  /** No side padding, for a row inside a padded card. */
  bare?: boolean;
  /** For a long list of amounts: a smaller icon and title, so that the amount stays beside the title. */
  dense?: boolean;
  onPress?: () => void;
  testID?: string;
}

const LEAST_WORDS_WIDTH = { usual: 88, dense: 56 };

export function Row(props: RowProps) {
  const { title, subtitle, icon, value, subvalue, trailing, expanded, bare, dense, onPress, testID } = props;
  const flexBasis = LEAST_WORDS_WIDTH[dense ? 'dense' : 'usual'] * useTextScale();
  const variant = dense ? 'label' : 'strong';
  const content = (
    <>
      {icon && <RoundIcon size={dense ? 32 : undefined} name={icon} color={props.iconColor} tint={props.iconTint} />}
      <View style={[styles.body, dense && styles.denseBody]}>
        <View style={[styles.words, { flexBasis }]}>
          <Text variant={variant} color={props.titleColor} numberOfLines={3}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="small" color="textSecondary">
              {subtitle}
            </Text>
          )}
          {props.children}
        </View>
        {(value != null || subvalue != null) && (
          <View style={styles.values}>
            {typeof value === 'string' ? <FitText variant={variant}>{value}</FitText> : value}
            {typeof subvalue === 'string' ? (
              <FitText variant="small" color="textSecondary">
                {subvalue}
              </FitText>
            ) : (
              subvalue
            )}
          </View>
        )}
        {!!props.footer && <View style={styles.footer}>{props.footer}</View>}
      </View>
      {props.chevron && <Icon name="chevron-forward" size={18} />}
      {expanded !== undefined && <Icon name={expanded ? 'chevron-up' : 'chevron-down'} size={18} />}
    </>
  );
  const style = [styles.row, !bare && styles.padded, !!trailing && styles.beside];
  const row = onPress ? (
    <Touchable aria-expanded={expanded} onPress={() => onPress()} style={style} testID={testID}>
      {content}
    </Touchable>
  ) : (
    <View style={style} testID={testID}>
      {content}
    </View>
  );
  if (!trailing) return row;
  return (
    <View style={[styles.pair, !bare && styles.pairPadded]}>
      {row}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12, minHeight: 56 },
  padded: { paddingHorizontal: space.md },
  beside: { flex: 1, paddingRight: space.xs },
  // A value too long to stand beside the words moves under them.
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
  denseBody: { alignItems: 'flex-start' },
  values: { alignItems: 'flex-end', gap: 2, maxWidth: '100%', marginLeft: 'auto' },
  footer: { width: '100%', marginTop: 2 },
  pair: { flexDirection: 'row', alignItems: 'center' },
  pairPadded: { paddingRight: space.xs },
});
