import random

import pytest
import torch


@pytest.fixture(autouse=True)
def seed_generators():
    random.seed(0)
    torch.manual_seed(0)
