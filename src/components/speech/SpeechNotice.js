import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { announce } from '../../platform/announce';
import { speaker, useSpeech, useSpeechUpkeep } from '../../state/speech/speech.js';
import { styles } from '../../styles/components/speech/Speech.styles.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';
import { IconButton } from '../Button.js';
import { Icon } from '../Icon.js';
import { noticeMessage } from './noticeMessage.js';

/** Mounted once, above the navigator. It takes room of its own, so it covers no control. */
export function SpeechNotice() {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const notice = useSpeech((speech) => speech.notice);
  const message = notice && noticeMessage(notice);
  useSpeechUpkeep();
  useEffect(() => {
    if (notice) announce(message);
  }, [notice, message]);
  if (!notice) return null;

  const insets = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <View role="region" aria-label={t('speech.title')} style={[styles.banner, insets]}>
      <View style={styles.bannerContent}>
        <Icon name="volume-off" tone="gold" />
        <AppText variant="caption" tone="text" maxFontSizeMultiplier={1.5} style={layout.fill}>
          {message}
        </AppText>
        <IconButton icon="close" label={t('common.dismiss')} onPress={speaker.dismissNotice} />
      </View>
    </View>
  );
}
