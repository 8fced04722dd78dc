const SYSTEMS = {
  android: /Android/,
  ios: /iPhone|iPad/,
  mac: /Macintosh/,
  windows: /Windows/,
  chromeos: /CrOS/,
};

const named = Object.keys(SYSTEMS).find((name) => SYSTEMS[name].test(navigator.userAgent));

/** The system whose settings hold the voices. An iPad calls itself a Mac, but has a touch screen. */
export const systemName =
  named === 'mac' && navigator.maxTouchPoints > 1 ? 'ios' : (named ?? 'linux');
