import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import { Theme } from './Theme';

/** Covers the screen without unmounting it. Android's Back and the Escape key close it. */
export function Overlay({
  label,
  onClose,
  children,
}: {
  label: string;
  onClose(): void;
  children: ReactNode;
}): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <Theme>{children}</Theme>
    </Modal>
  );
}
