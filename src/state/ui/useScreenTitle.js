import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { focusHeading, setPageTitle } from '../../platform/page';

/** Names the browser's tab after the screen, and gives the ref for the screen's heading. */
export function useScreenTitle(title) {
  const heading = useRef(null);
  useFocusEffect(useCallback(() => setPageTitle(title), [title]));
  useFocusEffect(useCallback(() => focusHeading(heading.current), []));
  return heading;
}
