"""Runs the npm package nsfwjs under Node.js, to read its model and its reference scores."""

import base64
import json
import subprocess
from collections.abc import Sequence
from pathlib import Path
from typing import Any

from PIL.Image import Image

_READ_MODEL_SCRIPT = """
const directory = './node_modules/nsfwjs/dist/models/mobilenet_v2';
console.log(JSON.stringify({
  model: require(`${directory}/model.min.js`),
  weights: require(`${directory}/group1-shard1of1.min.js`),
}));
"""
_CLASSIFY_SCRIPT = """
const tf = require('@tensorflow/tfjs');
require('nsfwjs').load('MobileNetV2').then(async (model) => {
  const predictions = [];
  for (const { pixels, shape } of JSON.parse(require('fs').readFileSync(0, 'utf8'))) {
    predictions.push(await model.classify(tf.tensor3d(Buffer.from(pixels, 'base64'), shape)));
  }
  console.log(JSON.stringify(predictions));
});
"""


def read_model(npm_directory: Path) -> tuple[dict[str, Any], bytes]:
    """Return the TensorFlow.js model description and its weights."""
    result = _run_script(_READ_MODEL_SCRIPT, npm_directory)
    return result["model"], base64.b64decode(result["weights"])


def classify_images(npm_directory: Path, images: Sequence[Image]) -> list[dict[str, float]]:
    """Return the probability of each class for each RGB image."""
    payload = [
        {
            "pixels": base64.b64encode(image.tobytes()).decode(),
            "shape": [image.height, image.width, 3],
        }
        for image in images
    ]
    return [
        {entry["className"].lower(): entry["probability"] for entry in prediction}
        for prediction in _run_script(_CLASSIFY_SCRIPT, npm_directory, json.dumps(payload))
    ]


def _run_script(script: str, npm_directory: Path, standard_input: str = "") -> Any:
    output = subprocess.check_output(
        ["node", "--eval", script], cwd=npm_directory, input=standard_input, text=True
    )
    # nsfwjs logs a notice before the result.
    return json.loads(output.splitlines()[-1])
