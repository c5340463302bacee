"""What people type for each concept and place. Terms are separated by commas.

Terms are folded to one script before matching, so each needs only one of its Chinese spellings.
A concept that shares its name with a category or instrument code matches that code.
"""

from harbour_jam.providers.codes import District

TERMS_BY_CONCEPT = {
    "guitar": "guitar, guitarist, 結他, 吉他, 木結他, 電結他, 木吉他, 電吉他, 結他手, 吉他手",
    "bass": "bass, bassist, bass guitar, 低音結他, 低音吉他, 貝斯, 貝司, 貝斯手",
    "drums": "drum, drummer, drum kit, 鼓, 打鼓, 鼓手, 爵士鼓, 流行鼓, 架子鼓",
    "piano": "piano, pianist, 鋼琴, 學琴",
    "keyboard": "keyboard, keyboardist, keys, 鍵盤, 電子琴",
    "vocals": "vocal, vocalist, voice, singer, singing, 唱歌, 聲樂, 主音, 主唱, 歌手",
    "violin": "violin, violinist, 小提琴",
    "cello": "cello, cellist, 大提琴",
    "ukulele": "ukulele, 夏威夷小結他, 烏克麗麗, 尤克里里",
    "saxophone": "sax, saxophone, saxophonist, 色士風, 薩克斯, 薩克斯風",
    "flute": "flute, 長笛",
    "clarinet": "clarinet, 單簧管, 黑管",
    "guzheng": "guzheng, 古箏",
    "erhu": "erhu, 二胡",
    "teacher": (
        "teacher, tutor, lesson, class, classes, coach, 導師, 老師, 上堂, 課堂, 課程, 課, "
        "私教, 陪練"
    ),
    "accompanist": "accompanist, accompaniment, 伴奏, 鋼伴",
    "session_player": "session player, session musician, 樂手",
    "sound_engineer": (
        "engineer, sound engineer, mixing, mastering, pa, 混音, 母帶, 錄音師, 調音師, 音響師, "
        "音響工程師"
    ),
    "composer": "composer, composing, songwriter, 作曲, 寫歌, 配樂",
    "arranger": "arranger, arranging, arrangement, 編曲, 執譜, 扒譜",
    "wedding": "wedding, 婚禮, 婚宴, 擺酒, 證婚, 婚慶, 婚禮演出",
    "event_performer": "performer, event performer, 活動演出, 表演, 商演",
    "band": (
        "band room, bandroom, band房, band 房, 夾band, jam房, 排練室, 樂隊排練室, 排練房, 練團室"
    ),
    "drum": "drum room, 鼓房, 練鼓, 鼓室",
    "rehearsal": (
        "rehearsal, rehearsal room, rehearsal space, 綵排, 綵排室, 排練, 排練廳, 琴房, 琴室"
    ),
    "recording": "recording, recording studio, 錄音, 錄音室, 錄音棚, 錄歌",
    "cafe": "cafe, café, music cafe, music café, 咖啡店, 咖啡館, 音樂咖啡店, 音樂咖啡館",
    "livehouse": "live house, livehouse, gig, 演出場地, 睇show, 睇騷",
    "ticket": "ticket, 門票, 買飛, 撲飛",
    "amplifier": "amp, amplifier, 擴音機, 音箱",
    "microphone": "mic, microphone, 咪, 咪高峰, 麥克風, 話筒",
    "double_pedal": "double pedal, 雙踏, 雙踩",
    "cantopop": "cantopop, 廣東歌, 粵語歌, 粵語流行曲",
    "jazz": "jazz, 爵士, 爵士樂",
    "graded_exam": "abrsm, trinity, rockschool, 考級, 英皇, 皇家, 聖三一",
}

TERMS_BY_DISTRICT = {
    District.CENTRAL_WESTERN: (
        "central and western, 中西區, central, 中環, sheung wan, 上環, sai ying pun, 西營盤, "
        "admiralty, 金鐘"
    ),
    District.WAN_CHAI: "wan chai, 灣仔, causeway bay, cwb, 銅鑼灣, happy valley, 跑馬地",
    District.EASTERN: "eastern, 東區, north point, 北角, quarry bay, 鰂魚涌, chai wan, 柴灣",
    District.SOUTHERN: "southern, 南區, wong chuk hang, 黃竹坑, aberdeen, 香港仔",
    District.YAU_TSIM_MONG: (
        "yau tsim mong, 油尖旺, mong kok, mk, 旺角, tsim sha tsui, tst, 尖沙咀, 尖沙嘴, "
        "yau ma tei, 油麻地, jordan, 佐敦, prince edward, 太子, tai kok tsui, 大角咀"
    ),
    District.SHAM_SHUI_PO: (
        "sham shui po, 深水埗, cheung sha wan, 長沙灣, lai chi kok, 荔枝角, mei foo, 美孚"
    ),
    District.KOWLOON_CITY: (
        "kowloon city, 九龍城, hung hom, 紅磡, to kwa wan, 土瓜灣, ho man tin, 何文田, "
        "kowloon tong, 九龍塘"
    ),
    District.WONG_TAI_SIN: "wong tai sin, 黃大仙, san po kong, 新蒲崗, diamond hill, 鑽石山",
    District.KWUN_TONG: (
        "kwun tong, 觀塘, 官塘, ngau tau kok, 牛頭角, kowloon bay, 九龍灣, yau tong, 油塘"
    ),
    District.KWAI_TSING: (
        "kwai tsing, 葵青, kwai chung, 葵涌, kwai hing, 葵興, kwai fong, 葵芳, tsing yi, 青衣"
    ),
    District.TSUEN_WAN: "tsuen wan, 荃灣, sham tseng, 深井",
    District.TUEN_MUN: "tuen mun, 屯門, siu hong, 兆康",
    District.YUEN_LONG: "yuen long, 元朗, tin shui wai, 天水圍",
    District.NORTH: "north, 北區, sheung shui, 上水, fanling, 粉嶺",
    District.TAI_PO: "tai po, 大埔, tai wo, 太和",
    District.SHA_TIN: "sha tin, 沙田, fo tan, 火炭, tai wai, 大圍, ma on shan, 馬鞍山",
    District.SAI_KUNG: "sai kung, 西貢, tseung kwan o, tko, 將軍澳",
    District.ISLANDS: "islands, 離島, tung chung, 東涌, discovery bay, 愉景灣, cheung chau, 長洲",
}

HONG_KONG_ISLAND = frozenset(
    {District.CENTRAL_WESTERN, District.WAN_CHAI, District.EASTERN, District.SOUTHERN}
)
KOWLOON = frozenset(
    {
        District.YAU_TSIM_MONG,
        District.SHAM_SHUI_PO,
        District.KOWLOON_CITY,
        District.WONG_TAI_SIN,
        District.KWUN_TONG,
    }
)
NEW_TERRITORIES = frozenset(District) - HONG_KONG_ISLAND - KOWLOON

TERMS_BY_REGION = {
    HONG_KONG_ISLAND: "hong kong island, hk island, 香港島, 港島",
    KOWLOON: "kowloon, 九龍",
    NEW_TERRITORIES: "new territories, 新界",
}

# Words that connect the terms of a query and do not narrow it.
STOP_WORDS = (
    "a, an, and, at, district, for, in, learn, near, player, the, with, 的, 嘅, 區, 學, "
    "教, 搵, 找, 租, 班, 附近"
)
