import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, radius, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetProps {
  open: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** False for content that brings its own list. The sheet then takes its full height. */
  scroll?: boolean;
  footer?: ReactNode;
}

export function Sheet({ open, ...props }: SheetProps) {
  return open ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, onClose, children, scroll = true, footer }: Omit<SheetProps, 'open'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: top + space.xl }]}>
        <View style={[styles.sheet, !scroll && styles.tall, { paddingBottom: bottom }]}>
          <View style={styles.top}>
            <Text heading variant="section" style={styles.tall}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {scroll ? (
            <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.tall]}>{children}</View>
          )}
          {footer && <View style={styles.content}>{footer}</View>}
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  tall: { flex: 1 },
  top: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.md },
  content: { paddingHorizontal: space.md, paddingBottom: space.md, gap: 12 },
}));
