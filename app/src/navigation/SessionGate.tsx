import { problem } from '@fire/core';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { ErrorState } from '../components/common';
import { useSession } from '../hooks/useSession';
import { BareScreen } from '../screens/auth/BareScreen';
import { FirstSyncScreen } from '../screens/auth/FirstSyncScreen';
import { OnboardingScreen } from '../screens/auth/OnboardingScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SnapshotRecorder } from '../screens/growth/SnapshotRecorder';
import { Navigation } from './Navigation';

/** The tabs for a user who is signed in and onboarded, and otherwise the step that leads there. */
export function SessionGate() {
  const { status } = useSession();
  useEffect(() => {
    if (status !== 'starting') hideSplash();
  }, [status]);

  switch (status) {
    case 'starting':
      return null;
    case 'signedOut':
      return <SignInScreen />;
    case 'loading':
      return <FirstSyncScreen />;
    case 'onboarding':
      return <OnboardingScreen />;
    case 'newerStorage':
      return (
        <BareScreen>
          <ErrorState problem={problem('newerStorage')} />
        </BareScreen>
      );
    case 'ready':
      return (
        <>
          <Navigation />
          <SnapshotRecorder />
        </>
      );
  }
}
