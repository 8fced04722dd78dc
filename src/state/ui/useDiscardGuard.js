import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { askBeforeClosing } from '../../platform/page';

/** While `isDirty`, leaving the screen asks first. Call `release()` before leaving after a save. */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const isReleased = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty, ({ data }) =>
    isReleased.current ? navigation.dispatch(data.action) : setBlockedAction(data.action),
  );
  useEffect(() => (isDirty ? askBeforeClosing() : undefined), [isDirty]);

  const release = () => {
    isReleased.current = true;
  };
  return {
    isAsking: blockedAction !== null,
    release,
    stay: () => setBlockedAction(null),
    discard() {
      release();
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
  };
}
