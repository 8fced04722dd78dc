import { useTranslation } from 'react-i18next';
import { passwordForm } from '../../rules/account.js';
import { changePassword } from '../../state/account/profile.js';
import { showToast } from '../../state/ui/toast.js';
import { useAction } from '../../state/ui/useAction.js';
import { useForm } from '../../state/ui/useForm.js';
import { ConfirmDialog } from '../Dialog.js';
import { PasswordField } from './PasswordField.js';

export function PasswordDialog({ onClose }) {
  const { t } = useTranslation();
  const form = useForm(passwordForm, { currentPassword: '', newPassword: '' });
  const change = useAction(changePassword, {
    onDone() {
      onClose();
      showToast(t('account.passwordChanged'));
    },
  });
  const submit = () => form.submit(change.run);
  return (
    <ConfirmDialog
      kind="primary"
      title={t('account.changePassword')}
      message={t('account.changePasswordMessage')}
      confirmLabel={t('common.save')}
      busy={change.busy}
      error={change.error}
      onConfirm={submit}
      onCancel={onClose}
    >
      <PasswordField
        label={t('account.currentPassword')}
        enterKeyHint="next"
        onSubmitEditing={() => form.focus('newPassword')}
        {...form.field('currentPassword')}
      />
      <PasswordField
        isNew
        label={t('account.newPassword')}
        onSubmitEditing={submit}
        {...form.field('newPassword')}
      />
    </ConfirmDialog>
  );
}
