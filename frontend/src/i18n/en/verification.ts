export const verificationErrors = {
  already_resolved: 'This has already been resolved.',
  own_account: 'Another moderator must decide this.',
  admin_required: 'Only moderators can do this.',
  form_expired: 'This page has expired. Open it again.',
};

export default {
  title: 'Verification',
  notVerified: 'Not verified',
  benefitTitle: 'Earn the verified badge',
  benefitDetail: 'Clients see that we’ve checked who you are. You also need it to receive payouts.',
  privacyTitle: 'Your document stays private',
  privacyDetail:
    'Only our moderators can open it, and every view is logged. We delete it 30 days after the decision.',
  documentTitle: 'Your document',
  documentType: {
    identity_card: 'Identity card',
    passport: 'Passport',
    business_registration: 'Business registration',
  },
  addPhoto: 'Add a photo of the document',
  changePhoto: 'Change photo',
  photoHint:
    'Show all four corners, without glare. The name should match your profile or payout account.',
  submit: 'Send for review',
  replace: 'Replace document',
  resubmit: 'Send a new document',
  replaceTitle: 'Remove your badge for now?',
  replaceWarning: 'A new document removes your badge and pauses new payouts until we approve it.',
  pending: {
    title: 'We’re checking your document',
    message: 'You can take bookings meanwhile. We’ll notify you as soon as it’s decided.',
    step: 'In review',
  },
  approved: {
    title: 'You’re verified',
    message: 'The badge shows on your profile. Editing your name or photos keeps it.',
    step: 'Approved',
  },
  rejected: {
    title: 'We couldn’t verify this document',
    message: 'Fix the problem below and send it again.',
    step: 'Not approved',
  },
  rejectionReason: {
    unreadable: 'The photo is blurred, cropped or too dark.',
    name_mismatch: 'The name doesn’t match your profile or payout account.',
    expired: 'The document has expired.',
    wrong_document: 'We don’t accept this kind of document.',
    not_genuine: 'We couldn’t confirm that the document is genuine.',
  },
  steps: {
    sent: 'Sent {{time}}',
    waiting: 'Waiting for a moderator',
    deletion: 'We delete the photo',
    deletionPending: '30 days after the decision',
    deleted: 'Deleted',
  },
};
