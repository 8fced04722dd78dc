import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TRIAL_DAYS } from '../../rules/plans.js';
import { useAccount } from '../../state/account/account.js';
import { useEntitlement } from '../../state/plans/plan.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';
import { Button } from '../Button.js';
import { Panel } from '../Panel.js';

export function PlanPanel() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entitlement = useEntitlement();
  const hasHadTrial = useAccount(({ entitlements }) => entitlements.some(({ isTrial }) => isTrial));
  const plan = entitlement?.tier ?? 'free';
  const term = entitlement?.isTrial ? 'trial' : entitlement?.source;
  return (
    <Panel title={t('plans.current', { plan: t(`plans.names.${plan}`) })}>
      <View>
        <AppText>
          {entitlement
            ? t(`plans.until.${term}`, { date: new Date(entitlement.expiresAt) })
            : t('plans.freeSummary')}
        </AppText>
        {!entitlement?.isTrial && (
          <AppText variant="caption">
            {t(hasHadTrial ? 'plans.trialUsed' : 'plans.trialAvailable', { days: TRIAL_DAYS })}
          </AppText>
        )}
      </View>
      <View style={layout.wrap}>
        <Button
          kind="secondary"
          label={t('plans.see')}
          onPress={() => navigation.navigate('Paywall')}
        />
      </View>
    </Panel>
  );
}
