import { Asset } from 'expo-asset';
import { useTransition } from 'react';

import LinkButton from '../../src/components/LinkButton';
import { useLibrary } from '../../src/store/libraryStore';

export default function DemoSongButton() {
  const importTrack = useLibrary((library) => library.importTrack);
  const [isImporting, startImport] = useTransition();

  async function importDemoSong() {
    // A new Asset downloads again: on a phone, importing moves the downloaded file.
    const asset = new Asset(Asset.fromModule(require('../assets/demo-song.mp3')));
    const { localUri } = await asset.downloadAsync();
    await importTrack({ name: 'Star Ferry Nights.mp3', uri: localUri! });
  }

  return (
    <LinkButton
      icon="flask-outline"
      label="Add the demo song"
      disabled={isImporting}
      onPress={() => startImport(importDemoSong)}
    />
  );
}
