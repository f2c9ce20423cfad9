import { useTranslation } from 'react-i18next';
import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { radius, shadow, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { Button } from './Button';
import type { Action } from './Notice';
import { Text } from './Text';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** A third way out, such as archiving instead of deleting. It answers the question with no. */
  alternative?: Action;
}

export function ConfirmDialog({ question, onAnswer }: { question: Question; onAnswer: (yes: boolean) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), destructive, alternative } = question;
  const dialog = (
    <View aria-modal={Platform.OS === 'ios' || undefined} style={[StyleSheet.absoluteFill, styles.scrim]}>
      <ScrollView tabIndex={0} style={styles.dialog} contentContainerStyle={styles.content}>
        <Text heading variant="section">
          {title}
        </Text>
        {!!message && <Text color="textSecondary">{message}</Text>}
        <View style={styles.buttons}>
          <Button label={confirmLabel} variant={destructive ? 'danger' : 'primary'} onPress={() => onAnswer(true)} />
          {alternative && (
            <Button
              label={alternative.label}
              variant="secondary"
              onPress={() => {
                onAnswer(false);
                alternative.onPress();
              }}
            />
          )}
          <Button label={cancelLabel} variant="plain" onPress={() => onAnswer(false)} />
        </View>
      </ScrollView>
    </View>
  );
  // iOS presents one modal at a time, and a question may be asked while a sheet is open.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{dialog}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onAnswer(false)}
    >
      {dialog}
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { alignItems: 'center', justifyContent: 'center', padding: space.lg, backgroundColor: colors.scrim },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    outlineStyle: 'solid',
    outlineWidth: 0,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadow.floating,
  },
  content: { padding: space.lg, paddingBottom: space.md, gap: space.sm },
  buttons: { marginTop: space.md, gap: space.sm },
}));
