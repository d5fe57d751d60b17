import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';

export function PermissionLink(): ReactNode {
  return <Button look="tinted" icon="settings-outline" label="Open system settings" onPress={openSettings} />;
}
