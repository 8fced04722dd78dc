import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissToast, useToast } from '../state/ui/toast.js';
import { styles } from '../styles/components/Notice.styles.js';
import { space } from '../styles/theme.js';
import { IconButton } from './Button.js';
import { Notice } from './Notice.js';

/** At the top, where no keyboard hides it. Taps pass through good news. */
export function Toast() {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const toast = useToast((state) => state.toast);
  if (!toast) return null;
  const isError = toast.kind === 'error';
  return (
    <View style={[styles.toastStage, isError && styles.toastOfError, { top: top + space.sm }]}>
      <Notice kind={toast.kind} message={toast.message} style={styles.toast}>
        {isError && <IconButton icon="close" label={t('common.dismiss')} onPress={dismissToast} />}
      </Notice>
    </View>
  );
}
