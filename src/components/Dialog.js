import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { styles } from '../styles/components/Dialog.styles.js';
import { layout } from '../styles/layout.js';
import { AppText } from './AppText.js';
import { Button, IconButton } from './Button.js';

/**
 * Shown for as long as it is mounted. React Native's Modal traps the focus and turns Escape and
 * Android's back button into `onClose`. A `tall` dialog brings its own list.
 */
export function Dialog({ title, onClose, actions, tall = false, children }) {
  const { t } = useTranslation();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={actions ? undefined : onClose}
        />
        <SafeAreaView style={styles.stage}>
          <View style={[styles.dialog, tall && styles.tall]}>
            <View style={layout.row}>
              <AppText variant="heading" level={2} style={layout.fill}>
                {title}
              </AppText>
              {!actions && <IconButton icon="close" label={t('common.close')} onPress={onClose} />}
            </View>
            {tall ? (
              children
            ) : (
              <ScrollView
                style={styles.body}
                contentContainerStyle={layout.stack}
                keyboardShouldPersistTaps="handled"
              >
                {children}
              </ScrollView>
            )}
            {actions && <View style={styles.actions}>{actions}</View>}
          </View>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

export function ConfirmDialog({ title, message, confirmLabel, cancelLabel, children, ...props }) {
  const { kind = 'danger', busy, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const actions = (
    <>
      <Button kind="outline" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
      <Button kind={kind} label={confirmLabel} busy={busy} onPress={onConfirm} />
    </>
  );
  return (
    <Dialog title={title} onClose={onCancel} actions={actions}>
      {message && <AppText>{message}</AppText>}
      {children}
    </Dialog>
  );
}
