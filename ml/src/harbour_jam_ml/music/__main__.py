"""The command line: python -m harbour_jam_ml.music --help."""

import random
from enum import StrEnum
from pathlib import Path
from typing import Annotated

import torch
import typer

from harbour_jam_ml.cli import (
    ExistingDirectory,
    ExistingFileOption,
    SoundfontsOption,
    configure_logging,
)
from harbour_jam_ml.music.beatnet import load_beatnets
from harbour_jam_ml.music.crema import load_crema
from harbour_jam_ml.music.dataset import generate_examples
from harbour_jam_ml.music.evaluation import average_scores, score_recordings
from harbour_jam_ml.music.export import MusicModel, export_model
from harbour_jam_ml.music.networks import BeatNetwork, ChordNetwork
from harbour_jam_ml.music.training import compute_beat_loss, compute_chord_loss, train_network

app = typer.Typer(add_completion=False, no_args_is_help=True)


class NetworkName(StrEnum):
    BEAT = "beat"
    CHORD = "chord"


@app.command("generate")
def run_generation(
    corpus_directory: ExistingDirectory,
    output_directory: Path,
    soundfonts: SoundfontsOption,
    example_count: int = 3000,
    first_seed: int = 0,
) -> None:
    """Render labelled arrangements. The separation corpus supplies drum grooves and singing."""
    generate_examples(
        corpus_directory=corpus_directory,
        output_directory=output_directory,
        soundfonts=soundfonts,
        seeds=range(first_seed, first_seed + example_count),
    )


@app.command("train")
def run_training(
    network_name: NetworkName,
    examples_directory: ExistingDirectory,
    checkpoint_directory: Path,
    step_count: int = 3000,
    initial_checkpoint: Annotated[Path | None, typer.Option(exists=True, dir_okay=False)] = None,
) -> None:
    """Train one network and write beat.pt or chord.pt to CHECKPOINT_DIRECTORY."""
    random.seed(0)
    torch.manual_seed(0)
    is_beat = network_name is NetworkName.BEAT
    network = BeatNetwork() if is_beat else ChordNetwork()
    if initial_checkpoint:
        network.load_state_dict(torch.load(initial_checkpoint))
    checkpoint_directory.mkdir(parents=True, exist_ok=True)
    train_network(
        network,
        compute_beat_loss if is_beat else compute_chord_loss,
        examples_directory=examples_directory,
        checkpoint_path=checkpoint_directory / f"{network_name}.pt",
        step_count=step_count,
    )


@app.command("export")
def run_export(
    checkpoint_directory: ExistingDirectory,
    output_path: Path,
    beatnet_wheel: ExistingFileOption,
    crema_wheel: ExistingFileOption,
) -> None:
    """Write the app's ONNX graph. `pip download --no-deps BeatNet crema` fetches the wheels."""
    beat_network, chord_network = BeatNetwork(), ChordNetwork()
    beat_network.load_state_dict(torch.load(checkpoint_directory / f"{NetworkName.BEAT}.pt"))
    chord_network.load_state_dict(torch.load(checkpoint_directory / f"{NetworkName.CHORD}.pt"))
    beatnets, crema = load_beatnets(beatnet_wheel), load_crema(crema_wheel)
    export_model(MusicModel(beat_network, chord_network, beatnets, crema), output_path)


@app.command("evaluate")
def run_evaluation(
    reference_directory: ExistingDirectory, analysis_directory: ExistingDirectory
) -> None:
    """Score ANALYSIS_DIRECTORY/NAME/analysis.json against NAME.beats and NAME.chords.lab."""
    scores = score_recordings(
        reference_directory=reference_directory, analysis_directory=analysis_directory
    )
    for name, metrics in (scores | {"mean": average_scores(scores)}).items():
        columns = [f"{metric}={value:.3f}" for metric, value in metrics.items()]
        typer.echo("\t".join([name, *columns]))


if __name__ == "__main__":
    configure_logging()
    app()
