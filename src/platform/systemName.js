import { Platform } from 'react-native';

/** The system whose settings hold the voices. */
export const systemName = Platform.OS;
