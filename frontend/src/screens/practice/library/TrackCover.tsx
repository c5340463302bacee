import { Image } from 'expo-image';

import { radii } from '../../../constants/theme';

const COVERS: number[] = [
  require('../../../../assets/artwork/harbour.jpg'),
  require('../../../../assets/artwork/electric-guitar.jpg'),
  require('../../../../assets/artwork/vinyl.jpg'),
  require('../../../../assets/artwork/piano.jpg'),
  require('../../../../assets/artwork/acoustic-guitar.jpg'),
  require('../../../../assets/artwork/microphone.jpg'),
  require('../../../../assets/artwork/cello.jpg'),
  require('../../../../assets/artwork/drum-room.jpg'),
];

export default function TrackCover({ trackId, size }: { trackId: string; size: number }) {
  const checksum = [...trackId].reduce((sum, character) => sum + character.charCodeAt(0), 0);

  return (
    <Image
      aria-hidden
      source={COVERS[checksum % COVERS.length]}
      style={{ width: size, height: size, borderRadius: radii.field }}
    />
  );
}
