import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { AndroidConfig, withAndroidManifest, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

const RESOURCE_NAME = 'data_extraction_rules';

const EXCLUDE_ELEMENTS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ELEMENTS}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ELEMENTS}
  </device-transfer>
</data-extraction-rules>
`;

/** Excludes all app data from device transfer, which ignores `allowBackup="false"` since Android 12. */
const withDataExtractionRules: ConfigPlugin = (config) => {
  const configWithAttribute = withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return manifestConfig;
  });
  return withDangerousMod(configWithAttribute, [
    'android',
    async (projectConfig) => {
      const xmlDirectory = path.join(projectConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(xmlDirectory, { recursive: true });
      await writeFile(path.join(xmlDirectory, `${RESOURCE_NAME}.xml`), RULES_XML);
      return projectConfig;
    },
  ]);
};

export default withDataExtractionRules;
