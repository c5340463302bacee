from random import Random

import pytest
import torch

from harbour_jam_ml.separation.corpus import CLIP_KINDS, CLIP_SAMPLE_COUNT, load_cache, save_clip
from harbour_jam_ml.separation.optimizer import orthogonalize_matrix
from harbour_jam_ml.separation.training import Trainer, train_network


@pytest.fixture
def cache_directory(tmp_path):
    for kind in CLIP_KINDS:
        (tmp_path / kind).mkdir()
        source_count = {"song": 2, "band": 3}.get(kind, 1)
        sources = torch.randn(source_count, 2, CLIP_SAMPLE_COUNT).numpy()
        save_clip(sources, tmp_path / kind / "clip.pt")
    return tmp_path


def test_a_step_lowers_the_loss_of_its_batch(cache_directory):
    trainer, cache = Trainer(), load_cache(cache_directory)
    initial_loss, gradients = trainer.compute_gradients(cache, Random(0))

    trainer.apply_gradients([gradients], progress=0)

    assert trainer.compute_gradients(cache, Random(0))[0] < initial_loss


def test_training_resumes_from_the_checkpoint(cache_directory):
    checkpoint_path = cache_directory / "checkpoint.pt"
    trainer = Trainer()
    trainer.step_count, trainer.elapsed_sec = 100, 59.999
    trainer.save_checkpoint(checkpoint_path)

    train_network(
        cache_directory=cache_directory,
        checkpoint_path=checkpoint_path,
        duration_sec=60,
        worker_count=1,
    )

    trainer.load_checkpoint(checkpoint_path)
    assert trainer.step_count == 101


def test_orthogonalized_matrix_has_singular_values_near_one():
    singular_values = torch.linalg.svdvals(orthogonalize_matrix(torch.randn(96, 32)))

    assert ((singular_values - 1).abs() < 0.35).all()
