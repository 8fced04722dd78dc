import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  SafeAreaInsetsContext,
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { announce } from '../../platform/announce';
import { speaker, useSpeech, useSpeechUpkeep } from '../../state/speech/speech.js';
import { styles } from '../../styles/components/speech/Speech.styles.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';
import { IconButton } from '../Button.js';
import { Icon } from '../Icon.js';
import { NetworkVoiceQuestion } from './NetworkVoiceQuestion.js';
import { noticeMessage } from './noticeMessage.js';

function Banner({ notice }) {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const message = noticeMessage(notice);
  useEffect(() => {
    announce(message);
  }, [message]);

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

/** Mounted once, around the navigator. A notice takes room of its own, so it covers no control. */
export function SpeechNotice({ children }) {
  const notice = useSpeech((speech) => speech.notice);
  const insets = useSafeAreaInsets();
  // A notice has cleared the notch, so the screens under it must not. The inner provider tells that
  // to native views; on the web it measures only the window.
  const remaining = useMemo(() => (notice ? { ...insets, top: 0 } : insets), [notice, insets]);
  useSpeechUpkeep();
  return (
    <>
      {notice && <Banner notice={notice} />}
      <SafeAreaProvider>
        <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>
      </SafeAreaProvider>
      <NetworkVoiceQuestion />
    </>
  );
}
