import torch

from harbour_jam_ml.pcm import SAMPLES_PER_PEAK, PcmEncoder


def test_pcm_encoder_clips_instead_of_wrapping():
    pcm, _ = PcmEncoder()(torch.full((2, SAMPLES_PER_PEAK), 3.0), torch.eye(2))

    assert (pcm == 32_767).all()
