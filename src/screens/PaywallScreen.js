import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SignInDialog } from '../components/account/SignInButtons.js';
import { AppText } from '../components/AppText.js';
import { Button } from '../components/Button.js';
import { ErrorNotice, Notice } from '../components/Notice.js';
import { TierPanel } from '../components/plans/TierPanel.js';
import { Screen } from '../components/Screen.js';
import { FREE_COLLECTIONS, planCovers } from '../rules/plans.js';
import { useProducts } from '../state/plans/purchases.js';
import { usePaywall } from '../state/plans/usePaywall.js';
import { layout } from '../styles/layout.js';
import { styles } from '../styles/screens/Paywall.styles.js';

export function PaywallScreen({ route }) {
  const { t } = useTranslation();
  const { tier, reason } = route.params ?? {};
  const { data: products = [], error, refetch } = useProducts();
  const neededTier = ['study', 'premium'].includes(tier) ? tier : null;
  const paywall = usePaywall(neededTier);
  const why = neededTier === 'premium' ? 'premium' : reason;
  const footer = (paywall.error || paywall.outcome) && (
    <View style={layout.fill}>
      <ErrorNotice error={paywall.error} />
      {paywall.outcome && <Notice message={t(`plans.outcomes.${paywall.outcome}`)} />}
    </View>
  );

  return (
    <Screen title={t('plans.title')} footer={footer}>
      <AppText>
        {t([`plans.reasons.${why}`, 'plans.reasons.none'], { limit: FREE_COLLECTIONS })}
      </AppText>
      <ErrorNotice error={error} onRetry={refetch} />
      <View style={styles.tiers}>
        {products.map((product) => (
          <TierPanel
            key={product.id}
            product={product}
            isNeeded={product.tier === neededTier}
            isPrimary={!neededTier || product.tier === neededTier}
            isOwned={planCovers(paywall.plan, product.tier)}
            busy={paywall.busy}
            onBuy={() => paywall.buy(product.id)}
          />
        ))}
      </View>
      <Button kind="quiet" label={t('plans.restore')} onPress={paywall.restore} />
      <AppText variant="caption" style={layout.centreText}>
        {t('plans.noCharge')}
      </AppText>
      {paywall.isAskingToSignIn && (
        <SignInDialog message={t('plans.needsAccount')} onClose={paywall.stopAsking} />
      )}
    </Screen>
  );
}
