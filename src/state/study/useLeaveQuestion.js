import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

/** On Android a swipe from the edge means Back, and cards are swiped too, so Back asks first. */
export function useLeaveQuestion(session) {
  const [isAsking, setAsking] = useState(false);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (session.store.getState().answers.length === 0) return false;
      session.setPaused(true);
      setAsking(true);
      return true;
    });
    return () => subscription.remove();
  }, [session]);

  function stay() {
    setAsking(false);
    session.setPaused(false);
  }
  return { isAsking, stay };
}
