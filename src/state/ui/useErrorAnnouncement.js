import { useEffect } from 'react';
import { Platform } from 'react-native';
import { announce } from '../../platform/announce';

/** VoiceOver knows no live regions, so on iOS an error that appears is announced. */
export function useErrorAnnouncement(message) {
  useEffect(() => {
    if (message && Platform.OS === 'ios') announce(message);
  }, [message]);
}
