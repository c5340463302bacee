"""Trains for a fixed number of steps, resuming from the checkpoint if there is one."""

import logging
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from pathlib import Path
from random import Random
from statistics import fmean

import torch
from torch import Tensor, nn
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

from harbour_jam_ml.schedule import compute_schedule_factor
from harbour_jam_ml.separation.corpus import load_cache
from harbour_jam_ml.separation.exported_weights import load_exported_network
from harbour_jam_ml.separation.loss import compute_loss
from harbour_jam_ml.separation.mixtures import draw_batch
from harbour_jam_ml.separation.network import CHUNK_FRAME_COUNT, SeparationNetwork, extract_features
from harbour_jam_ml.separation.optimizer import Muon
from harbour_jam_ml.separation.spectrum import Spectrum

logger = logging.getLogger(__name__)

MUON_LEARNING_RATE = 0.01
ADAMW_LEARNING_RATE = 0.002
# The peak learning rates when training starts from an exported model, relative to those above.
CONTINUATION_FACTOR = 0.5
CHECKPOINT_INTERVAL_STEPS = 50

# Threads that each compute a whole micro-batch scale better than threads within an operator.
MICRO_BATCH_COUNT = 2
MICRO_BATCH_SIZE = 4


class Trainer:
    def __init__(self, network: SeparationNetwork) -> None:
        self.network = network
        update_average = get_ema_multi_avg_fn(0.995)  # type: ignore[no-untyped-call]
        self.average = AveragedModel(self.network, multi_avg_fn=update_average)
        self.parameters = list(self.network.parameters())
        matrices: list[Tensor] = []
        others: list[Tensor] = []
        for name, parameter in self.network.named_parameters():
            is_hidden = not name.startswith(("band_embedding", "output_layer"))
            (matrices if parameter.ndim > 1 and is_hidden else others).append(parameter)
        self.optimizers = (
            Muon(matrices, lr=MUON_LEARNING_RATE, weight_decay=0.05),
            torch.optim.AdamW(others, lr=ADAMW_LEARNING_RATE, betas=(0.9, 0.98), fused=True),
        )
        self.step_count = 0

    def compute_gradients(
        self, cache: dict[str, list[Spectrum]], rng: Random
    ) -> tuple[float, tuple[Tensor, ...]]:
        torch.set_flush_denormal(True)
        batch = draw_batch(
            cache, batch_size=MICRO_BATCH_SIZE, frame_count=CHUNK_FRAME_COUNT, rng=rng
        )
        filters = self.network(extract_features(Spectrum(batch.low_bins, batch.high_covariance)))
        loss = compute_loss(filters, batch)
        return loss.item(), torch.autograd.grad(loss, self.parameters)

    def apply_gradients(
        self, batch_gradients: list[tuple[Tensor, ...]], learning_rate_factor: float
    ) -> None:
        for index, parameter in enumerate(self.parameters):
            stacked = torch.stack([gradients[index] for gradients in batch_gradients])
            parameter.grad = stacked.mean(0).contiguous()
        nn.utils.clip_grad_norm_(self.parameters, max_norm=5, error_if_nonfinite=True)
        self.step_count += 1
        for optimizer in self.optimizers:
            optimizer.param_groups[0]["lr"] = optimizer.defaults["lr"] * learning_rate_factor
            optimizer.step()
        self.average.update_parameters(self.network)

    def save_checkpoint(self, path: Path) -> None:
        checkpoint = {
            "network": self.network.state_dict(),
            "average": self.average.state_dict(),
            "optimizers": [optimizer.state_dict() for optimizer in self.optimizers],
            "step_count": self.step_count,
        }
        temporary_path = path.with_suffix(".tmp")
        torch.save(checkpoint, temporary_path)
        temporary_path.replace(path)

    def load_checkpoint(self, path: Path) -> None:
        checkpoint = torch.load(path)
        self.network.load_state_dict(checkpoint["network"])
        self.average.load_state_dict(checkpoint["average"])
        for optimizer, state in zip(self.optimizers, checkpoint["optimizers"], strict=True):
            optimizer.load_state_dict(state)
        self.step_count = checkpoint["step_count"]


def load_network(checkpoint_path: Path) -> nn.Module:
    """Return the network with the checkpoint's averaged weights."""
    trainer = Trainer(SeparationNetwork())
    trainer.load_checkpoint(checkpoint_path)
    return trainer.average.module.eval()


def train_network(
    *,
    cache_directory: Path,
    checkpoint_path: Path,
    initial_model_path: Path | None,
    step_count: int,
    worker_count: int,
) -> None:
    """The batches depend only on the step, not on worker_count or on interruptions."""
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    torch.manual_seed(0)
    cache = load_cache(cache_directory)
    if initial_model_path:
        trainer = Trainer(load_exported_network(initial_model_path))
        peak_factor = CONTINUATION_FACTOR
    else:
        trainer = Trainer(SeparationNetwork())
        peak_factor = 1
    if checkpoint_path.exists():
        trainer.load_checkpoint(checkpoint_path)

    losses: list[float] = []
    with ThreadPoolExecutor(worker_count) as executor:
        for step_index in range(trainer.step_count, step_count):
            rngs = [Random(f"{step_index}/{index}") for index in range(MICRO_BATCH_COUNT)]
            results = list(executor.map(partial(trainer.compute_gradients, cache), rngs))
            trainer.apply_gradients(
                [gradients for _, gradients in results],
                learning_rate_factor=peak_factor * compute_schedule_factor(step_index, step_count),
            )
            losses.extend(loss for loss, _ in results)
            if trainer.step_count % CHECKPOINT_INTERVAL_STEPS == 0:
                trainer.save_checkpoint(checkpoint_path)
                logger.info("step_count=%d loss=%.3f", trainer.step_count, fmean(losses))
                losses.clear()
    trainer.save_checkpoint(checkpoint_path)
