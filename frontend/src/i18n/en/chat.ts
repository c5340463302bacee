export const chatErrors = {
  messaging_not_allowed: 'You can’t message this person.',
};

export default {
  message: 'Message',
};
