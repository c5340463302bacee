import torch

from harbour_jam_ml.fourier import (
    FFT_SIZE,
    HOP_SIZE,
    TAIL_SIZE,
    MatrixFourierTransform,
    create_windows,
    overlap_add_frames,
    sort_bins,
)


def test_sorted_bins_equal_the_real_fft():
    frames = torch.randn(3, FFT_SIZE)

    bins = sort_bins(MatrixFourierTransform().transform_frames(frames), bin_count=1536)

    expected = torch.view_as_real(torch.fft.rfft(frames)[:, :1536]).transpose(1, 2)
    torch.testing.assert_close(bins, expected, atol=1e-3, rtol=0)


def test_restore_frames_inverts_the_transform():
    fourier = MatrixFourierTransform()
    frames = torch.randn(3, FFT_SIZE)

    torch.testing.assert_close(fourier.restore_frames(fourier.transform_frames(frames)), frames)


def test_overlap_add_restores_a_signal_from_its_windowed_frames():
    signal = torch.randn(2, 4 * FFT_SIZE)
    analysis_window, synthesis_window = create_windows()
    frames = signal.unfold(1, FFT_SIZE, HOP_SIZE) * analysis_window

    restored = overlap_add_frames(frames * synthesis_window)

    interior = slice(TAIL_SIZE, -TAIL_SIZE)
    torch.testing.assert_close(restored[:, interior], signal[:, interior])
