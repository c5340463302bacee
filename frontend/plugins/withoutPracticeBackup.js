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

/** Keeps imported audio out of iCloud backups. On Android, app.config.js turns backups off. */
module.exports = function withoutPracticeBackup(config) {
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
