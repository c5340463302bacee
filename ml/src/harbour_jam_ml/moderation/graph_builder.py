from collections.abc import Sequence
from typing import Any

import numpy as np
import onnx
from numpy.typing import ArrayLike
from onnx import helper, numpy_helper

IR_VERSION = 10
OPSET_VERSION = 18
ML_DOMAIN = "ai.onnx.ml"


class GraphBuilder:
    """Collects ONNX nodes and constants. Each add method returns the name of its tensor."""

    def __init__(self) -> None:
        self.nodes: list[onnx.NodeProto] = []
        self.constants: list[onnx.TensorProto] = []

    def add_constant(self, value: ArrayLike) -> str:
        name = f"constant_{len(self.constants)}"
        self.constants.append(numpy_helper.from_array(np.asarray(value), name))
        return name

    def add_node(
        self, operator: str, *inputs: str, output: str | None = None, **attributes: Any
    ) -> str:
        output = output or f"{operator}_{len(self.nodes)}"
        self.nodes.append(helper.make_node(operator, inputs, [output], **attributes))
        return output

    def build_model(
        self,
        name: str,
        inputs: Sequence[onnx.ValueInfoProto],
        outputs: Sequence[onnx.ValueInfoProto],
    ) -> onnx.ModelProto:
        model = helper.make_model(
            helper.make_graph(self.nodes, name, inputs, outputs, self.constants),
            ir_version=IR_VERSION,
            opset_imports=[
                helper.make_opsetid("", OPSET_VERSION),
                helper.make_opsetid(ML_DOMAIN, 2),
            ],
        )
        onnx.checker.check_model(model)
        return model
