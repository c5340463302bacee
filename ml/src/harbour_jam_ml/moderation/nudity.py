"""Converts the MobileNetV2 of the npm package nsfwjs from TensorFlow.js layers to ONNX."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

import numpy as np
import onnx
from numpy.typing import NDArray
from onnx import TensorProto, helper

from harbour_jam_ml.moderation.graph_builder import GraphBuilder

CLASS_NAMES = ("drawing", "hentai", "neutral", "porn", "sexy")
# Keras kernels are (height, width, input, output); ONNX kernels are (output, input, height, width).
_KERNEL_AXES = {"kernel": (3, 2, 0, 1), "depthwise_kernel": (2, 3, 0, 1)}
_ACTIVATIONS = {"relu": "Relu", "softmax": "Softmax"}


def convert_layers_model(model: dict[str, Any], weight_bytes: bytes) -> onnx.ModelProto:
    """Return a graph from RGB bytes of shape (height, width, 3) to one output for each class."""
    graph = GraphBuilder()
    weights = _add_weights(graph, model["weightsManifest"][0]["weights"], weight_bytes)
    input_layer, *layers = model["modelTopology"]["model_config"]["config"]["layers"]
    outputs = {input_layer["name"]: _add_preprocessing(graph, input_layer["config"])}
    for layer in layers:
        inputs = [outputs[inbound[0]] for inbound in layer["inbound_nodes"][0]]
        outputs[layer["name"]] = _add_layer(graph, layer, inputs, weights)
    graph.nodes.append(
        helper.make_node(
            "Split",
            [outputs[layers[-1]["name"]]],
            CLASS_NAMES,
            axis=1,
            num_outputs=len(CLASS_NAMES),
        )
    )
    return graph.build_model(
        "nudity",
        [helper.make_tensor_value_info("input", TensorProto.UINT8, ["height", "width", 3])],
        [helper.make_tensor_value_info(name, TensorProto.FLOAT, [1, 1]) for name in CLASS_NAMES],
    )


@dataclass(frozen=True)
class _Weight:
    tensor_name: str
    shape: tuple[int, ...]


def _add_weights(
    graph: GraphBuilder, entries: Sequence[dict[str, Any]], weight_bytes: bytes
) -> dict[str, _Weight]:
    """Store the published 8-bit values. ONNX Runtime dequantizes them once, on loading."""
    weights = {}
    offset = 0
    for entry in entries:
        size = math.prod(entry["shape"])
        values: NDArray[np.uint8] = np.frombuffer(weight_bytes, np.uint8, size, offset).reshape(
            entry["shape"]
        )
        offset += size
        if values.ndim == 4:
            values = values.transpose(_KERNEL_AXES[entry["name"].split("/")[-1]])
        tensor = graph.add_node("Cast", graph.add_constant(values), to=TensorProto.FLOAT)
        for operator, key in (("Mul", "scale"), ("Add", "min")):
            operand = graph.add_constant(np.float32(entry["quantization"][key]))
            tensor = graph.add_node(operator, tensor, operand)
        weights[entry["name"]] = _Weight(tensor, values.shape)
    return weights


def _add_preprocessing(graph: GraphBuilder, config: dict[str, Any]) -> str:
    """Resize and scale as nsfwjs does."""
    _, height, width, channel_count = config["batch_input_shape"]
    tensor = graph.add_node("Unsqueeze", "input", graph.add_constant([0]))
    tensor = graph.add_node("Transpose", tensor, perm=[0, 3, 1, 2])
    tensor = graph.add_node("Cast", tensor, to=TensorProto.FLOAT)
    sizes = graph.add_constant([1, channel_count, height, width])
    tensor = graph.add_node(
        "Resize",
        tensor,
        "",
        "",
        sizes,
        mode="linear",
        coordinate_transformation_mode="align_corners",
    )
    return graph.add_node("Div", tensor, graph.add_constant(np.float32(255)))


def _add_layer(
    graph: GraphBuilder, layer: dict[str, Any], inputs: list[str], weights: dict[str, _Weight]
) -> str:
    name, config = layer["name"], layer["config"]

    def get_tensor_names(*weight_names: str) -> list[str]:
        return [weights[f"{name}/{weight_name}"].tensor_name for weight_name in weight_names]

    match layer["class_name"]:
        case "Conv2D":
            return _add_convolution(graph, config, inputs[0], weights[f"{name}/kernel"], 1)
        case "DepthwiseConv2D":
            kernel = weights[f"{name}/depthwise_kernel"]
            return _add_convolution(graph, config, inputs[0], kernel, kernel.shape[0])
        case "ZeroPadding2D":
            (top, bottom), (left, right) = config["padding"]
            pads = graph.add_constant([0, 0, top, left, 0, 0, bottom, right])
            return graph.add_node("Pad", *inputs, pads)
        case "BatchNormalization":
            statistics = get_tensor_names("gamma", "beta", "moving_mean", "moving_variance")
            return graph.add_node(
                "BatchNormalization", *inputs, *statistics, epsilon=config["epsilon"]
            )
        case "ReLU":
            bounds = [graph.add_constant(np.float32(bound)) for bound in (0, config["max_value"])]
            return graph.add_node("Clip", *inputs, *bounds)
        case "AveragePooling2D":
            return graph.add_node(
                "AveragePool", *inputs, kernel_shape=config["pool_size"], strides=config["strides"]
            )
        case "Dense":
            product = graph.add_node("Gemm", *inputs, *get_tensor_names("kernel", "bias"))
            return graph.add_node(_ACTIVATIONS[config["activation"]], product)
        case "Add" | "Flatten":
            return graph.add_node(layer["class_name"], *inputs)
        case "Dropout":
            return inputs[0]
    raise ValueError(f"layer name={name} has unsupported class_name={layer['class_name']}")


def _add_convolution(
    graph: GraphBuilder, config: dict[str, Any], tensor: str, kernel: _Weight, group_count: int
) -> str:
    # MobileNetV2 pads strided convolutions explicitly, so "same" padding is always symmetric.
    padding = kernel.shape[-1] // 2 if config["padding"] == "same" else 0
    return graph.add_node(
        "Conv",
        tensor,
        kernel.tensor_name,
        group=group_count,
        pads=[padding] * 4,
        strides=config["strides"],
    )
