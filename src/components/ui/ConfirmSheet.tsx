import type { ReactNode } from 'react';

import { Button } from './Button';
import type { IconName } from './Icon';
import { Message } from './Message';
import { Sheet } from './Sheet';

type ConfirmSheetProps = {
  icon: IconName;
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  /** Called on both choices. */
  onClose: () => void;
};

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  ...messageProps
}: ConfirmSheetProps): ReactNode {
  function handleConfirm(): void {
    onClose();
    onConfirm();
  }
  return (
    <Sheet title={messageProps.title} onClose={onClose}>
      <Message color="destructive" {...messageProps}>
        <Button variant="destructive" label={confirmLabel} onPress={handleConfirm} />
        <Button variant="secondary" label={cancelLabel} onPress={onClose} />
      </Message>
    </Sheet>
  );
}
