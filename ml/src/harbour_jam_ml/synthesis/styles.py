"""The musical styles that arrangements are drawn from."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Style:
    """Rhythms and drum patterns have one character per step, and `x` marks an onset."""

    weight: float
    bpm_range: tuple[int, int]
    steps_per_beat: int
    rhythms: tuple[str, ...]
    textures: tuple[str, ...]
    bass_lines: tuple[str, ...]
    # Each entry is "kick snare cymbal".
    drum_patterns: tuple[str, ...]
    # Regular expression on the file names of the Groove MIDI Dataset.
    groove_pattern: str | None = None
    beats_per_bar: int = 4
    seventh_rate: float = 0.2
    swing_rate: float = 0.0


STYLES = {
    "rock": Style(
        weight=18,
        bpm_range=(88, 185),
        steps_per_beat=2,
        rhythms=("xxxxxxxx", "x.xx.xxx", "x..x..x.", "x.x.xxxx", "x.xxx.xx", "x.xx.xx."),
        textures=("strum", "strum", "power", "power", "block", "arpeggio", "riff"),
        bass_lines=("pulse", "pulse", "riff", "rhythm"),
        drum_patterns=(
            "x...x... ..x. x",
            "x...xx.. ..x. x",
            "x..xx... ..x. x.",
            "x..x.x.. ..x. x",
            "xx..xx.. ..x. x.",
        ),
        groove_pattern=r"rock_(\d|prog|indie)|punk|pop_\d|motown",
        seventh_rate=0.08,
    ),
    "heavy_rock": Style(
        weight=6,
        bpm_range=(72, 135),
        steps_per_beat=4,
        rhythms=("x.xx", "xxxx", "x.x.", "x..x..x.x..x..x.", "x.x.x..x.xx.x.x."),
        textures=("power", "power", "riff", "strum"),
        bass_lines=("pulse", "riff", "rhythm"),
        drum_patterns=("x.x....xx.x..... ....x... x.", "x ....x... x...", "x..x..x. ....x... x."),
        groove_pattern=r"rock_(\d|prog|indie)",
        seventh_rate=0.05,
    ),
    "pop": Style(
        weight=15,
        bpm_range=(72, 128),
        steps_per_beat=4,
        rhythms=(
            "x...x.xx.xx.x.xx",
            "x..x..x.",
            "x...x...x.xxx.xx",
            "x.x.",
            "x...",
            "x.xxx.xx",
            "x..x..x...x.x...",
            "x.....x.....x...",
        ),
        textures=("strum", "strum", "block", "arpeggio", "picking"),
        bass_lines=("pulse", "rhythm", "rhythm", "sustain"),
        drum_patterns=(
            "x.....x.x....... ....x... x.",
            "x......xx.x..... ....x... x",
            "x..x......x..... ....x... x.",
            "x... ...x..x. x.",
        ),
        groove_pattern=r"pop|soul|hiphop|rock_\d",
        swing_rate=0.12,
    ),
    "ballad": Style(
        weight=11,
        bpm_range=(58, 92),
        steps_per_beat=4,
        rhythms=("x...", "x.x.", "x.x.", "x...x.xx", "xxxxx...", "x.x.x.xx", "x...x..x", "xxxx"),
        textures=("arpeggio", "arpeggio", "block", "strum", "picking"),
        bass_lines=("sustain", "dotted"),
        drum_patterns=("x.....x.x....... ....x... x.", "x......xx....... ....x... x"),
        groove_pattern=r"pop|soul|rock_(\d|groove|indie)",
        seventh_rate=0.35,
    ),
    "folk": Style(
        weight=10,
        bpm_range=(80, 150),
        steps_per_beat=2,
        rhythms=("x.xx", "xxxx", "x.xxxxx.", "x.xx.xxx", "x.x.", "xxxx.xx."),
        textures=("strum", "picking", "arpeggio", "alternating"),
        bass_lines=("fifths", "dotted", "sustain"),
        drum_patterns=("x... ..x. x", "x..xx... ..x. x", "x. .x x"),
        groove_pattern=r"rock_\d|gospel",
        swing_rate=0.2,
    ),
    "funk": Style(
        weight=10,
        bpm_range=(82, 128),
        steps_per_beat=4,
        rhythms=(
            "x..xx..x.x..x...",
            "x...x..x.xx.x.x.",
            "x.xx.x..",
            "x..x..x..x..x.x.",
            "x.xx..x.........",
        ),
        textures=("scratch", "scratch", "block", "riff", "picking"),
        bass_lines=("riff", "riff", "rhythm"),
        drum_patterns=("x.x.......x..x.. ....x..x.x..x... x.", "x..x..x...x..... ....x... x"),
        groove_pattern=r"funk|soul|hiphop|afrobeat|fusion|secondline|latin",
        seventh_rate=0.7,
        swing_rate=0.15,
    ),
    "dance": Style(
        weight=5,
        bpm_range=(104, 145),
        steps_per_beat=4,
        rhythms=("..x.", "x..x..x.", "x..x..x..x..x.x.", "x.xx", "xxxx"),
        textures=("block", "scratch", "arpeggio"),
        bass_lines=("pulse", "riff", "rhythm"),
        drum_patterns=("x... ....x... ..x.", "x... ....x... x", "x... ....x... x.xx"),
        groove_pattern=r"dance|highlife",
    ),
    "swing": Style(
        weight=10,
        bpm_range=(88, 215),
        steps_per_beat=2,
        rhythms=("x.", "x.", "x..x....", "x.x.x.xx", "...x...x", "x..x...x..x..x.."),
        textures=("block", "block", "strum", "alternating", "picking"),
        bass_lines=("walking", "walking", "walking", "fifths"),
        drum_patterns=("x....... ...........x.... x.xx",),
        groove_pattern=r"jazz_(\d|swing)",
        seventh_rate=0.9,
        swing_rate=0.9,
    ),
    "shuffle": Style(
        weight=5,
        bpm_range=(56, 150),
        steps_per_beat=3,
        rhythms=("x.x", "x.x", "xxx", "x..x.x", "..x"),
        textures=("strum", "power", "block", "arpeggio"),
        bass_lines=("walking", "rhythm", "fifths"),
        drum_patterns=("x..... ...x.. x.x", "x....x ...x.. x", "x.. ...x.. x.x"),
        groove_pattern=r"shuffle",
        seventh_rate=0.4,
    ),
    "bossa_nova": Style(
        weight=6,
        bpm_range=(105, 175),
        steps_per_beat=2,
        rhythms=("x.x..x.x.x..x.x.", "x..x..x...x..x..", "x.x..x..", "x.x..x.x.x.x.x.."),
        textures=("picking", "picking", "picking", "block"),
        bass_lines=("dotted", "fifths"),
        drum_patterns=("x..x x..x..x...x..x.. x",),
        seventh_rate=0.85,
    ),
    "reggae": Style(
        weight=1.5,
        bpm_range=(66, 100),
        steps_per_beat=4,
        rhythms=("..x.", "..xx"),
        textures=("picking",),
        bass_lines=("riff",),
        drum_patterns=("....x... ....x... x.", "x... ....x... x."),
        groove_pattern=r"reggae",
        swing_rate=0.4,
    ),
    "waltz": Style(
        weight=10,
        bpm_range=(76, 185),
        steps_per_beat=2,
        rhythms=("x.x.x.", "x.xxx.", "x.xxxx", "xxxxxx", "x..xx.", "xxx.x."),
        textures=("alternating", "strum", "arpeggio", "block"),
        bass_lines=("sustain", "sustain", "walking"),
        drum_patterns=("x..... ..x.x. x.", "x..... ....x. x", "x....x ..x... x.xxx."),
        beats_per_bar=3,
        swing_rate=0.2,
    ),
}
