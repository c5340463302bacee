import PlayerScreen from '../../screens/practice/player/PlayerScreen';
import TunerScreen from '../../screens/practice/tuner/TunerScreen';
import RootStack from '../RootStack';

export type PlayerRoutes = {
  Player: { trackId: string; startsPlaying?: boolean };
  Tuner: undefined;
};

export const playerScreens = (
  <>
    <RootStack.Screen
      name="Player"
      component={PlayerScreen}
      // A back swipe from anywhere on the screen would compete with scrubbing.
      options={{ fullScreenGestureEnabled: false }}
    />
    <RootStack.Screen name="Tuner" component={TunerScreen} />
  </>
);
