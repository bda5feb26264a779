import {cp} from 'node:fs/promises';
import {join} from 'node:path';
import {AndroidConfig, withAndroidManifest, withDangerousMod, type ConfigPlugin} from 'expo/config-plugins';

const RULES_DIRECTORY = 'plugins/withAndroidBackupRules/xml';

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const {projectRoot} = modConfig.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      await cp(join(projectRoot, RULES_DIRECTORY), join(resourceDirectory, 'xml'), {recursive: true});
      return modConfig;
    },
  ]);

const withRuleAttributes: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

/**
 * Includes the SQLite database and AsyncStorage in Android's backup and device transfer; the rules of
 * expo-secure-store omit both. The secure store is excluded because its Keystore key does not leave the device.
 */
const withAndroidBackupRules: ConfigPlugin = (config) => withRuleAttributes(withRuleFiles(config));

export default withAndroidBackupRules;
