import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../Button.js';
import { TextField } from '../TextField.js';

export function PasswordField({ isNew, ...props }) {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? t('account.passwordHint') : undefined}
      accessory={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={t(isShown ? 'account.hideTyping' : 'account.showTyping')}
          onPress={() => setShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
