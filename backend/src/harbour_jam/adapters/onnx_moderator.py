import logging
from concurrent.futures import ThreadPoolExecutor
from functools import cache
from pathlib import Path
from typing import Any

import numpy as np
import onnxruntime
from numpy.typing import NDArray
from PIL.Image import Image

from harbour_jam.gateways.moderator import BlockReason, ModeratorUnavailableError
from harbour_jam.moderation.text_features import extract_features

MODEL_DIRECTORY = Path(__file__).parent / "models"
TEXT_MODEL_NAME = "text.onnx"
NUDITY_MODEL_NAME = "nudity.onnx"
# Applies to the sum of the "hentai" and "porn" probabilities. The "sexy" class is left out,
# because it includes stage costumes and shirtless performers.
NUDITY_THRESHOLD = 0.5
TIMEOUT_SEC = 10

logger = logging.getLogger(__name__)


class OnnxModerator:
    """Classifies content in this process. Threads can share an instance."""

    def __init__(
        self,
        model_directory: Path = MODEL_DIRECTORY,
        *,
        nudity_threshold: float = NUDITY_THRESHOLD,
        timeout_sec: float = TIMEOUT_SEC,
    ) -> None:
        self._model_directory = model_directory
        self._nudity_threshold = nudity_threshold
        self._timeout_sec = timeout_sec
        self._executor = ThreadPoolExecutor()

    def classify_text(self, text: str) -> BlockReason | None:
        features = np.array(extract_features(text), dtype=object)
        is_blocked, reason = self._run_model(TEXT_MODEL_NAME, features, ["is_blocked", "reason"])
        return BlockReason(reason.item()) if is_blocked.item() else None

    def classify_image(self, image: Image) -> BlockReason | None:
        pixels = np.asarray(image.convert("RGB"))
        hentai, porn = self._run_model(NUDITY_MODEL_NAME, pixels, ["hentai", "porn"])
        score = hentai.item() + porn.item()
        return BlockReason.NUDITY if score >= self._nudity_threshold else None

    def _run_model(
        self, model_name: str, model_input: NDArray[Any], output_names: list[str]
    ) -> list[NDArray[Any]]:
        model_path = self._model_directory / model_name
        inference = self._executor.submit(
            lambda: _load_session(model_path).run(output_names, {"input": model_input})
        )
        try:
            return list(inference.result(self._timeout_sec))
        # ONNX Runtime's exception classes have no common base class other than Exception.
        except Exception as error:
            inference.cancel()
            logger.exception("model_name=%s gave no verdict", model_name)
            raise ModeratorUnavailableError(f"model_path={model_path} failed: {error!r}") from error


@cache
def _load_session(model_path: Path) -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    # Requests already run in parallel, and a thread pool does not survive Celery's fork.
    options.intra_op_num_threads = 1
    return onnxruntime.InferenceSession(model_path, options, providers=["CPUExecutionProvider"])
