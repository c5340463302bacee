import numpy as np
import onnxruntime
import pytest
from scipy.special import softmax

from harbour_jam_ml.moderation.nudity import convert_layers_model

KERNEL = np.arange(15, dtype=np.uint8).reshape(3, 5) ** 2
BIAS = np.arange(5, dtype=np.uint8)
WEIGHT_BYTES = KERNEL.tobytes() + BIAS.tobytes()


def create_layers_model(hidden_class_name):
    layers = [
        {"name": "image", "config": {"batch_input_shape": [None, 1, 1, 3]}},
        {
            "name": "hidden",
            "class_name": hidden_class_name,
            "config": {},
            "inbound_nodes": [[["image"]]],
        },
        {
            "name": "dense",
            "class_name": "Dense",
            "config": {"activation": "softmax"},
            "inbound_nodes": [[["hidden"]]],
        },
    ]
    weights = [
        {"name": name, "shape": values.shape, "quantization": {"scale": 0.01, "min": -1}}
        for name, values in (("dense/kernel", KERNEL), ("dense/bias", BIAS))
    ]
    return {
        "modelTopology": {"model_config": {"config": {"layers": layers}}},
        "weightsManifest": [{"weights": weights}],
    }


def test_converted_model_applies_dequantized_weights_to_scaled_pixels():
    model = convert_layers_model(create_layers_model("Flatten"), WEIGHT_BYTES)
    pixel = np.array([255, 51, 0], dtype=np.uint8)
    session = onnxruntime.InferenceSession(model.SerializeToString())

    scores = np.ravel(session.run(None, {"input": np.tile(pixel, (4, 6, 1))}))

    expected = softmax(pixel / 255 @ (KERNEL * 0.01 - 1) + (BIAS * 0.01 - 1))
    assert scores == pytest.approx(expected, abs=1e-5)


def test_unsupported_layer_is_refused():
    with pytest.raises(ValueError, match="class_name=LSTM"):
        convert_layers_model(create_layers_model("LSTM"), WEIGHT_BYTES)
