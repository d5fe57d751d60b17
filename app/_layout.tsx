import { router, Stack, type ErrorBoundaryProps } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';

import { MessageScreen } from '@/components/shared/MessageScreen';
import { Button } from '@/components/ui/Button';
import { Theme } from '@/components/ui/Theme';
import { useLaunch } from '@/hooks/useLaunch';

void preventAutoHideAsync();

function Launch(): ReactNode {
  const { stage, reload } = useLaunch();
  useEffect(() => {
    if (stage !== 'loading') hide();
  }, [stage]);

  if (stage === 'loading') return null;
  if (stage === 'newer-format') {
    return (
      <MessageScreen
        icon="arrow-up-circle-outline"
        title="Update Next Bugle"
        hint="Your records were saved by a newer version. They are untouched, and will open once you update."
      />
    );
  }
  if (stage === 'read-failed') {
    return (
      <MessageScreen
        icon="alert-circle-outline"
        tone="danger"
        title="Your records could not be opened"
        hint="Nothing was changed or deleted. If it happens again, restart the phone."
      >
        <Button label="Try again" onPress={reload} />
      </MessageScreen>
    );
  }
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={stage === 'main'}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'first-run'}>
        <Stack.Screen name="(first-run)/welcome" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'locked'}>
        <Stack.Screen name="unlock" />
      </Stack.Protected>
    </Stack>
  );
}

export default function AppFrame(): ReactNode {
  return (
    <Theme>
      <StatusBar style="auto" />
      <Launch />
    </Theme>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  async function goHome(): Promise<void> {
    router.replace('/');
    await retry();
  }
  return (
    <Theme>
      <MessageScreen
        icon="alert-circle-outline"
        tone="danger"
        title="This screen ran into a problem"
        hint="Your saved answers and stories are safe."
      >
        <Button label="Go to Home" onPress={goHome} />
      </MessageScreen>
    </Theme>
  );
}
