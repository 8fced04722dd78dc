import { StyleSheet, View } from 'react-native';
import { readingSize, styles } from '../../styles/components/study/RubyText.styles.js';
import { type } from '../../styles/theme.js';
import { AppText } from '../AppText.js';

// A line can end after a Latin word or any other character, but not before a closing mark.
const UNBROKEN = /(?:[!-ɏ]+|\S)[、。，！？）」ー]* *| +/gu;

const toCells = (part) =>
  part.reading
    ? part
    : Array.from(part.word.replaceAll('\n', ' ').matchAll(UNBROKEN), ({ 0: word, index }) => ({
        start: part.start + index,
        end: part.start + index + word.length,
        word,
      }));

/**
 * The `parts` of a text, with each reading above its word. `mark(part)` gives a word's content.
 * React Native has no ruby, so the words wrap as a row of small columns.
 */
export function RubyText({ parts, mark, testID, accessibilityLanguage, style, ...props }) {
  const { flex, textAlign, ...font } = StyleSheet.flatten([type[props.variant ?? 'body'], style]);
  const fontSize = Math.max(font.fontSize * readingSize.share, readingSize.smallest);
  return (
    <View
      accessible
      aria-label={parts.map(({ word }) => word).join('')}
      accessibilityLanguage={accessibilityLanguage}
      testID={testID}
      style={[styles.lines, textAlign === 'center' && styles.centred, { flex }]}
    >
      {parts.flatMap(toCells).map((cell) => (
        <View key={cell.start} style={styles.cell}>
          {cell.reading && (
            <AppText {...props} style={[font, { fontSize, lineHeight: fontSize * 1.3 }]}>
              {cell.reading}
            </AppText>
          )}
          <AppText {...props} style={font}>
            {mark(cell)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
