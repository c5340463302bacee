import torch

from harbour_jam_ml.separation.fourier import MatrixFourierTransform, sort_bins
from harbour_jam_ml.separation.spectrum import FFT_SIZE


def test_sorted_bins_equal_the_real_fft():
    frames = torch.randn(3, FFT_SIZE)

    bins = sort_bins(MatrixFourierTransform().transform_frames(frames), bin_count=1536)

    expected = torch.view_as_real(torch.fft.rfft(frames)[:, :1536]).transpose(1, 2)
    torch.testing.assert_close(bins, expected, atol=1e-3, rtol=0)


def test_restore_frames_inverts_the_transform():
    fourier = MatrixFourierTransform()
    frames = torch.randn(3, FFT_SIZE)

    torch.testing.assert_close(fourier.restore_frames(fourier.transform_frames(frames)), frames)
