import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../styles/layout.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { MeterBar } from './MeterBar.js';

/** How far an `action` from useLongAction has come, and the way to stop it. */
export function WorkProgress({ label, action }) {
  const { t } = useTranslation();
  return (
    <View style={layout.row}>
      <View role="status" aria-live="polite" style={[layout.fill, layout.tightStack]}>
        <AppText variant="strong">{label}</AppText>
        <MeterBar label={label} percent={Math.round((action.progress ?? 0) * 100)} />
      </View>
      <Button kind="outline" label={t('common.cancel')} onPress={action.cancel} />
    </View>
  );
}
