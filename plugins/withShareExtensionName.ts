import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { withFinalizedMod, type ConfigPlugin } from 'expo/config-plugins';

const DISPLAY_NAME = /(?<=<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/;

/** expo-sharing calls its extension "expo-sharing-extension", and has no option for a name. */
const withShareExtensionName: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'ios',
    async (mod) => {
      const path = join(mod.modRequest.platformProjectRoot, 'expo-sharing-extension/Info.plist');
      const plist = await readFile(path, 'utf8');
      await writeFile(path, plist.replace(DISPLAY_NAME, config.name));
      return mod;
    },
  ]);

export default withShareExtensionName;
