import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { accountChanges } from '../../rules/account.js';
import { useIsSignedIn, useUser } from '../../state/account/account.js';
import { deleteAccount, eraseAccountFromDevice } from '../../state/account/owner.js';
import { rename } from '../../state/account/profile.js';
import { showToast } from '../../state/ui/toast.js';
import { useAction } from '../../state/ui/useAction.js';
import { useForm } from '../../state/ui/useForm.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';
import { Button } from '../Button.js';
import { DeleteButton } from '../DeleteButton.js';
import { ErrorNotice } from '../Notice.js';
import { Panel } from '../Panel.js';
import { TextField } from '../TextField.js';
import { PasswordDialog } from './PasswordDialog.js';
import { SignInButtons } from './SignInButtons.js';
import { SignOutButton } from './SignOutButton.js';
import { SignInBanner } from './SyncNotices.js';
import { SyncDetails } from './SyncStatus.js';

function DisplayName({ displayName }) {
  const { t } = useTranslation();
  const form = useForm(accountChanges, { displayName });
  const saving = useAction(rename, {
    onDone(_, saved) {
      form.reset(saved);
      showToast(t('account.nameSaved'));
    },
  });
  const save = () => form.submit(saving.run);
  return (
    <>
      <TextField
        label={t('account.displayName')}
        hint={t('account.displayNameHint')}
        autoCorrect={false}
        onSubmitEditing={save}
        accessory={
          form.isDirty && <Button label={t('common.save')} busy={saving.busy} onPress={save} />
        }
        {...form.field('displayName')}
      />
      <ErrorNotice error={saving.error} />
    </>
  );
}

export function AccountPanel() {
  const { t } = useTranslation();
  const user = useUser();
  const isSignedIn = useIsSignedIn();
  if (!user) {
    return (
      <Panel title={t('account.guest')}>
        <AppText>{t('welcome.guestNote')}</AppText>
        <SignInButtons />
      </Panel>
    );
  }
  return (
    <Panel title={t('account.title')}>
      <AppText>{user.email}</AppText>
      <SignInBanner />
      {isSignedIn && <DisplayName key={user.displayName} displayName={user.displayName} />}
      {isSignedIn && <SyncDetails />}
    </Panel>
  );
}

export function AccountActions() {
  const { t } = useTranslation();
  const user = useUser();
  const isSignedIn = useIsSignedIn();
  const [isChangingPassword, setChangingPassword] = useState(false);
  if (!user) return null;
  return (
    <View style={layout.tightStack}>
      {isSignedIn && (
        <Button
          kind="outline"
          icon="key-outline"
          label={t('account.changePassword')}
          onPress={() => setChangingPassword(true)}
        />
      )}
      <SignOutButton />
      {isSignedIn && (
        <DeleteButton
          label={t('account.delete')}
          title={t('account.deleteTitle')}
          message={t('account.deleteMessage')}
          confirmLabel={t('common.delete')}
          onDelete={deleteAccount}
        />
      )}
      {!isSignedIn && (
        <DeleteButton
          label={t('account.forget')}
          title={t('account.forgetTitle')}
          message={t('account.forgetMessage')}
          confirmLabel={t('account.remove')}
          onDelete={eraseAccountFromDevice}
        />
      )}
      {isChangingPassword && <PasswordDialog onClose={() => setChangingPassword(false)} />}
    </View>
  );
}
