import type * as english from '../en/discover';
import type { Translation } from '../types';

export default {
  kind: {
    musician: '音樂人',
    venue: '場地',
  },
  placeholder: {
    musician: '結他課、婚禮樂隊、混音…',
    venue: '房間、錄音室或器材',
  },
  category: {
    all: '全部',
    teacher: '導師',
    session_player: '樂手',
    sound_engineer: '音響工程師',
    composer: '作曲',
    arranger: '編曲',
    wedding: '婚禮演出',
    event_performer: '活動演出',
    accompanist: '伴奏',
    band: 'Band房',
    drum: '鼓房',
    recording: '錄音室',
    rehearsal: '綵排室',
    livehouse: 'Live House',
    cafe: '音樂咖啡店',
  },
  filter: {
    district: '地區',
    price: '價錢',
    date: '日期',
  },
  clearFilter: '清除{{name}}篩選',
  clearFilters: '清除篩選',
  priceBasis: {
    musician: '每節收費',
    venue: '每小時收費',
  },
  minPriceHKD: '最低',
  maxPriceHKD: '最高',
  priceRangeInverted: '最低價錢高於最高價錢。',
  upToPrice: '{{price}} 或以下',
  atLeastPrice: '{{price}} 或以上',
  showCount: '顯示 {{results}}',
  showResults: '顯示結果',
  resultCount: {
    musician_other: '{{total}} 位音樂人',
    venue_other: '{{total}} 個場地',
  },
  sortBy: '排序',
  sort: {
    rating: '評分最高',
    review_count: '最多評價',
    price_ascending: '價錢最低',
    price_descending: '價錢最高',
  },
  freeToday: '今天有空',
  fromPrice: {
    musician: '{{price}}<small> 起</small>',
    venue: '{{price}}<small>/小時起</small>',
  },
  instant: '即時確認',
  roomCount_other: '{{count}} 間房',
  capacityRange: '{{min}}–{{max}} 人',
  emptyTitle: '沒有相符結果，請放寬篩選條件。',
  emptyMessage: '試試其他地區、較高價錢或另一天。',
} satisfies Translation<typeof english.default>;
