const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// The directory name matches src/services/native/practiceFiles.ts.
const EXCLUDE_DIRECTORY_SWIFT = `\
    var practiceDirectory = FileManager.default
      .urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("practice", isDirectory: true)
    var practiceValues = URLResourceValues()
    practiceValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: practiceDirectory, withIntermediateDirectories: true)
    try? practiceDirectory.setResourceValues(practiceValues)`;

/**
 * Keeps imported audio out of iCloud and Google backups. Android backups are turned off
 * altogether, because everything else worth restoring is on the server.
 */
module.exports = function withoutPracticeBackup(config) {
  config.android = { ...config.android, allowBackup: false };

  return withAppDelegate(config, (appDelegateConfig) => {
    appDelegateConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'practice-backup-exclusion',
      src: appDelegateConfig.modResults.contents,
      newSrc: EXCLUDE_DIRECTORY_SWIFT,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return appDelegateConfig;
  });
};
