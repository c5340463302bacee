"""The command line: python -m harbour_jam_ml.synthesis --help."""

from pathlib import Path

import numpy as np
import soundfile
import typer

from harbour_jam_ml.cli import ExistingFileOption
from harbour_jam_ml.synthesis.demo_song import compose_demo_song
from harbour_jam_ml.synthesis.rendering import render_arrangement

SAMPLE_RATE = 44_100
FADE_OUT_SEC = 2
PEAK_AMPLITUDE = 0.85


def write_demo_song(output_path: Path, soundfont: ExistingFileOption) -> None:
    """Render the demo song to an MP3 file with a General MIDI soundfont."""
    song = compose_demo_song()
    samples = render_arrangement(
        song, soundfont=soundfont, sample_rate=SAMPLE_RATE, has_reverb=True
    )
    samples = samples[: round((song.beat_times_sec[-1] + FADE_OUT_SEC) * SAMPLE_RATE)]
    fade_length = FADE_OUT_SEC * SAMPLE_RATE
    samples[-fade_length:] *= np.linspace(1, 0, fade_length)[:, None]
    samples *= PEAK_AMPLITUDE / np.abs(samples).max()
    soundfile.write(
        output_path,
        samples,
        SAMPLE_RATE,
        format="MP3",
        bitrate_mode="CONSTANT",
        compression_level=0.75,
    )


if __name__ == "__main__":
    typer.run(write_demo_song)
