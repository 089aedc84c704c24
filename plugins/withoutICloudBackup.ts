import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

// Documents holds the database, evidence and reports. The app group holds what is being shared in.
const EXCLUDE_FROM_BACKUP = `    var privateFolders = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)
    if let group = Bundle.main.object(forInfoDictionaryKey: "ExpoShareIntoAppGroupId") as? String,
       let container = FileManager.default.containerURL(forSecurityApplicationGroupIdentifier: group) {
      privateFolders.append(container.appendingPathComponent("Library"))
    }
    for var folder in privateFolders {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      do {
        try folder.setResourceValues(values)
      } catch {
        NSLog("A folder could not be left out of backups: %@", error.localizedDescription)
      }
    }`;

/** No Expo library can leave a folder out of the iPhone's backups, so the app does it at launch. */
const withoutICloudBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'without-icloud-backup',
      src: mod.modResults.contents,
      newSrc: EXCLUDE_FROM_BACKUP,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '    //',
    }).contents;
    return mod;
  });

export default withoutICloudBackup;
