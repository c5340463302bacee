from random import Random

import pytest
import torch

from harbour_jam_ml.separation.corpus import CLIP_KINDS, CLIP_SAMPLE_COUNT, load_cache, save_clip
from harbour_jam_ml.separation.exported_weights import load_exported_network
from harbour_jam_ml.separation.network import SeparationNetwork
from harbour_jam_ml.separation.optimizer import orthogonalize_matrix
from harbour_jam_ml.separation.training import Trainer, load_network, train_network


@pytest.fixture
def cache_directory(tmp_path):
    for kind in CLIP_KINDS:
        (tmp_path / kind).mkdir()
        source_count = {"song": 2, "band": 3}.get(kind, 1)
        sources = torch.randn(source_count, 2, CLIP_SAMPLE_COUNT).numpy()
        save_clip(sources, tmp_path / kind / "clip.pt")
    return tmp_path


def test_a_step_lowers_the_loss_of_its_batch(cache_directory):
    trainer, cache = Trainer(SeparationNetwork()), load_cache(cache_directory)
    initial_loss, gradients = trainer.compute_gradients(cache, Random(0))

    trainer.apply_gradients([gradients], learning_rate_factor=0.025)

    assert trainer.compute_gradients(cache, Random(0))[0] < initial_loss


def test_training_resumes_from_the_checkpoint(cache_directory):
    checkpoint_path = cache_directory / "checkpoint.pt"
    trainer = Trainer(SeparationNetwork())
    trainer.step_count = 100
    trainer.save_checkpoint(checkpoint_path)

    train_network(
        cache_directory=cache_directory,
        checkpoint_path=checkpoint_path,
        initial_model_path=None,
        step_count=101,
        worker_count=1,
    )

    trainer.load_checkpoint(checkpoint_path)
    assert (trainer.step_count, trainer.average.n_averaged) == (101, 1)


def test_training_starts_from_the_weights_of_the_initial_model(
    cache_directory, app_model_directory
):
    model_path = app_model_directory / "separation.onnx"
    checkpoint_path = cache_directory / "checkpoint.pt"

    train_network(
        cache_directory=cache_directory,
        checkpoint_path=checkpoint_path,
        initial_model_path=model_path,
        step_count=1,
        worker_count=1,
    )

    weights = load_network(checkpoint_path).state_dict()
    expected = load_exported_network(model_path).state_dict()
    torch.testing.assert_close(weights, expected, atol=1e-3, rtol=0)


def test_orthogonalized_matrix_has_singular_values_near_one():
    singular_values = torch.linalg.svdvals(orthogonalize_matrix(torch.randn(96, 32)))

    assert ((singular_values - 1).abs() < 0.35).all()
