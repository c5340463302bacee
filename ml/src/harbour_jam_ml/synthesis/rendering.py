"""Renders an arrangement to audio with the fluidsynth program."""

import math
import subprocess
from collections.abc import Iterator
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

BEND_DEPTH_CENTS, BEND_DURATION_MS, BEND_STEP_MS = 200, 150, 15
VIBRATO_DEPTH_CENTS, VIBRATO_PERIOD_MS = 30, 175


class TimedNote(NamedTuple):
    start_ms: int
    end_ms: int
    pitch: int
    velocity: int
    is_bent: bool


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
            timed_notes.append(TimedNote(start_ms, end_ms, note.pitch, velocity, note.is_bent))
    return sorted(timed_notes)


def _iterate_bend(note: TimedNote) -> Iterator[tuple[int, float]]:
    """Yield (time_ms, cents) for a bend up to the note's pitch, with vibrato."""
    for elapsed_ms in range(0, note.end_ms - note.start_ms, BEND_STEP_MS):
        bend_cents = -BEND_DEPTH_CENTS * max(0, 1 - elapsed_ms / BEND_DURATION_MS)
        vibrato_cents = VIBRATO_DEPTH_CENTS * math.sin(math.tau * elapsed_ms / VIBRATO_PERIOD_MS)
        yield note.start_ms + elapsed_ms, bend_cents + vibrato_cents
    yield note.end_ms, 0


def _build_pitch_wheel_message(cents: float) -> mido.Message:
    pitch = max(mido.MIN_PITCHWHEEL, round(cents * PITCH_WHEEL_UNITS_PER_CENT))
    return mido.Message("pitchwheel", pitch=pitch)


def _iterate_messages(arrangement: Arrangement, part: Part) -> Iterator[tuple[int, mido.Message]]:
    """Yield (time_ms, message). Messages with equal time_ms are yielded in playing order."""
    yield 0, mido.Message("program_change", program=part.program)
    yield 0, _build_pitch_wheel_message(arrangement.detune_cents)
    controls = {VOLUME_CONTROL: part.volume, PAN_CONTROL: part.pan, REVERB_CONTROL: 60}
    for control, value in controls.items():
        yield 0, mido.Message("control_change", control=control, value=value)
    for note in list_timed_notes(part, arrangement.beat_times_sec):
        if note.is_bent:
            for time_ms, cents in _iterate_bend(note):
                yield time_ms, _build_pitch_wheel_message(arrangement.detune_cents + cents)
        yield note.start_ms, mido.Message("note_on", note=note.pitch, velocity=note.velocity)
        yield note.end_ms, mido.Message("note_on", note=note.pitch, velocity=0)


def write_midi(arrangement: Arrangement, path: Path) -> None:
    midi_file = mido.MidiFile(ticks_per_beat=TICKS_PER_BEAT)
    for index, part in enumerate(arrangement.parts):
        channel = DRUM_CHANNEL if part.is_drums else index
        track = midi_file.add_track()
        events = sorted(_iterate_messages(arrangement, part), key=lambda event: event[0])
        previous_ms = 0
        for time_ms, message in events:
            track.append(message.copy(channel=channel, time=time_ms - previous_ms))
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
