"""Reads the network's weights back from separation.onnx, so that training can continue from it."""

from pathlib import Path

import onnx
import torch
from torch import Tensor, nn

from harbour_jam_ml.onnx_export import convert_to_pytorch_gate_order
from harbour_jam_ml.separation.network import ConvolutionBlock, SeparationNetwork

LSTM_BIAS_NAMES = ("bias_ih_l0", "bias_hh_l0", "bias_ih_l0_reverse", "bias_hh_l0_reverse")


def _pop_constant(constants: list[Tensor], *shape: int) -> Tensor:
    for index, constant in enumerate(constants):
        if constant.shape == shape:
            return constants.pop(index)
    raise ValueError(f"The model is not a SeparationNetwork: it has no constant of shape={shape}")


def _recover_folded_parameters(module: nn.Module, constants: list[Tensor]) -> dict[str, Tensor]:
    """Undo the exporter's constant folding for module, and remove the constants that it used."""
    match module:
        case nn.GroupNorm():
            return {
                name: _pop_constant(constants, module.num_channels, 1, 1).flatten()
                for name in ("weight", "bias")
            }
        case nn.Linear():
            return {"weight": _pop_constant(constants, module.in_features, module.out_features).T}
        case nn.LSTM():
            biases = _pop_constant(constants, 2, 8 * module.hidden_size)
            reordered = map(convert_to_pytorch_gate_order, biases.reshape(len(LSTM_BIAS_NAMES), -1))
            return dict(zip(LSTM_BIAS_NAMES, reordered, strict=True))
        case ConvolutionBlock():
            mixer = _pop_constant(constants, *module.band_mixer.shape)
            return {"band_mixer": mixer - torch.eye(len(mixer))}
        case _:
            return {}


def load_exported_network(model_path: Path) -> SeparationNetwork:
    """Most parameters keep their names. The folded ones are found by shape, in order of use."""
    initializers = {
        initializer.name.removeprefix("network."): torch.tensor(
            onnx.numpy_helper.to_array(initializer)
        )
        for initializer in onnx.load(model_path).graph.initializer
    }
    network = SeparationNetwork()
    state = {name: initializers.pop(name) for name in network.state_dict() if name in initializers}
    constants = list(initializers.values())
    for module_name, module in network.named_modules():
        for name, parameter in _recover_folded_parameters(module, constants).items():
            state[f"{module_name}.{name}"] = parameter
    network.load_state_dict(state)
    return network
