import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenTitle } from '../state/useScreenTitle.js';
import { styles } from '../styles/components/Screen.styles.js';
import { layout } from '../styles/layout.js';
import { headerGradient } from '../styles/theme.js';
import { AppText } from './AppText.js';
import { IconButton } from './Button.js';

/**
 * A screen's frame: header, body and footer, clear of the notch, the home bar and the keyboard.
 * A `tab` has no Back and sits above the tab bar. Set `scroll` to false to bring your own list.
 */
export function Screen({ title, actions, footer, children, ...options }) {
  const { tab = false, back = !tab, scroll = true, wide = false } = options;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const titleRef = useScreenTitle(title);
  const column = [styles.column, wide && styles.wide];
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  const bottom = { paddingBottom: tab ? 0 : insets.bottom };

  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.screen}>
      <LinearGradient colors={headerGradient} style={[sides, { paddingTop: insets.top }]}>
        <View style={[column, styles.header]}>
          {back && (
            <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
          )}
          <AppText
            ref={titleRef}
            level={1}
            variant={tab ? 'title' : 'heading'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
            style={styles.title}
          >
            {title}
          </AppText>
          {actions}
        </View>
      </LinearGradient>
      <View style={[layout.fill, sides, !footer && bottom]}>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[layout.fill, column]}>{children}</View>
        )}
      </View>
      {footer && (
        <View style={[styles.footerBand, sides, bottom]}>
          <View style={[column, styles.footer]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
