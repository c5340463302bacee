import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/ToastHost';
import type { Track } from '../../../practice/library/track';
import { createPlayerStore } from '../../../practice/playback/playerStore';
import { useServices } from '../../../services/context';
import { useLibrary } from '../../../store/libraryStore';
import { PlayerContext } from '../../../store/playerStore';
import { useIsScreenVisible } from '../useIsScreenVisible';

interface PlayerProviderProps {
  track: Track;
  startsPlaying?: boolean;
  children: ReactNode;
}

/** Keeps one track open for as long as it is mounted. */
export default function PlayerProvider({ track, startsPlaying, children }: PlayerProviderProps) {
  const { t } = useTranslation();
  const { practice, player } = useServices();
  const saveResumePoint = useLibrary((library) => library.saveResumePoint);
  const isVisible = useIsScreenVisible();
  const [store] = useState(() =>
    createPlayerStore({ ...practice, ...player }, track, {
      saveResumePoint: (resumePoint) => saveResumePoint(track.id, resumePoint),
      onError: (code) => showToast('error', t(`player.${code}`)),
    }),
  );

  useEffect(() => store.getState().updateTrack(track), [store, track]);

  useEffect(() => {
    const { startPlayback, closePlayer } = store.getState();
    if (startsPlaying) void startPlayback();
    return closePlayer;
  }, [store, startsPlaying]);

  // The scheduler's timer does not run in the background, and a covered screen has no Pause button.
  useEffect(() => {
    if (!isVisible) store.getState().pausePlayback();
  }, [store, isVisible]);

  return <PlayerContext value={store}>{children}</PlayerContext>;
}
