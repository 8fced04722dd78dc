import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { useKeyboardShown } from '../state/ui/useKeyboardShown.js';
import { useWindowShape } from '../state/ui/useWindowShape.js';
import { styles } from '../styles/components/Dialog.styles.js';
import { layout } from '../styles/layout.js';
import { AppText } from './AppText.js';
import { Button, IconButton } from './Button.js';
import { FormScroll } from './FormScroll.js';
import { ErrorNotice } from './Notice.js';

/**
 * Shown for as long as it is mounted. React Native's Modal traps the focus and turns Escape and
 * Android's back button into `onClose`. An `error` stays in view wherever the rest is scrolled to.
 * A `tall` dialog brings its own scroller, but no FlatList: in a browser that does not scroll when the
 * dialog is opened from within another.
 */
export function Dialog({ title, onClose, actions, error, tall = false, children }) {
  const { t } = useTranslation();
  const { isShort } = useWindowShape();
  const givesWay = useKeyboardShown() && isShort && layout.hidden;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={actions ? undefined : onClose}
          />
          <SafeAreaView style={styles.stage}>
            <View style={[styles.dialog, tall && styles.tall]}>
              <View style={[layout.row, givesWay]}>
                <AppText variant="heading" level={2} style={layout.fill}>
                  {title}
                </AppText>
                {!actions && (
                  <IconButton icon="close" label={t('common.close')} onPress={onClose} />
                )}
              </View>
              {tall ? (
                children
              ) : (
                <FormScroll style={styles.body} contentContainerStyle={layout.stack}>
                  {children}
                </FormScroll>
              )}
              <ErrorNotice error={error} />
              {actions && <View style={[styles.actions, givesWay]}>{actions}</View>}
            </View>
          </SafeAreaView>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </Modal>
  );
}

/** While `busy` it cannot be left, since the action would happen all the same. */
export function ConfirmDialog({ title, message, confirmLabel, cancelLabel, children, ...props }) {
  const { kind = 'danger', busy, error, onConfirm, onCancel, onClose = onCancel } = props;
  const { tall, disabled } = props;
  const { t } = useTranslation();
  const actions = (
    <>
      <Button
        kind="outline"
        label={cancelLabel ?? t('common.cancel')}
        disabled={busy}
        onPress={onCancel}
      />
      <Button
        kind={kind}
        label={confirmLabel}
        busy={busy}
        disabled={disabled}
        onPress={onConfirm}
      />
    </>
  );
  return (
    <Dialog
      title={title}
      onClose={() => busy || onClose()}
      actions={actions}
      error={error}
      tall={tall}
    >
      {message && <AppText>{message}</AppText>}
      {children}
    </Dialog>
  );
}
