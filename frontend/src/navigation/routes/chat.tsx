export type ChatRoutes = {
  Thread: { userId: string };
  BlockedUsers: undefined;
};
