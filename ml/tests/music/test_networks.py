import pytest
import torch

from harbour_jam_ml.music.crema import build_class_mapping
from harbour_jam_ml.music.networks import BeatNetwork, ChordNetwork, RootRotation
from harbour_jam_ml.music.training import compute_beat_loss, compute_chord_loss, train_network
from harbour_jam_ml.music.vocabulary import NO_CHORD_CLASS, get_chord_class


def test_each_root_gets_the_pitch_classes_in_order_from_itself():
    pitch_classes = torch.arange(12).reshape(12, 1, 1)

    rotated = RootRotation()(pitch_classes)

    assert rotated[9, 0].tolist() == [9, 10, 11, *range(9)]


def test_crema_classes_map_to_the_same_chords():
    mapping = build_class_mapping()

    assert mapping[0].argmax() == get_chord_class(10, "7")
    assert mapping[167].argmax() == get_chord_class(7, "sus4")
    assert mapping[168].argmax() == NO_CHORD_CLASS


@pytest.mark.parametrize(
    ("network_type", "compute_loss"),
    [(BeatNetwork, compute_beat_loss), (ChordNetwork, compute_chord_loss)],
)
def test_training_saves_a_checkpoint_with_a_lower_loss(network_type, compute_loss, tmp_path):
    torch.manual_seed(0)
    example = {
        "beat_features": torch.zeros(1000, 136),
        "beat_targets": torch.zeros(1000, 2),
        "chord_features": torch.zeros(200, 252),
        "chord_targets": torch.tensor([[NO_CHORD_CLASS, 12]] * 200),
    }
    torch.save(example, tmp_path / "example.pt")
    checkpoint_path = tmp_path / "checkpoint"
    network, restored = network_type(), network_type()
    initial_loss = compute_loss(network, [example])

    train_network(
        network,
        compute_loss,
        examples_directory=tmp_path,
        checkpoint_path=checkpoint_path,
        step_count=2,
    )

    restored.load_state_dict(torch.load(checkpoint_path))
    assert compute_loss(restored, [example]) < initial_loss
