// A config plugin with the rules for Android's own backup. Those that come with expo-secure-store
// take shared preferences alone, and so leave the library out.
const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// expo-sqlite's folder, and AsyncStorage's database. The token stays out: no other phone can decrypt it.
const LIBRARY = '<include domain="file" path="SQLite"/><include domain="database" path="."/>';

// An app with over 25 MB gets no cloud backup at all, so media go only from phone to phone.
const RULES = {
  'android:fullBackupContent': {
    name: 'backup_rules',
    xml: `<full-backup-content>
  ${LIBRARY}
  <include domain="file" path="media" requireFlags="deviceToDeviceTransfer"/>
</full-backup-content>`,
  },
  // Android 12 and later read these instead.
  'android:dataExtractionRules': {
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules>
  <cloud-backup>${LIBRARY}</cloud-backup>
  <device-transfer>${LIBRARY}<include domain="file" path="media"/></device-transfer>
</data-extraction-rules>`,
  },
};

function writeRules(config) {
  const folder = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  mkdirSync(folder, { recursive: true });
  for (const { name, xml } of Object.values(RULES)) {
    writeFileSync(path.join(folder, `${name}.xml`), `${xml}\n`);
  }
  return config;
}

function nameRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const [attribute, { name }] of Object.entries(RULES)) {
    application.$[attribute] = `@xml/${name}`;
  }
  return config;
}

module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeRules]), nameRules);
