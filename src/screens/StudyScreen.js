import { Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ConfirmDialog } from '../components/Dialog.js';
import { ErrorNotice } from '../components/Notice.js';
import { SessionBar, SessionCaption } from '../components/study/SessionBar.js';
import { Unavailable } from '../components/Unavailable.js';
import { MODE_VIEWS } from '../modes/registry.js';
import { MODES } from '../rules/study/modes.js';
import { useNarrator } from '../state/speech/speech.js';
import { useRouteSession } from '../state/study/study.js';
import { useLeaveQuestion } from '../state/study/useLeaveQuestion.js';
import { useRunningSession } from '../state/study/useRunningSession.js';
import { styles } from '../styles/components/study/StudyLayout.styles.js';

export function RunningSession({ session }) {
  const state = useStore(session.store);
  const { leave } = useRunningSession(session);
  const question = useLeaveQuestion(session);
  const { t } = useTranslation();
  const narrator = useNarrator(session);
  const { View: ModeView } = MODE_VIEWS[state.mode];
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <View style={styles.page}>
        <SessionBar session={session} state={state} onLeave={leave} />
        {MODES[state.mode].cardActions && <SessionCaption session={session} state={state} />}
        {state.saveError && (
          <View style={styles.alert}>
            <ErrorNotice error={state.saveError} onRetry={session.save} />
          </View>
        )}
        <Suspense>
          <ModeView session={session} state={state} narrator={narrator} />
        </Suspense>
      </View>
      {question.isAsking && (
        <ConfirmDialog
          title={t('study.leaveTitle')}
          message={t('study.leaveMessage')}
          confirmLabel={t('study.leave')}
          cancelLabel={t('study.stay')}
          onConfirm={leave}
          onCancel={question.stay}
        />
      )}
    </SafeAreaView>
  );
}

export function StudyScreen({ route }) {
  const { session, error } = useRouteSession(route.params);
  return session ? <RunningSession session={session} /> : <Unavailable error={error} />;
}
