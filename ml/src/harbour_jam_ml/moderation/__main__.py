"""The command line: python -m harbour_jam_ml.moderation --help."""

from pathlib import Path

import numpy as np
import onnx
import onnxruntime
import torch
import typer
from harbour_jam.adapters.onnx_moderator import (
    MODEL_DIRECTORY,
    NUDITY_MODEL_NAME,
    TEXT_MODEL_NAME,
    OnnxModerator,
)
from PIL import Image

from harbour_jam_ml.cli import ExistingDirectory, ExistingFile, configure_logging
from harbour_jam_ml.moderation import nsfwjs
from harbour_jam_ml.moderation.classifier import load_classifier, train_classifier
from harbour_jam_ml.moderation.evaluation import (
    screen_examples,
    screen_images,
    summarize_screenings,
)
from harbour_jam_ml.moderation.examples import Split, load_examples
from harbour_jam_ml.moderation.export import export_classifier
from harbour_jam_ml.moderation.grammars import generate_examples
from harbour_jam_ml.moderation.nudity import CLASS_NAMES, convert_layers_model
from harbour_jam_ml.moderation.vocabulary import (
    CHINESE_WORD,
    ENGLISH_WORD,
    load_lexicon,
    load_word_vectors,
)

EXAMPLE_DIRECTORY = Path("data/moderation")
CHECKPOINT_PATH = Path("runs/moderation.pt")
MAX_SCORE_DIFFERENCE = 1e-3

app = typer.Typer(add_completion=False, no_args_is_help=True)


@app.command("train")
def run_training(
    corpus_directory: ExistingDirectory,
    english_vectors_path: ExistingFile,
    chinese_vectors_path: ExistingFile,
    example_directory: Path = EXAMPLE_DIRECTORY,
    checkpoint_path: Path = CHECKPOINT_PATH,
    epoch_count: int = 15,
) -> None:
    """Train the text classifier."""
    examples = load_examples(corpus_directory, example_directory, Split.TRAINING)
    examples += generate_examples(example_directory / "grammars")
    priors = [
        load_lexicon(example_directory / "lexicon.toml"),
        load_word_vectors(english_vectors_path, ENGLISH_WORD),
        load_word_vectors(chinese_vectors_path, CHINESE_WORD),
    ]
    checkpoint_path.parent.mkdir(parents=True, exist_ok=True)
    torch.save(train_classifier(examples, priors, epoch_count=epoch_count), checkpoint_path)


@app.command("export")
def run_export(
    checkpoint_path: Path = CHECKPOINT_PATH, model_directory: Path = MODEL_DIRECTORY
) -> None:
    """Write the trained text classifier to the server's model directory."""
    model = export_classifier(load_classifier(checkpoint_path))
    onnx.save(model, model_directory / TEXT_MODEL_NAME)


@app.command("evaluate")
def run_evaluation(
    corpus_directory: ExistingDirectory,
    image_directory: ExistingDirectory,
    split: Split = Split.VALIDATION,
    example_directory: Path = EXAMPLE_DIRECTORY,
    model_directory: Path = MODEL_DIRECTORY,
) -> None:
    """Print the block rates and timings of the server's whole pipeline."""
    moderator = OnnxModerator(model_directory)
    examples = load_examples(corpus_directory, example_directory, split)
    screenings_by_name = screen_examples(moderator, examples)
    screenings_by_name["images"] = screen_images(moderator, _load_images(image_directory))
    for name, screenings in screenings_by_name.items():
        typer.echo(f"{name}: {summarize_screenings(screenings)}")


@app.command("convert-nudity")
def convert_nudity_model(
    npm_directory: ExistingDirectory,
    image_directory: ExistingDirectory,
    model_directory: Path = MODEL_DIRECTORY,
) -> None:
    """Convert the model of nsfwjs, and save it if both give the images the same scores."""
    model = convert_layers_model(*nsfwjs.read_model(npm_directory))
    session = onnxruntime.InferenceSession(model.SerializeToString())
    images = _load_images(image_directory)
    scores = [np.ravel(session.run(None, {"input": np.asarray(image)})) for image in images]
    expected_scores = [
        [probabilities[name] for name in CLASS_NAMES]
        for probabilities in nsfwjs.classify_images(npm_directory, images)
    ]
    difference = np.abs(np.subtract(scores, expected_scores)).max()
    typer.echo(f"image_count={len(images)} max_score_difference={difference:.2e}")
    if difference > MAX_SCORE_DIFFERENCE:
        raise typer.Exit(1)
    onnx.save(model, model_directory / NUDITY_MODEL_NAME)


def _load_images(image_directory: Path) -> list[Image.Image]:
    return [Image.open(path).convert("RGB") for path in sorted(image_directory.glob("*.jpg"))]


if __name__ == "__main__":
    configure_logging()
    app()
