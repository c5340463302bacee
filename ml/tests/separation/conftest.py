from pathlib import Path

import pytest
import torch


@pytest.fixture(autouse=True)
def seed_torch():
    torch.manual_seed(0)


@pytest.fixture
def app_model_directory():
    return Path(__file__).parents[3] / "frontend" / "assets" / "models"
