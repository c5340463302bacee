"""Command line: python -m harbour_jam_ml.separation train|export|evaluate."""

from pathlib import Path
from typing import Annotated

import numpy as np
import typer

from harbour_jam_ml.cli import ExistingDirectory, SoundfontsOption, configure_logging
from harbour_jam_ml.pcm import export_pcm_encoder
from harbour_jam_ml.separation.corpus import build_cache
from harbour_jam_ml.separation.evaluation import score_clip
from harbour_jam_ml.separation.export import export_separator
from harbour_jam_ml.separation.spectrum import STEM_NAMES
from harbour_jam_ml.separation.training import load_network, train_network

CHECKPOINT_NAME = "checkpoint.pt"

app = typer.Typer(add_completion=False, no_args_is_help=True)


@app.command("train")
def run_training(
    corpus_directory: ExistingDirectory,
    run_directory: Path,
    soundfonts: SoundfontsOption,
    drum_kits: Annotated[
        list[Path] | None,
        typer.Option("--drum-kit", exists=True, help="A single-kit soundfont. Repeatable."),
    ] = None,
    initial_model: Annotated[
        Path | None,
        typer.Option(exists=True, dir_okay=False, help="A separation.onnx to start from."),
    ] = None,
    step_count: Annotated[int, typer.Option(min=1, help="The total, across resumes.")] = 5000,
    worker_count: Annotated[int, typer.Option(min=1)] = 2,
) -> None:
    """Train the network, resuming from the checkpoint in RUN_DIRECTORY if there is one."""
    cache_directory, checkpoint_path = run_directory / "cache", run_directory / CHECKPOINT_NAME
    if not checkpoint_path.exists():
        build_cache(
            corpus_directory=corpus_directory,
            soundfonts=soundfonts,
            drum_kits=drum_kits or [],
            cache_directory=cache_directory,
            worker_count=worker_count,
        )
    train_network(
        cache_directory=cache_directory,
        checkpoint_path=checkpoint_path,
        initial_model_path=initial_model,
        step_count=step_count,
        worker_count=worker_count,
    )


@app.command("export")
def export_graphs(run_directory: ExistingDirectory, output_directory: ExistingDirectory) -> None:
    """Write separation.onnx and pcm.onnx to OUTPUT_DIRECTORY."""
    network = load_network(run_directory / CHECKPOINT_NAME)
    export_separator(network, output_directory / "separation.onnx")
    export_pcm_encoder(output_directory / "pcm.onnx")


@app.command("evaluate")
def print_scores(clips_directory: ExistingDirectory) -> None:
    """Print the app's SDR in dB for each stem in CLIPS_DIRECTORY/CLIP/STEM.flac."""
    scores = {path.name: score_clip(path) for path in sorted(clips_directory.glob("*/"))}
    scores["mean"] = list(np.nanmean(list(scores.values()), axis=0))
    typer.echo(f"{'clip':28}" + "".join(f"{name:>8}" for name in (*STEM_NAMES, "mean")))
    for name, sdrs in scores.items():
        typer.echo(f"{name:28}" + "".join(f"{sdr:8.2f}" for sdr in (*sdrs, np.nanmean(sdrs))))


if __name__ == "__main__":
    configure_logging()
    app()
