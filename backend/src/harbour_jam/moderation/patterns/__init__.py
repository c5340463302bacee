"""Rules that detect contact details and off-platform payment before a classifier runs."""

from harbour_jam.moderation.patterns.violations import find_pattern_violation

__all__ = ["find_pattern_violation"]
