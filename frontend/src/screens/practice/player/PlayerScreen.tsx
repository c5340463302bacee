import { useTranslation } from 'react-i18next';

import AppBar from '../../../components/AppBar';
import Screen from '../../../components/Screen';
import StateView from '../../../components/StateView';
import type { RootScreenProps } from '../../../navigation/types';
import { useTrack } from '../../../store/libraryStore';
import PlayerProvider from './PlayerProvider';
import PlayerTabs from './PlayerTabs';

export default function PlayerScreen({ route, navigation }: RootScreenProps<'Player'>) {
  const { t } = useTranslation();
  const { trackId, startsPlaying } = route.params;
  const track = useTrack(trackId);

  return (
    <Screen>
      {track ? (
        <PlayerProvider key={trackId} track={track} startsPlaying={startsPlaying}>
          <PlayerTabs />
        </PlayerProvider>
      ) : (
        <>
          <AppBar />
          <StateView
            icon="musical-notes-outline"
            title={t('player.missingTrack')}
            action={{ label: t('common.back'), onPress: navigation.goBack }}
          />
        </>
      )}
    </Screen>
  );
}
