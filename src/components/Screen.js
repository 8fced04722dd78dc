import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { FlatList, KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardShown } from '../state/ui/useKeyboardShown.js';
import { useScreenTitle } from '../state/ui/useScreenTitle.js';
import { useWindowShape } from '../state/ui/useWindowShape.js';
import { styles } from '../styles/components/Screen.styles.js';
import { layout } from '../styles/layout.js';
import { headerGradient } from '../styles/theme.js';
import { AppText } from './AppText.js';
import { IconButton } from './Button.js';
import { FormScroll } from './FormScroll.js';

/**
 * A screen's frame: header, body and footer, clear of the notch, the home bar and the keyboard.
 * A `tab` has no Back and sits above the tab bar. `list` takes the props of a FlatList that scrolls
 * below the children. Set `scroll` to false to lay out your own.
 */
export function Screen({ title, actions, footer, list, children, ...options }) {
  const { tab = false, back = !tab, scroll = true, wide = false } = options;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const titleRef = useScreenTitle(title);
  const column = [styles.column, wide && styles.wide];
  const { y: distanceFromTop } = useSafeAreaFrame();
  const { isShort, isRail } = useWindowShape();
  const isTyping = useKeyboardShown();
  const sides = { paddingLeft: tab && isRail ? 0 : insets.left, paddingRight: insets.right };
  const bottom = { paddingBottom: isTyping || (tab && !isRail) ? 0 : insets.bottom };
  // On its side a phone has room for a field and the keyboard, and no more.
  const isCramped = isShort && isTyping;

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      keyboardVerticalOffset={distanceFromTop}
      style={styles.screen}
    >
      <LinearGradient
        colors={headerGradient}
        style={[sides, { paddingTop: insets.top }, isCramped && layout.hidden]}
      >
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
        {list ? (
          <FlatList
            keyboardShouldPersistTaps="handled"
            removeClippedSubviews={false}
            contentContainerStyle={[column, styles.listContent]}
            ListHeaderComponent={<View style={layout.stack}>{children}</View>}
            {...list}
          />
        ) : scroll ? (
          <FormScroll contentContainerStyle={[column, styles.content]}>
            {children}
            {isCramped && footer && <View style={layout.wrap}>{footer}</View>}
          </FormScroll>
        ) : (
          <View style={[layout.fill, column]}>{children}</View>
        )}
      </View>
      {footer && !isCramped && (
        <View style={[styles.footerBand, sides, bottom]}>
          <View style={[column, styles.footer]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
