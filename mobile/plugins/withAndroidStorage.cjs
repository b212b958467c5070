const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');

/** AsyncStorage's default size limit is 6 MB, and 50,000 records take about three times that. */
const withDatabaseSizeLimit = (config) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(gradle.modResults, 'AsyncStorage_db_size_in_MB', '512');
    return gradle;
  });

const RULES_RESOURCE = 'data_extraction_rules';
const excludeElements = ['root', 'file', 'database', 'sharedpref']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');

/** On Android 12 and later, `allowBackup: false` does not disable device-to-device transfer. These rules do. */
const withRulesFile = (config) =>
  withDangerousMod(config, [
    'android',
    async (project) => {
      const outputDirectory = join(project.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(outputDirectory, { recursive: true });
      await writeFile(
        join(outputDirectory, `${RULES_RESOURCE}.xml`),
        `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${excludeElements}</cloud-backup>
  <device-transfer>${excludeElements}</device-transfer>
</data-extraction-rules>
`,
      );
      return project;
    },
  ]);

const withRulesInManifest = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE}`;
    return manifest;
  });

module.exports = (config) => withPlugins(config, [withDatabaseSizeLimit, withRulesFile, withRulesInManifest]);
