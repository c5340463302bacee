"""The learning-rate schedule of the audio networks."""

WARMUP_STEP_COUNT = 40
DECAY_FRACTION = 0.75


def compute_schedule_factor(step_index: int, step_count: int) -> float:
    """Return the fraction of the peak learning rate: a warm-up, a plateau and a linear decay."""
    warmup_factor = (step_index + 1) / WARMUP_STEP_COUNT
    return min(1, warmup_factor, (1 - step_index / step_count) / DECAY_FRACTION)
