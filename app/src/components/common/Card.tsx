import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, shadow, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { Divider } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  title?: string;
  /** No padding or gaps, for rows that reach the edges. */
  flush?: boolean;
  /** Makes the whole card a button. It must then hold no other control. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ children, title, flush, onPress, style, testID }: CardProps) {
  const styles = useStyles();
  const Surface = onPress ? Touchable : View;
  return (
    <Surface
      {...(onPress && { onPress })}
      testID={testID}
      style={[styles.card, flush ? styles.flush : styles.padded, style]}
    >
      {title !== undefined && (
        <Text heading variant="strong" style={flush && styles.flushTitle}>
          {title}
        </Text>
      )}
      {children}
    </Surface>
  );
}

/** A card of rows with a line between each two. */
export function RowGroup({ children, ...props }: Omit<CardProps, 'flush' | 'onPress'>) {
  return (
    <Card flush {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface SectionTitleProps {
  title: string;
  onSeeAll?: () => void;
  action?: { label: string; onPress: () => void };
}

export function SectionTitle({ title, onSeeAll, action }: SectionTitleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const link = onSeeAll ? { label: t('common.seeAll'), onPress: onSeeAll } : action;
  return (
    <View style={styles.section}>
      <Text heading variant="section" style={styles.sectionText}>
        {title}
      </Text>
      {link && (
        <Touchable aria-label={`${link.label}: ${title}`} onPress={() => link.onPress()} style={styles.link}>
          <Text variant="label" color="link" align="right">
            {link.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: shadow.card,
  },
  padded: { padding: space.md, gap: space.sm + space.xs },
  flush: { overflow: 'hidden' },
  flushTitle: { padding: space.md, paddingBottom: space.sm },
  section: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginTop: space.sm, marginBottom: -space.xs },
  sectionText: { flex: 1 },
  link: { marginVertical: -10, maxWidth: '50%' },
}));
