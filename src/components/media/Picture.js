import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Modal, Pressable, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { useEnlargedImage } from '../../state/media/enlargedImage.js';
import { useTapGuard } from '../../state/ui/useTapGuard.js';
import { styles } from '../../styles/components/media/Media.styles.js';
import { layout } from '../../styles/layout.js';
import { IconButton } from '../Button.js';
import { Icon } from '../Icon.js';
import { Touchable } from '../Touchable.js';

function Enlarged({ onClose, children }) {
  const { t } = useTranslation();
  const close = useTapGuard(onClose);
  useEnlargedImage();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={t('media.enlarged')}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <SafeAreaView style={[layout.fill, styles.screen]}>
          {/* Not cancelable, or a drag across the picture would swipe the card behind it. */}
          <Pressable
            cancelable={false}
            accessible={false}
            tabIndex={-1}
            onPress={close}
            style={layout.fill}
          >
            {children}
            <IconButton
              kind="outline"
              icon="close"
              label={t('common.close')}
              onPress={onClose}
              style={styles.close}
            />
          </Pressable>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

/** Fills its box, and the whole screen on a tap. */
export function Picture({ uri, isInView, onError }) {
  const { t } = useTranslation();
  const [isEnlarged, setEnlarged] = useState(false);
  const image = (
    <Image
      accessible
      aria-label={t('media.image')}
      source={{ uri }}
      resizeMode="contain"
      fadeDuration={0}
      onError={onError}
      style={styles.content}
    />
  );
  return (
    <>
      {image}
      <Touchable
        aria-label={t('media.enlarge')}
        disabled={!isInView}
        onPress={() => setEnlarged(true)}
        style={[styles.content, styles.corner]}
      >
        <View style={styles.cornerBadge}>
          <Icon name="arrow-expand" size={18} />
        </View>
      </Touchable>
      {isEnlarged && <Enlarged onClose={() => setEnlarged(false)}>{image}</Enlarged>}
    </>
  );
}
