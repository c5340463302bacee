"""Command line: python -m harbour_jam_ml.stretch OUTPUT_DIRECTORY."""

from pathlib import Path
from typing import Annotated

import typer

from harbour_jam_ml.stretch.vocoder import export_vocoder


def export_graph(
    output_directory: Annotated[Path, typer.Argument(exists=True, file_okay=False)],
) -> None:
    """Write stretch.onnx to OUTPUT_DIRECTORY."""
    export_vocoder(output_directory / "stretch.onnx")


if __name__ == "__main__":
    typer.run(export_graph)
