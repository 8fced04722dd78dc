import { useRef } from 'react';
import { Platform, ScrollView, TextInput } from 'react-native';
import { space } from '../styles/theme.js';

/** A ScrollView that keeps the focused field in view when the keyboard shrinks it. */
export function FormScroll(props) {
  const scroller = useRef(null);
  const content = useRef(null);
  const offset = useRef(0);

  function revealFocusedField({ nativeEvent: { layout } }) {
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (left, top, width, height) => {
        const y = Math.min(top, top + height + space.md - layout.height);
        if (y > offset.current) scroller.current?.scrollTo({ y });
      },
      // The field is on another screen.
      () => {},
    );
  }

  // Android and browsers do this by themselves.
  const following = Platform.OS === 'ios' && {
    innerViewRef: content,
    onLayout: revealFocusedField,
    onScroll: ({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y),
  };
  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" {...following} {...props} />
  );
}
