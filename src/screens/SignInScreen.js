import { useTranslation } from 'react-i18next';
import { PasswordField } from '../components/account/PasswordField.js';
import { AppText } from '../components/AppText.js';
import { Button } from '../components/Button.js';
import { ConfirmDialog } from '../components/Dialog.js';
import { ErrorNotice } from '../components/Notice.js';
import { Screen } from '../components/Screen.js';
import { TextField } from '../components/TextField.js';
import { signInForm, signUpForm } from '../rules/account.js';
import { useForm } from '../state/ui/useForm.js';
import { useFormSwitch, useSignIn } from '../state/account/useSignIn.js';
import { layout } from '../styles/layout.js';

/** Serves the routes SignIn and SignUp. */
export function SignInScreen({ route }) {
  const { t } = useTranslation();
  const isNew = route.name === 'SignUp';
  const { firstEmail, switchForm } = useFormSwitch({ isNew });
  const form = useForm(isNew ? signUpForm : signInForm, {
    displayName: '',
    email: firstEmail,
    password: '',
  });
  const { submission, question, answer } = useSignIn({ isNew });
  const submit = () => form.submit(submission.run);
  const title = t(isNew ? 'account.signUp' : 'account.signIn');

  return (
    <Screen title={title}>
      {isNew && (
        <TextField
          label={t('account.displayName')}
          hint={t('account.displayNameHint')}
          autoCorrect={false}
          autoComplete="nickname"
          enterKeyHint="next"
          onSubmitEditing={() => form.focus('email')}
          {...form.field('displayName')}
        />
      )}
      <TextField
        label={t('account.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.focus('password')}
        {...form.field('email')}
      />
      <PasswordField
        isNew={isNew}
        label={t('account.password')}
        enterKeyHint="go"
        onSubmitEditing={submit}
        {...form.field('password')}
      />
      <ErrorNotice error={submission.error} />
      <Button label={title} busy={submission.busy} onPress={submit} />
      <Button
        kind="quiet"
        label={t(isNew ? 'account.haveOne' : 'account.createOne')}
        onPress={() => switchForm(form.values.email)}
      />
      {!isNew && (
        <AppText variant="caption" style={layout.centreText}>
          {t('account.forgotten')}
        </AppText>
      )}
      {question && (
        <ConfirmDialog
          kind="primary"
          title={t(`account.${question}.title`)}
          message={t(`account.${question}.message`)}
          confirmLabel={t('account.adopt')}
          cancelLabel={t('account.leave')}
          busy={answer.busy}
          error={answer.error}
          onConfirm={() => answer.run(true)}
          onCancel={() => answer.run(false)}
          // Back or Escape is no answer, and the question would not come again.
          onClose={() => {}}
        />
      )}
    </Screen>
  );
}
