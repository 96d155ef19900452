import type { ReactElement } from 'react';

import { strings } from '@/i18n/strings';

import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Only for deleting data. */
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The safe choice is the prominent and the lowest one, where the second tap of a double tap lands. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = strings.common.cancel,
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet title={title} message={message} onClose={onCancel}>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructiveLink' : 'link'}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} onPress={onCancel} />
    </Sheet>
  );
}
