"""Argument types and logging that the commands share."""

import logging
from pathlib import Path
from typing import Annotated

import typer

ExistingDirectory = Annotated[Path, typer.Argument(exists=True, file_okay=False)]
ExistingFile = Annotated[Path, typer.Argument(exists=True, dir_okay=False)]
ExistingFileOption = Annotated[Path, typer.Option(exists=True, dir_okay=False)]
SoundfontsOption = Annotated[
    list[Path],
    typer.Option(
        "--soundfont", exists=True, dir_okay=False, help="A General MIDI soundfont. Repeatable."
    ),
]


def configure_logging() -> None:
    """Log this package's progress, but not the ONNX exporter's."""
    logging.basicConfig(format="%(asctime)s %(message)s")
    logging.getLogger("harbour_jam_ml").setLevel(logging.INFO)
