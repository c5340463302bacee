"""Renders an arrangement to audio with the fluidsynth program."""

import subprocess
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import NamedTuple

import mido
import numpy as np
import soundfile
from numpy.typing import NDArray

from harbour_jam_ml.synthesis.score import Arrangement, Part

DRUM_CHANNEL = 9
VOLUME_CONTROL, PAN_CONTROL, REVERB_CONTROL = 7, 10, 91
PITCH_WHEEL_UNITS_PER_CENT = 8192 / 200
# At MIDI's default tempo of 120 BPM, one tick is one millisecond.
TICKS_PER_BEAT = 500


class TimedNote(NamedTuple):
    start_ms: int
    end_ms: int
    pitch: int
    velocity: int


def list_timed_notes(part: Part, beat_times_sec: list[float]) -> list[TimedNote]:
    """Convert beats to times. A note ends no later than the next note of its pitch starts."""
    beats = [(note.start_beat, note.start_beat + note.duration_beats) for note in part.notes]
    spans_sec = np.interp(beats, range(len(beat_times_sec)), beat_times_sec).tolist()
    timed_notes = []
    next_start_ms: dict[int, int] = {}
    for span_sec, note in sorted(zip(spans_sec, part.notes, strict=True), reverse=True):
        start_ms, end_ms = (max(0, round(1000 * (time + note.delay_sec))) for time in span_sec)
        end_ms = min(end_ms, next_start_ms.get(note.pitch, end_ms))
        if end_ms > start_ms:
            next_start_ms[note.pitch] = start_ms
            velocity = min(127, max(1, round(note.velocity)))
            timed_notes.append(TimedNote(start_ms, end_ms, note.pitch, velocity))
    return sorted(timed_notes)


def write_midi(arrangement: Arrangement, path: Path) -> None:
    midi_file = mido.MidiFile(ticks_per_beat=TICKS_PER_BEAT)
    pitch_wheel = round(arrangement.detune_cents * PITCH_WHEEL_UNITS_PER_CENT)
    for index, part in enumerate(arrangement.parts):
        channel = DRUM_CHANNEL if part.is_drums else index
        track = midi_file.add_track()
        track.append(mido.Message("program_change", channel=channel, program=part.program))
        track.append(mido.Message("pitchwheel", channel=channel, pitch=pitch_wheel))
        controls = {VOLUME_CONTROL: part.volume, PAN_CONTROL: part.pan, REVERB_CONTROL: 60}
        track.extend(
            mido.Message("control_change", channel=channel, control=control, value=value)
            for control, value in controls.items()
        )
        notes = list_timed_notes(part, arrangement.beat_times_sec)
        starts = [(note.start_ms, note.velocity, note.pitch) for note in notes]
        ends = [(note.end_ms, 0, note.pitch) for note in notes]
        previous_ms = 0
        for time_ms, velocity, pitch in sorted(starts + ends):
            note_fields = {"channel": channel, "note": pitch, "velocity": velocity}
            track.append(mido.Message("note_on", time=time_ms - previous_ms, **note_fields))
            previous_ms = time_ms
    midi_file.save(path)


def render_arrangement(
    arrangement: Arrangement, *, soundfont: Path, sample_rate: int, has_reverb: bool = False
) -> NDArray[np.float32]:
    """Return stereo samples with shape (sample_count, 2)."""
    with TemporaryDirectory() as directory:
        midi_path, audio_path = Path(directory, "song.mid"), Path(directory, "song.wav")
        write_midi(arrangement, midi_path)
        options = f"-niq -C 0 -R {has_reverb:d} -r {sample_rate} -O float -z 1024"
        settings = ["-o", "synth.dynamic-sample-loading=1", "-o", "synth.lock-memory=0"]
        paths = [str(audio_path), str(soundfont), str(midi_path)]
        command = ["fluidsynth", *options.split(), *settings, "-F", *paths]
        subprocess.run(command, check=True, capture_output=True)
        samples: NDArray[np.float32] = soundfile.read(audio_path, dtype="float32")[0]
    return samples
