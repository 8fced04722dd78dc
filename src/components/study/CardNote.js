import { styles } from '../../styles/components/study/StudyLayout.styles.js';
import { AppText } from '../AppText.js';

/** An item's note, on a card that shows the answer or has been answered. */
export function CardNote({ question: { note } }) {
  if (!note) return null;
  return (
    <AppText testID="note" tone="ink" dir="auto" style={styles.note}>
      {note}
    </AppText>
  );
}
