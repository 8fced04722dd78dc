import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { countUnsynced } from '../../state/account/connection.js';
import { signOut } from '../../state/account/owner.js';
import { showError } from '../../state/ui/toast.js';
import { useAction } from '../../state/ui/useAction.js';
import { Button } from '../Button.js';
import { ConfirmDialog } from '../Dialog.js';

/** Signs out at once, unless there is unsynced work to tell of first. */
export function SignOutButton() {
  const { t } = useTranslation();
  const [unsynced, setUnsynced] = useState(0);
  const leaving = useAction(signOut, { onError: showError });
  const check = useAction(countUnsynced, {
    onDone: (count) => (count > 0 ? setUnsynced(count) : leaving.run()),
    onError: showError,
  });
  return (
    <>
      <Button
        kind="outline"
        icon="logout"
        label={t('account.signOut')}
        busy={check.busy}
        onPress={check.run}
      />
      {unsynced > 0 && (
        <ConfirmDialog
          kind="primary"
          title={t('account.unsyncedTitle', { count: unsynced })}
          message={t('account.unsyncedMessage')}
          confirmLabel={t('account.signOutAnyway')}
          busy={leaving.busy}
          onConfirm={leaving.run}
          onCancel={() => setUnsynced(0)}
        />
      )}
    </>
  );
}
