const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// File operations can reset the attribute, so it is set on every launch.
const SWIFT_SOURCE = `    do {
      var databaseDirectory = FileManager.default
        .urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Could not exclude Documents/SQLite from backup: %@", error.localizedDescription)
    }`;

/**
 * Excludes expo-sqlite's directory from backups. `mergeContents` throws if the anchor is missing.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withIosBackupExclusion = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'lagom-backup-exclusion',
      comment: '//',
    }).contents;
    return modConfig;
  });

module.exports = withIosBackupExclusion;
