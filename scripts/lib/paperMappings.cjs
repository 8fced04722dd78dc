// Paper's Babel plugin has no entry for its themes, and would bundle all of Paper for one of them.
const paper = require('react-native-paper/lib/mappings.json');

const MD3DarkTheme = { path: 'lib/module/styles/themes/v3/DarkTheme', name: 'MD3DarkTheme' };

module.exports = { ...paper, mappings: { ...paper.mappings, MD3DarkTheme } };
