import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { OverlayProvider } from '@/components/ui/overlays/OverlayProvider';
import { DatabaseContext } from '@/hooks/useDatabase';
import { useLaunch } from '@/hooks/useLaunch';
import { ServicesContext } from '@/hooks/useServices';
import type { AppServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { describeError } from '@/lib/errors';
import { AppearanceProvider } from './AppearanceProvider';
import { CrashBoundary } from './CrashBoundary';
import { FailureScreen } from './FailureScreen';

function InterfaceProviders({ children }: { children: ReactNode }): ReactElement {
  const { appearance } = useSettings();
  return (
    <AppearanceProvider appearance={appearance}>
      <CrashBoundary>
        <KeyboardProvider>
          <OverlayProvider>{children}</OverlayProvider>
        </KeyboardProvider>
      </CrashBoundary>
    </AppearanceProvider>
  );
}

/** Opens the database behind the splash screen, then provides every context to `children`. */
export function AppProviders({
  services,
  children,
}: {
  services: AppServices;
  children: ReactNode;
}): ReactElement | null {
  const launch = useLaunch(services);

  useEffect(() => {
    if (launch.status !== 'loading') hideSplashScreen();
  }, [launch.status]);

  if (launch.status === 'loading') return null;
  if (launch.status === 'failed') {
    const advice = describeError(launch.error, 'Try again, or restart the phone.');
    return (
      <AppearanceProvider appearance="system">
        <FailureScreen
          title="Your projects could not be opened"
          message={`${advice} Nothing has been changed or deleted.`}
          action={{ label: 'Try again', onPress: launch.retry }}
        />
      </AppearanceProvider>
    );
  }
  return (
    <ServicesContext value={services}>
      <DatabaseContext value={launch.value}>
        <InterfaceProviders>{children}</InterfaceProviders>
      </DatabaseContext>
    </ServicesContext>
  );
}
