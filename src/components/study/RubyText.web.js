import { Fragment } from 'react';
import { readingSize } from '../../styles/components/study/RubyText.styles.js';
import { AppText } from '../AppText.js';

export function RubyText({ parts, mark, ...props }) {
  const { share, smallest } = readingSize;
  return (
    <AppText {...props}>
      {parts.map((part) =>
        part.reading ? (
          <ruby key={part.start}>
            {mark(part)}
            <rt style={{ fontSize: `max(${share}em, ${smallest}px)` }}>{part.reading}</rt>
          </ruby>
        ) : (
          <Fragment key={part.start}>{mark(part)}</Fragment>
        ),
      )}
    </AppText>
  );
}
