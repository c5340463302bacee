"""Command line: python -m harbour_jam_ml.stretch OUTPUT_DIRECTORY."""

import typer

from harbour_jam_ml.cli import ExistingDirectory
from harbour_jam_ml.stretch.vocoder import export_vocoder


def export_graph(output_directory: ExistingDirectory) -> None:
    """Write stretch.onnx to OUTPUT_DIRECTORY."""
    export_vocoder(output_directory / "stretch.onnx")


if __name__ == "__main__":
    typer.run(export_graph)
