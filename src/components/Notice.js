import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { errorMessage } from '../state/ui/errorMessage.js';
import { useErrorAnnouncement } from '../state/ui/useErrorAnnouncement.js';
import { styles } from '../styles/components/Notice.styles.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';

const LOOKS = {
  info: { name: 'information-outline', tone: 'figure' },
  locked: { name: 'lock', tone: 'gold' },
  success: { name: 'check-circle', tone: 'right' },
  error: { name: 'alert-circle', tone: 'wrong' },
};

/** A message in the flow of a screen. Children are its buttons. */
export function Notice({ kind = 'info', message, style, children }) {
  useErrorAnnouncement(kind === 'error' && message);
  return (
    <View
      role={kind === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, styles[kind], style]}
    >
      <Icon {...LOOKS[kind]} />
      <AppText style={styles.message}>{message}</AppText>
      {children}
    </View>
  );
}

export function ErrorNotice({ error, onRetry }) {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Notice kind="error" message={errorMessage(error)}>
      {onRetry && <Button kind="outline" label={t('common.tryAgain')} onPress={onRetry} />}
    </Notice>
  );
}

/** Fills the place of content that is not there. Children say what to do next. */
export function EmptyState({ icon, title, message, children }) {
  return (
    <View style={styles.empty}>
      <View style={styles.emblem}>
        <Icon name={icon} size={40} tone="gold" />
      </View>
      {title && (
        <AppText variant="heading" level={2} style={styles.emptyText}>
          {title}
        </AppText>
      )}
      {message && <AppText style={styles.emptyText}>{message}</AppText>}
      {children}
    </View>
  );
}
