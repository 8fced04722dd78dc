// `expo prebuild` copies Expo and React Native into `dependencies`, from where every install of the
// server would fetch them. This config plugin runs after that step, and takes them out again.
const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

function dropCopies(config) {
  const file = path.join(config.modRequest.projectRoot, 'package.json');
  const manifest = JSON.parse(readFileSync(file, 'utf8'));
  for (const name of Object.keys(manifest.devDependencies)) delete manifest.dependencies[name];
  writeFileSync(file, `${JSON.stringify(manifest, null, 2)}\n`);
  return config;
}

module.exports = (config) =>
  withDangerousMod(withDangerousMod(config, ['ios', dropCopies]), ['android', dropCopies]);
