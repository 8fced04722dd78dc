import { useTranslation } from 'react-i18next';
import { errorMessage } from '../state/ui/errorMessage.js';
import { Button } from './Button.js';
import { EmptyState } from './Notice.js';
import { Screen } from './Screen.js';

/** A whole screen for content that is gone or would not load. With no `error` it is still loading. */
export function Unavailable({ error, onRetry, children }) {
  const { t } = useTranslation();
  return (
    <Screen title={error ? t('common.unavailable') : ''}>
      {error && (
        <EmptyState icon="alert-circle-outline" message={errorMessage(error)}>
          {onRetry && <Button label={t('common.tryAgain')} onPress={onRetry} />}
          {children}
        </EmptyState>
      )}
    </Screen>
  );
}
