import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/layout.js';
import { styles } from '../../styles/screens/Paywall.styles.js';
import { AppText } from '../AppText.js';
import { Button } from '../Button.js';
import { Icon } from '../Icon.js';
import { Badge, Panel } from '../Panel.js';

export function TierPanel({ product, isNeeded, isPrimary, isOwned, busy, onBuy }) {
  const { t } = useTranslation();
  const { tier, price, trialDays } = product;
  const plan = t(`plans.names.${tier}`);
  return (
    <Panel testID={`tier-${tier}`} style={[styles.tier, isNeeded && styles.needed]}>
      <View style={[layout.wrap, layout.spread]}>
        <AppText variant="heading" tone="title" level={2}>
          {plan}
        </AppText>
        {isNeeded && <Badge icon="lock-open-variant" label={t('plans.needed')} />}
      </View>
      <View style={layout.wrap}>
        <AppText variant="heading">{t('plans.monthly', { price })}</AppText>
        {trialDays > 0 && <Badge tone="right" label={t('plans.trialBadge', { days: trialDays })} />}
      </View>
      <View style={[layout.tightStack, layout.grow]}>
        {t(`plans.features.${tier}`, { returnObjects: true }).map((feature) => (
          <View key={feature} style={layout.row}>
            <Icon name="check" tone="right" />
            <AppText style={layout.fill}>{feature}</AppText>
          </View>
        ))}
      </View>
      <Button
        kind={isPrimary ? 'primary' : 'outline'}
        label={isOwned ? t('plans.owned') : t('plans.buy', { plan })}
        disabled={isOwned}
        busy={busy}
        onPress={onBuy}
      />
    </Panel>
  );
}
