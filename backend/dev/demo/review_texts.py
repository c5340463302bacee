from harbour_jam.providers.codes import MusicianCategory, ProviderKind
from harbour_jam.providers.models import Provider

LESSON_REVIEWS = (
    "Patient and well prepared. I left with a clear plan for the week.",
    "教得好有耐性，上咗幾堂已經玩到成首歌，好有成功感。",
    "Spotted a bad habit in five minutes that I'd had for years.",
    "老师讲得很清楚，会根据我的进度调整内容。",
    "個仔以前唔肯練習，而家每個星期都問幾時上堂。",
    "I started as an adult beginner and never felt rushed.",
    "樂理解釋得淺白易明，仲會俾筆記返屋企溫。",
    "Lets me bring the songs I actually want to learn.",
    "準時，環境安靜，每堂都學到新嘢。",
)
SESSION_REVIEWS = (
    "Arrived early, knew the material and added ideas of their own.",
    "好專業，溝通好快，效果比我哋預期仲好。",
    "Understood the reference tracks straight away. We'll book again.",
    "非常靠谱，临时改了要求也处理得很好。",
    "Calm under pressure, and everyone asked who we had hired.",
    "準備充足，細節位做得好細心，推介！",
    "Clear about the price and on time with everything.",
    "第二次合作，一樣咁有水準。",
)
ROOM_REVIEWS = (
    "Gear is well kept and the room sounds tight. Easy to find.",
    "器材保養得好，冷氣夠凍，行去地鐵站五分鐘。",
    "Good soundproofing. We couldn't hear the band next door at all.",
    "房间干净，设备齐全，自助开门很方便。",
    "Our regular spot now. Fair price for the size.",
    "夜晚都訂到位，放工嚟夾歌啱啱好。",
    "Spare cables and stands were all there when we needed them.",
    "負責人好幫手，臨時想借多支咪都冇問題。",
)


def get_review_texts(provider: Provider) -> list[str]:
    if provider.kind is ProviderKind.VENUE:
        return list(ROOM_REVIEWS)
    is_teacher = provider.categories[0] == MusicianCategory.TEACHER
    return list(LESSON_REVIEWS if is_teacher else SESSION_REVIEWS)
