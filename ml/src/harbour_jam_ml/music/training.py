"""Trains the beat network and the chord network on generated examples."""

import logging
import random
from collections.abc import Callable
from pathlib import Path
from statistics import fmean

import torch
from torch import Tensor, nn
from torch.nn import functional

from harbour_jam_ml.music.dataset import Example
from harbour_jam_ml.schedule import compute_schedule_factor

logger = logging.getLogger(__name__)

BATCH_SIZE = 8
BEAT_CROP_FRAMES = 700
CHORD_CROP_FRAMES = 80
CHECKPOINT_INTERVAL_STEPS = 200
LEARNING_RATE = 0.003


def equalize_randomly(magnitudes: Tensor) -> Tensor:
    """Apply a gain, a smooth filter and sometimes a low-pass to each (frame, band) example."""
    batch_size, _, band_count = magnitudes.shape
    gains_db = torch.zeros(batch_size, 1, band_count)
    for point_count, deviation_db in ((1, 3), (4, 4.5), (20, 2.5)):
        points_db = deviation_db * torch.randn(batch_size, 1, point_count)
        gains_db += functional.interpolate(points_db, band_count, mode="linear")
    cutoff_bands = band_count * torch.empty(batch_size, 1, 1).uniform_(0.75, 2)
    low_pass = torch.sigmoid((cutoff_bands - torch.arange(band_count)) / 2)
    return magnitudes * low_pass * torch.pow(10, gains_db / 20)


def stretch_randomly(example: Example) -> tuple[Tensor, Tensor]:
    """Return beat features and targets of a random crop, at a tempo changed by up to 10%."""
    length = round(BEAT_CROP_FRAMES * random.uniform(0.9, 1.1))
    start = random.randrange(len(example["beat_targets"]) - length)
    columns = torch.cat([example["beat_features"], example["beat_targets"]], dim=1)
    crop = columns[start : start + length].float().T[None]
    stretched = functional.interpolate(crop, BEAT_CROP_FRAMES, mode="linear")[0].T
    return stretched[:, :-2].roll(random.randint(-1, 1), dims=1), stretched[:, -2:]


def compute_beat_loss(network: nn.Module, examples: list[Example]) -> Tensor:
    crops = [stretch_randomly(example) for example in examples]
    features, targets = (torch.stack(tensors) for tensors in zip(*crops, strict=True))
    logits = network(equalize_randomly(features))
    return functional.binary_cross_entropy_with_logits(logits, targets)


def compute_chord_loss(network: nn.Module, examples: list[Example]) -> Tensor:
    start = random.randrange(len(examples[0]["chord_targets"]) - CHORD_CROP_FRAMES)
    crop = slice(start, start + CHORD_CROP_FRAMES)
    features = torch.stack([example["chord_features"][crop] for example in examples]).float()
    targets = torch.cat([example["chord_targets"][crop] for example in examples])
    chord_loss, bass_loss = (
        functional.cross_entropy(logits.flatten(0, 1), classes, label_smoothing=0.03)
        for logits, classes in zip(network(equalize_randomly(features)), targets.T, strict=True)
    )
    return chord_loss + 0.4 * bass_loss


def create_optimizers(network: nn.Module) -> list[torch.optim.Optimizer]:
    """Return Muon for the hidden matrices and AdamW for the other parameters."""
    matrices: list[Tensor] = []
    others: list[Tensor] = []
    for name, parameter in network.named_parameters():
        is_hidden_matrix = parameter.ndim == 2 and not name.startswith("head")
        (matrices if is_hidden_matrix else others).append(parameter)
    return [
        torch.optim.Muon(matrices, LEARNING_RATE, adjust_lr_fn="match_rms_adamw"),
        torch.optim.AdamW(others, LEARNING_RATE, fused=True),
    ]


def train_network(
    network: nn.Module,
    compute_loss: Callable[[nn.Module, list[Example]], Tensor],
    *,
    examples_directory: Path,
    checkpoint_path: Path,
    step_count: int,
) -> None:
    paths = sorted(examples_directory.glob("*.pt"))
    if not paths:
        raise ValueError(f"examples_directory={examples_directory} has no .pt files")
    optimizers = create_optimizers(network)
    losses = []
    for step_index in range(step_count):
        examples = [torch.load(path) for path in random.choices(paths, k=BATCH_SIZE)]
        loss = compute_loss(network, examples)
        network.zero_grad()
        torch.autograd.backward(loss)
        learning_rate = LEARNING_RATE * compute_schedule_factor(step_index, step_count)
        for optimizer in optimizers:
            optimizer.param_groups[0]["lr"] = learning_rate
            optimizer.step()
        losses.append(loss.item())
        if len(losses) == CHECKPOINT_INTERVAL_STEPS:
            torch.save(network.state_dict(), checkpoint_path)
            logger.info("step_count=%d loss=%.4f", step_index + 1, fmean(losses))
            losses.clear()
    torch.save(network.state_dict(), checkpoint_path)
