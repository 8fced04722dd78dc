import { Suspense, use, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useRehearsal } from '../state/study/useRehearsal.js';
import { RunningSession } from './StudyScreen.js';

const NEVER = new Promise(() => {});
const NeverReady = () => use(NEVER);

function Ending({ onEnd }) {
  useEffect(onEnd, [onEnd]);
  return null;
}

/**
 * Code is several times slower the first time it runs, so this runs the study screen's while the
 * learner looks at Home. Beside a sibling that is never ready, it is neither shown nor mounted.
 */
export function StudyRehearsal() {
  const { sessions, end } = useRehearsal();
  if (sessions.length === 0) return null;
  return (
    <ErrorBoundary fallback={null}>
      <Suspense fallback={<Ending onEnd={end} />}>
        {sessions.map((session, index) => (
          <RunningSession key={index} session={session} />
        ))}
        <NeverReady />
      </Suspense>
    </ErrorBoundary>
  );
}
