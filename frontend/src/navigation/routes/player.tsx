export type PlayerRoutes = {
  Player: { trackId: string; startsPlaying?: boolean };
  Tuner: undefined;
};
