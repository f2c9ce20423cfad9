import { hide as hideSplash } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/common';
import { BareScreen } from '../screens/auth/BareScreen';
import { reportError } from '../utils/crashReports';
import { forgetLocation } from './linking';

function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  return (
    <BareScreen>
      <EmptyState
        icon="construct-outline"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.crash.action'), onPress: onRestart }}
      />
    </BareScreen>
  );
}

/** Reports an error in drawing any screen, and offers to start again from Home. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown) {
    hideSplash();
    reportError(error);
  }

  private restart = () => {
    forgetLocation();
    this.setState({ crashed: false });
  };

  override render() {
    return this.state.crashed ? <CrashScreen onRestart={this.restart} /> : this.props.children;
  }
}
