import type { Problem } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space, type ColorName } from '../../constants/theme';
import { useProblemText } from '../../hooks/useProblemText';
import { useColors } from '../../hooks/useTheme';
import { Button } from './Button';
import { RoundIcon, type IconName } from './Icon';
import type { Action } from './Notice';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message?: string;
  action?: Action;
  secondAction?: Action;
}

export function EmptyState({ icon, iconColor, title, message, action, secondAction }: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <RoundIcon name={icon} color={iconColor} size={64} />
      <Text heading variant="section" align="center" style={styles.apart}>
        {title}
      </Text>
      {!!message && (
        <Text variant="small" color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.apart} />}
      {secondAction && <Button variant="plain" {...secondAction} />}
    </View>
  );
}

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" color={useColors().brand} aria-label={t('common.loading')} />
    </View>
  );
}

export function ErrorState({ problem, onRetry }: { problem?: Problem; onRetry?: () => void }) {
  const { t } = useTranslation();
  const textOf = useProblemText();
  return (
    <EmptyState
      icon={problem?.code === 'unreachable' ? 'cloud-offline-outline' : 'alert-circle-outline'}
      iconColor="textSecondary"
      title={t('common.loadFailed')}
      message={problem && textOf(problem)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.lg,
    paddingHorizontal: space.md,
  },
  apart: { marginTop: space.sm },
  message: { maxWidth: 360 },
});
