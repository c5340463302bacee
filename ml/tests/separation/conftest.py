from pathlib import Path

import pytest


@pytest.fixture
def app_model_directory():
    return Path(__file__).parents[3] / "frontend" / "assets" / "models"
