"""Conversion between PyTorch and ONNX that all models share."""

from pathlib import Path

import onnx
import torch
from torch import Tensor, nn


def convert_to_onnx_gate_order(lstm_parameter: Tensor) -> Tensor:
    input_gate, forget_gate, cell_gate, output_gate = lstm_parameter.chunk(4)
    return torch.cat([input_gate, output_gate, forget_gate, cell_gate])


def convert_to_pytorch_gate_order(lstm_parameter: Tensor) -> Tensor:
    input_gate, output_gate, forget_gate, cell_gate = lstm_parameter.chunk(4)
    return torch.cat([input_gate, forget_gate, cell_gate, output_gate])


def export_module(
    module: nn.Module,
    inputs: dict[str, Tensor],
    dynamic_shapes: dict[str, dict[int, str]],
    output_names: list[str],
    path: Path,
) -> None:
    torch.onnx.export(
        module.eval(),
        tuple(inputs.values()),
        path,
        input_names=list(inputs),
        output_names=output_names,
        dynamic_shapes={name: dynamic_shapes.get(name) for name in inputs},
        external_data=False,
        verbose=False,
    )
    # The exporter attaches a stack trace with absolute paths to every node.
    model = onnx.load(path)
    for node in model.graph.node:
        node.ClearField("metadata_props")
    onnx.save(model, path)
