import type * as english from '../en/discover';
import type { Translation } from '../types';

export default {
  kind: {
    musician: '音乐人',
    venue: '场地',
  },
  placeholder: {
    musician: '吉他课、婚礼乐队、混音…',
    venue: '排练室、录音棚或设备',
  },
  category: {
    all: '全部',
    teacher: '老师',
    session_player: '乐手',
    sound_engineer: '音响师',
    composer: '作曲',
    arranger: '编曲',
    wedding: '婚礼演出',
    event_performer: '活动演出',
    accompanist: '伴奏',
    band: '乐队排练室',
    drum: '鼓房',
    recording: '录音棚',
    rehearsal: '排练厅',
    livehouse: 'Livehouse',
    cafe: '音乐咖啡馆',
  },
  filter: {
    district: '地区',
    price: '价格',
    date: '日期',
  },
  clearFilter: '清除{{name}}筛选',
  clearFilters: '清除筛选',
  priceBasis: {
    musician: '每次价格',
    venue: '每小时价格',
  },
  minPriceHKD: '最低价',
  maxPriceHKD: '最高价',
  priceRangeInverted: '最低价高于最高价。',
  upToPrice: '{{price}} 以内',
  atLeastPrice: '{{price}} 以上',
  showCount: '查看 {{results}}',
  showResults: '查看结果',
  resultCount: {
    musician_other: '{{total}} 位音乐人',
    venue_other: '{{total}} 个场地',
  },
  sortBy: '排序',
  sort: {
    rating: '好评优先',
    review_count: '评价最多',
    price_ascending: '低价优先',
    price_descending: '高价优先',
  },
  freeToday: '今天可约',
  fromPrice: {
    musician: '{{price}}<small> 起</small>',
    venue: '{{price}}<small>/小时起</small>',
  },
  instant: '即时确认',
  roomCount_other: '{{count}} 个房间',
  capacityRange: '{{min}}–{{max}} 人',
  emptyTitle: '没有匹配结果，请放宽筛选条件。',
  emptyMessage: '试试其他地区、更高的价格或换一天。',
} satisfies Translation<typeof english.default>;
