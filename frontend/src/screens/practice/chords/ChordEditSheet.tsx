import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import BottomSheet from '../../../components/BottomSheet';
import ButtonPair from '../../../components/ButtonPair';
import Checkbox from '../../../components/Checkbox';
import ChipField from '../../../components/form/ChipField';
import { findRange, getBeatNumber } from '../../../practice/chords/bars';
import { type ChartBar, createChordEdit, DEFAULT_KEY } from '../../../practice/chords/chart';
import {
  buildChordName,
  type ChordParts,
  EDITABLE_CHORD_SYMBOLS,
  formatChord,
  listNoteNames,
  parseChord,
  parseKey,
} from '../../../practice/chords/chordNames';
import { NO_CHORD } from '../../../practice/chords/corrections';
import { usePlayer, usePlayerSetting } from '../../../store/playerStore';
import { joinDetails } from '../../../utils/text';

/** Replaces a chord from one of the bar's beats up to the next chord or bar line. */
export default function ChordEditSheet({ bar, onClose }: { bar: ChartBar; onClose: () => void }) {
  const { t } = useTranslation();
  const { track, chart } = usePlayer(({ track, chart }) => ({ track, chart }));
  const [corrections, setCorrections] = usePlayerSetting('corrections');
  const [beatIndex, setBeatIndex] = useState(0);
  const [draft, setDraft] = useState<ChordParts | null>(null);
  const [replacesAll, setReplacesAll] = useState(false);

  const key = chart.key ?? DEFAULT_KEY;
  const { startSec } = bar.beats[beatIndex]!;
  const original = findRange(bar.chords, startSec)!;
  const chord = draft ?? parseChord(original.name) ?? parseChord(parseKey(key).tonic)!;
  const noteNames = listNoteNames(key, [chord.root, chord.bass]);

  function saveChord(name: string) {
    const ranges = replacesAll
      ? chart.chords.filter((span) => span.name === original.name)
      : [{ startSec, endSec: original.endSec }];
    const chordEdits = [...corrections.chordEdits, createChordEdit(track, chart, ranges, name)];
    setCorrections({ ...corrections, chordEdits });
    onClose();
  }

  return (
    <BottomSheet
      title={t('player.bar', { first: bar.number })}
      onClose={onClose}
      footer={
        <ButtonPair
          secondary={{ label: t('player.chords.none'), onPress: () => saveChord(NO_CHORD) }}
          primary={{
            label: t('player.edit.save', { chord: buildChordName(chord) }),
            onPress: () => saveChord(buildChordName(chord)),
          }}
        />
      }
    >
      <ChipField
        label={t('player.edit.fromBeat')}
        options={[...bar.beats.keys()]}
        formatOption={(index) => {
          const change = bar.chords.find((barChord) => barChord.beatIndex === index);
          const beatNumber = getBeatNumber(bar, index, chart.beatsPerBar);
          return joinDetails(String(beatNumber), change && formatChord(change.name));
        }}
        value={beatIndex}
        onChange={setBeatIndex}
      />
      {original.name !== NO_CHORD && (
        <Checkbox
          label={t('player.edit.replaceAll', { chord: original.name })}
          isChecked={replacesAll}
          onChange={setReplacesAll}
        />
      )}
      <ChipField
        label={t('player.edit.root')}
        options={noteNames}
        formatOption={String}
        value={chord.root}
        onChange={(root) => setDraft({ ...chord, root, bass: root })}
      />
      <ChipField
        label={t('player.edit.type')}
        options={EDITABLE_CHORD_SYMBOLS}
        formatOption={(symbol) => symbol || 'maj'}
        value={chord.symbol}
        onChange={(symbol) => setDraft({ ...chord, symbol })}
      />
      <ChipField
        label={t('player.edit.bass')}
        options={noteNames}
        formatOption={String}
        value={chord.bass}
        onChange={(bass) => setDraft({ ...chord, bass })}
      />
    </BottomSheet>
  );
}
