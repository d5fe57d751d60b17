import { Platform } from 'react-native';

/** The ways in which a recognizer departs from the Web Speech API. */
export interface Dialect {
  /** After a pause the text may start over with no final. */
  resetsSilently: boolean;
  /** Partials are marked final. */
  marksAllFinal: boolean;
  /** A busy recognizer is reported as `not-allowed`. */
  busyLooksDenied: boolean;
}

export function isAndroid13OrLater(): boolean {
  return Platform.OS === 'android' && Platform.Version >= 33;
}

export function platformDialect(): Dialect {
  const androidBrowser = Platform.OS === 'web' && navigator.userAgent.includes('Android');
  return {
    // iOS 18 is included, as its finals are the library's guess and sometimes never come.
    resetsSilently: Platform.OS !== 'web' && !isAndroid13OrLater(),
    marksAllFinal: androidBrowser,
    busyLooksDenied: androidBrowser,
  };
}
