"""Packs the text classifier's vocabulary, weights and thresholds into one ONNX graph."""

from collections.abc import Mapping

import numpy as np
import onnx
import torch
from harbour_jam.moderation.text_features import FEATURES_PER_TOKEN
from onnx import TensorProto, helper

from harbour_jam_ml.moderation.classifier import TextClassifier
from harbour_jam_ml.moderation.examples import LABELS
from harbour_jam_ml.moderation.graph_builder import ML_DOMAIN, GraphBuilder
from harbour_jam_ml.moderation.linear_model import LinearModel
from harbour_jam_ml.moderation.network import HIDDEN_SIZE
from harbour_jam_ml.moderation.vocabulary import UNKNOWN_INDEX
from harbour_jam_ml.onnx_export import convert_to_onnx_gate_order

# Chosen on the validation split. The columns weight the log-odds of the networks and of the linear
# model's two outputs. A text is blocked if any row's sum reaches that row's threshold.
DECISION_WEIGHTS = np.array([[1, 0.3, 0], [0.15, 1, 0], [0.3, 0, 1]], dtype=np.float32)
DECISION_THRESHOLDS = np.array([1.6, 0.9, 0], dtype=np.float32)


def export_classifier(classifier: TextClassifier) -> onnx.ModelProto:
    """Return a graph from the strings of extract_features to a verdict."""
    graph = GraphBuilder()
    indices = graph.add_node(
        "LabelEncoder",
        "input",
        domain=ML_DOMAIN,
        keys_strings=classifier.features,
        values_int64s=range(len(classifier.features)),
        default_int64=UNKNOWN_INDEX,
    )
    network_logits = [
        _add_encoder(graph, _add_embedding(graph, indices, table), state)
        for table, state in classifier.networks
    ]
    _add_decision(
        graph,
        graph.add_node("Mean", *network_logits),
        _add_linear_model(graph, indices, classifier.linear_model),
    )
    input_shape: list[str | int] = ["token_count", FEATURES_PER_TOKEN]
    return graph.build_model(
        "text",
        [helper.make_tensor_value_info("input", TensorProto.STRING, input_shape)],
        [
            helper.make_tensor_value_info("log_odds", TensorProto.FLOAT, [3]),
            helper.make_tensor_value_info("is_blocked", TensorProto.BOOL, [1]),
            helper.make_tensor_value_info("reason", TensorProto.STRING, [1]),
        ],
    )


def _add_lookup(graph: GraphBuilder, indices: str, table: torch.Tensor) -> str:
    rows = graph.add_node("Gather", graph.add_constant(table), indices)
    return graph.add_node("Cast", rows, to=TensorProto.FLOAT)


def _add_embedding(graph: GraphBuilder, indices: str, table: torch.Tensor) -> str:
    """Store each row as 8-bit integers and a scale. The result is (token, 1, EMBEDDING_SIZE)."""
    scales = (table.abs().amax(dim=1, keepdim=True) / 127).clamp(min=1e-4).half()
    values = _add_lookup(graph, indices, (table / scales).round().to(torch.int8))
    vectors = graph.add_node("Mul", values, _add_lookup(graph, indices, scales))
    return graph.add_node("ReduceSum", vectors, graph.add_constant([1]))


def _add_encoder(graph: GraphBuilder, embeddings: str, state: Mapping[str, torch.Tensor]) -> str:
    def convert_parameter(name: str) -> torch.Tensor:
        directions = [state[f"lstm.{name}_l0"], state[f"lstm.{name}_l0_reverse"]]
        return torch.stack([convert_to_onnx_gate_order(parameter) for parameter in directions])

    states = graph.add_node(
        "LSTM",
        embeddings,
        graph.add_constant(convert_parameter("weight_ih")),
        graph.add_constant(convert_parameter("weight_hh")),
        graph.add_constant(
            torch.cat([convert_parameter("bias_ih"), convert_parameter("bias_hh")], dim=1)
        ),
        direction="bidirectional",
        hidden_size=HIDDEN_SIZE,
    )
    pooled = graph.add_node("ReduceMax", states, graph.add_constant([0]))
    pooled = graph.add_node("Reshape", pooled, graph.add_constant([-1]))
    product = graph.add_node("MatMul", graph.add_constant(state["head.weight"]), pooled)
    return graph.add_node("Add", product, graph.add_constant(state["head.bias"]))


def _add_linear_model(graph: GraphBuilder, indices: str, model: LinearModel) -> str:
    indices = graph.add_node("Reshape", indices, graph.add_constant([-1]))
    values = _add_lookup(graph, indices, model.inverse_frequencies.half())
    values = graph.add_node("LpNormalization", values)
    product = graph.add_node("MatMul", values, _add_lookup(graph, indices, model.weights.half()))
    return graph.add_node("Add", product, graph.add_constant(model.bias))


def _add_decision(graph: GraphBuilder, logits: str, linear_log_odds: str) -> None:
    # LABELS[0] is ALLOWED.
    allowed_logit = graph.add_node("Gather", logits, graph.add_constant([0]))
    abuse_logits = graph.add_node("Gather", logits, graph.add_constant(np.arange(1, len(LABELS))))
    network_log_odds = graph.add_node(
        "Sub", graph.add_node("ReduceLogSumExp", abuse_logits), allowed_logit
    )
    log_odds = graph.add_node(
        "Concat", network_log_odds, linear_log_odds, axis=0, output="log_odds"
    )
    sums = graph.add_node("MatMul", graph.add_constant(DECISION_WEIGHTS), log_odds)
    margins = graph.add_node("Sub", sums, graph.add_constant(DECISION_THRESHOLDS))
    margin = graph.add_node("ReduceMax", margins)
    graph.add_node("GreaterOrEqual", margin, graph.add_constant(np.float32(0)), output="is_blocked")
    reason_index = graph.add_node("ArgMax", abuse_logits)
    graph.add_node("Gather", graph.add_constant(LABELS[1:]), reason_index, output="reason")
