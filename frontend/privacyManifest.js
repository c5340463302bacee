/** What the server stores about an account. None of it is used for tracking. */
const COLLECTED_DATA_TYPES = [
  'Name',
  'EmailAddress',
  'PhysicalAddress',
  'UserID',
  'PaymentInfo',
  'PurchaseHistory',
  'EmailsOrTextMessages',
  'PhotosorVideos',
  'OtherUserContent',
];

/** The app's own entries in PrivacyInfo.xcprivacy. `pod install` adds the libraries' API reasons. */
module.exports = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
};
