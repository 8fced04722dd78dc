import { useTranslation } from 'react-i18next';
import { REFERRAL_DAYS } from '../../rules/plans.js';
import { useUser } from '../../state/account/account.js';
import { useReferral } from '../../state/plans/useReferral.js';
import { errorMessage } from '../../state/ui/errorMessage.js';
import { SignInDialog } from '../account/SignInButtons.js';
import { AppText } from '../AppText.js';
import { Button } from '../Button.js';
import { Panel } from '../Panel.js';
import { TextField } from '../TextField.js';

export function ReferralPanel() {
  const { t } = useTranslation();
  const user = useUser();
  const { code, setCode, submit, ...redemption } = useReferral();

  return (
    <Panel title={t('referral.title')}>
      <AppText>{t(user ? 'referral.own' : 'referral.offer', { days: REFERRAL_DAYS })}</AppText>
      {user && (
        <AppText testID="referral-code" variant="title" selectable>
          {user.referralCode}
        </AppText>
      )}
      <TextField
        label={t('referral.field')}
        value={code}
        error={redemption.error && errorMessage(redemption.error)}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={40}
        onChangeText={setCode}
        onSubmitEditing={submit}
        accessory={
          <Button
            kind="secondary"
            once
            label={t('referral.redeem')}
            busy={redemption.busy}
            onPress={submit}
          />
        }
      />
      {redemption.isAskingToSignIn && (
        <SignInDialog
          message={t('referral.needsAccount')}
          onSignIn={redemption.redeemAfterSignIn}
          onClose={redemption.stopAsking}
        />
      )}
    </Panel>
  );
}
