import type * as english from '../en/chat';
import type { Translation } from '../types';

export const chatErrors = {
  messaging_not_allowed: '你無法向此用戶傳送訊息。',
} satisfies Translation<typeof english.chatErrors>;

export default {
  message: '傳送訊息',
  newMessage: '新訊息',
  emptyTitle: '暫時沒有訊息',
  emptyMessage: '在音樂人或場地的專頁，或預約詳情中即可開始對話。',
  emptyAction: '尋找音樂人或場地',
  startTitle: '打個招呼吧',
  startMessage: '歡迎傾談曲目、程度或器材。請在 Harbour Jam 內付款，預約才有保障。',
  unread_other: '{{count}} 則未讀訊息',
  ownPreview: '你：{{text}}',
  draftPreview: '草稿：{{text}}',
  unsentPreview: '未能傳送：{{text}}',
  kind: {
    image: '相片',
    offer: '報價',
    removed: '此訊息已被移除',
  },
  unknownKind: '請更新應用程式以查看此訊息',
  composerLabel: '訊息內容',
  composerPlaceholder: '輸入訊息…',
  screeningNote: '訊息和相片會先經安全檢查才送出',
  tooLong: '請縮短至 {{maxLength}} 字以內再傳送。',
  send: '傳送',
  sendPhotos: '傳送相片',
  status: {
    queued: '傳送中…',
    offline: '恢復連線後自動傳送',
    reconnecting: '正在重新連線…',
    pending: '正在等候安全檢查',
    sent: '已傳送',
    read: '已讀',
  },
  blockReason: {
    contact_details: '未能傳送：不可提供聯絡資料或在平台以外付款。',
    off_platform_payment: '未能傳送：不可提供聯絡資料或在平台以外付款。',
    harassment: '未能傳送：不可辱罵或騷擾他人。',
    threat: '未能傳送：不可恐嚇他人。',
    scam: '未能傳送：內容疑似詐騙。',
    nudity: '未能傳送：不可傳送含裸露內容的圖片。',
    qr_code: '未能傳送：不可傳送含二維碼的圖片。',
  },
  sendFailed: '未能傳送：{{cause}}',
  onlyVisibleToYou: '只有你看到這則訊息',
  requestReview: '申請覆核',
  reviewRequested: '已申請覆核',
  messageOptions: '訊息選項',
  copy: '複製文字',
  copied: '已複製',
} satisfies Translation<typeof english.default>;
