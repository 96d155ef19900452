import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { strings } from '@/i18n/strings';

const text = strings.settings;

interface DeleteDataSheetProps {
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks twice. The buttons swap positions, so that a double tap cancels instead of deleting. */
export function DeleteDataSheet({ onConfirm, onCancel }: DeleteDataSheetProps): ReactElement {
  const [isFinalStep, setIsFinalStep] = useState(false);
  if (isFinalStep) {
    return (
      <Sheet title={text.deleteFinalTitle} message={text.deleteFinalBody} onClose={onCancel}>
        <Button variant="destructive" label={text.deleteConfirm} onPress={onConfirm} />
        <Button variant="link" label={strings.common.cancel} onPress={onCancel} />
      </Sheet>
    );
  }
  return (
    <Sheet title={text.deleteTitle} message={text.deleteBody} onClose={onCancel}>
      <Button label={strings.common.cancel} onPress={onCancel} />
      <Button
        variant="destructiveLink"
        label={text.deleteContinue}
        onPress={() => setIsFinalStep(true)}
      />
    </Sheet>
  );
}
