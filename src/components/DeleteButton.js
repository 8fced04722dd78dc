import { useState } from 'react';
import { useAction } from '../state/ui/useAction.js';
import { Button } from './Button.js';
import { ConfirmDialog } from './Dialog.js';

/** Asks, runs `onDelete`, and keeps the question open with the reason if that fails. */
export function DeleteButton({ label, title, message, confirmLabel, onDelete, onDone }) {
  const [isAsking, setAsking] = useState(false);
  const deletion = useAction(onDelete, {
    onDone() {
      setAsking(false);
      onDone?.();
    },
  });
  return (
    <>
      <Button
        kind="outline"
        icon="trash-can-outline"
        label={label}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title={title}
          message={message}
          confirmLabel={confirmLabel}
          busy={deletion.busy}
          error={deletion.error}
          onConfirm={deletion.run}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
