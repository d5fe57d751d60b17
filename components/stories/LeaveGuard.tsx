import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useNavigation } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/Confirm';

/** Asks before any way out of the screen: the Back button, the system's Back and the swipe. */
export function LeaveGuard({ active }: { active: boolean }): ReactNode {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(active, ({ data }) => setHeld(data.action));
  return (
    held && (
      <ConfirmDialog
        title="Discard your changes?"
        text="This story has changes that are not saved."
        action="Discard"
        onConfirm={async () => navigation.dispatch(held)}
        onClose={() => setHeld(null)}
      />
    )
  );
}
