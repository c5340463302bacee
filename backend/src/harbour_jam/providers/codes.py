"""The codes that describe providers. The app translates them."""

from enum import StrEnum, auto


class ProviderKind(StrEnum):
    MUSICIAN = auto()
    VENUE = auto()


class MusicianCategory(StrEnum):
    TEACHER = auto()
    SESSION_PLAYER = auto()
    SOUND_ENGINEER = auto()
    COMPOSER = auto()
    ARRANGER = auto()
    WEDDING = auto()
    EVENT_PERFORMER = auto()
    ACCOMPANIST = auto()


class RoomType(StrEnum):
    BAND = auto()
    DRUM = auto()
    RECORDING = auto()
    REHEARSAL = auto()
    LIVEHOUSE = auto()
    CAFE = auto()


Category = MusicianCategory | RoomType


class Instrument(StrEnum):
    GUITAR = auto()
    BASS = auto()
    DRUMS = auto()
    PIANO = auto()
    KEYBOARD = auto()
    VOCALS = auto()
    VIOLIN = auto()
    CELLO = auto()
    UKULELE = auto()
    SAXOPHONE = auto()
    FLUTE = auto()
    CLARINET = auto()
    GUZHENG = auto()
    ERHU = auto()


class Amenity(StrEnum):
    DRUM_KIT = auto()
    DOUBLE_PEDAL = auto()
    GUITAR_AMP = auto()
    BASS_AMP = auto()
    PA_AND_MICS = auto()
    KEYBOARD = auto()
    PIANO = auto()
    RECORDING = auto()
    STAGE_LIGHTING = auto()
    MIRROR = auto()
    WIFI = auto()
    STEP_FREE_ACCESS = auto()


class LocationType(StrEnum):
    PROVIDER = auto()
    CLIENT = auto()
    ONLINE = auto()


class District(StrEnum):
    CENTRAL_WESTERN = auto()
    WAN_CHAI = auto()
    EASTERN = auto()
    SOUTHERN = auto()
    YAU_TSIM_MONG = auto()
    SHAM_SHUI_PO = auto()
    KOWLOON_CITY = auto()
    WONG_TAI_SIN = auto()
    KWUN_TONG = auto()
    KWAI_TSING = auto()
    TSUEN_WAN = auto()
    TUEN_MUN = auto()
    YUEN_LONG = auto()
    NORTH = auto()
    TAI_PO = auto()
    SHA_TIN = auto()
    SAI_KUNG = auto()
    ISLANDS = auto()
