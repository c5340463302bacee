"""Block rates and timings of the server's screening pipeline."""

import statistics
import time
from collections import Counter, defaultdict
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import partial
from typing import TypeVar

from harbour_jam.gateways.moderator import BlockReason, Moderator
from harbour_jam.moderation.pipeline import screen_image, screen_text
from PIL.Image import Image

from harbour_jam_ml.moderation.examples import Example

Content = TypeVar("Content")


@dataclass(frozen=True)
class Screening:
    reason: BlockReason | None
    duration_ms: float


def screen_examples(
    moderator: Moderator, examples: Sequence[Example]
) -> dict[str, list[Screening]]:
    """Return the screenings under "GROUP" and again under "GROUP/SOURCE/LABEL"."""
    screenings = defaultdict(list)
    for example in examples:
        screening = _time_screening(partial(screen_text, moderator), example.text)
        screenings[example.group].append(screening)
        screenings[f"{example.group}/{example.source}/{example.label}"].append(screening)
    return dict(sorted(screenings.items()))


def screen_images(moderator: Moderator, images: Sequence[Image]) -> list[Screening]:
    return [_time_screening(partial(screen_image, moderator), image) for image in images]


def summarize_screenings(screenings: Sequence[Screening]) -> str:
    reasons = Counter(str(screening.reason) for screening in screenings if screening.reason)
    median_ms = statistics.median(screening.duration_ms for screening in screenings)
    return (
        f"blocked {reasons.total()}/{len(screenings)} ({reasons.total() / len(screenings):.2%}), "
        f"median {median_ms:.2f} ms, reasons {dict(reasons.most_common())}"
    )


def _time_screening(screen: Callable[[Content], BlockReason | None], content: Content) -> Screening:
    start_time = time.perf_counter()
    reason = screen(content)
    return Screening(reason, (time.perf_counter() - start_time) * 1000)
