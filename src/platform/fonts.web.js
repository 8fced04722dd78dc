import RANGES from '@fontsource/nunito/unicode.json';

// A browser fetches a script's file only when it has to draw one of its letters.
const FILES = {
  NunitoSemiBold: {
    'cyrillic-ext': require('@fontsource/nunito/files/nunito-cyrillic-ext-600-normal.woff2'),
    cyrillic: require('@fontsource/nunito/files/nunito-cyrillic-600-normal.woff2'),
    vietnamese: require('@fontsource/nunito/files/nunito-vietnamese-600-normal.woff2'),
    'latin-ext': require('@fontsource/nunito/files/nunito-latin-ext-600-normal.woff2'),
    latin: require('@fontsource/nunito/files/nunito-latin-600-normal.woff2'),
  },
  NunitoExtraBold: {
    'cyrillic-ext': require('@fontsource/nunito/files/nunito-cyrillic-ext-800-normal.woff2'),
    cyrillic: require('@fontsource/nunito/files/nunito-cyrillic-800-normal.woff2'),
    vietnamese: require('@fontsource/nunito/files/nunito-vietnamese-800-normal.woff2'),
    'latin-ext': require('@fontsource/nunito/files/nunito-latin-ext-800-normal.woff2'),
    latin: require('@fontsource/nunito/files/nunito-latin-800-normal.woff2'),
  },
  MaterialDesignIcons: {
    all: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
  },
};

function loadFamily([family, files]) {
  for (const [script, file] of Object.entries(files)) {
    document.fonts.add(new FontFace(family, `url("${file}")`, { unicodeRange: RANGES[script] }));
  }
  return document.fonts.load(`1em ${family}`);
}

export const loadFonts = () => Promise.all(Object.entries(FILES).map(loadFamily));
