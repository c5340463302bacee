import type * as english from '../en/offerings';
import type { Translation } from '../types';

export const offeringsErrors = {
  too_many_offerings: '最多可刊登 {{maxCount}} 項，請先移除一項。',
} satisfies Translation<typeof english.offeringsErrors>;

export default {
  musician: {
    title: '服務',
    add: '加入服務',
    edit: '修改服務',
    name: '服務名稱',
    namePlaceholder: '一對一鋼琴課',
    empty: '暫時未有服務',
    emptyMessage: '服務是客人可預約的項目，例如課堂、錄音或演出。',
  },
  venue: {
    title: '房間',
    add: '加入房間',
    edit: '修改房間',
    name: '房間名稱',
    namePlaceholder: 'A 房',
    empty: '暫時未有房間',
    emptyMessage: '加入每間可按小時預約的房間。',
  },
  length: '時長（分鐘）',
  price: '價錢（HK$）',
  hourlyPrice: '每小時（HK$）',
  feeHint: '已包括 {{feePercent}}% 平台服務費',
  location: '地點',
  roomType: '類型',
  capacity: '可容納人數',
  minHours: '最少時數',
  maxHours: '最多時數',
  hoursOutOfOrder: '不可少於最少時數。',
  amenities: '設施及器材',
  instantHint: '預約會即時確認。',
  requestHint: '你須在 24 小時內接受或拒絕每個申請。',
  active: '在我的檔案顯示',
  activeLabel: '在我的檔案顯示「{{name}}」',
  buffer: '預約之間的緩衝時間',
  noBuffer: '不設',
  access: '入場指示',
  accessHint: '例如樓層及大門密碼。只有已確認的客人可於開始前 24 小時起看到。',
  hours: '開放時間',
  hidden: '客人不會看到',
  noHours: '未設定時間',
  remove: '移除',
  removeTitle: '移除「{{name}}」？',
  removeMessage: '客人將不能再預約。如曾有預約，此項目會被封存，已有預約維持不變；否則會被刪除。',
  archived: '已封存',
  restore: '還原',
} satisfies Translation<typeof english.default>;
