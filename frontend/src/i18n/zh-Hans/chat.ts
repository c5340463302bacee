import type * as english from '../en/chat';
import type { Translation } from '../types';

export const chatErrors = {
  messaging_not_allowed: '你无法给该用户发消息。',
} satisfies Translation<typeof english.chatErrors>;

export default {
  message: '发消息',
  newMessage: '新消息',
  emptyTitle: '还没有消息',
  emptyMessage: '在音乐人或场地的主页、预约详情中即可发起聊天。',
  emptyAction: '去找音乐人或场地',
  startTitle: '打个招呼吧',
  startMessage: '可以聊聊曲目、水平或设备。请在 Harbour Jam 内支付，预约才有保障。',
  unread_other: '{{count}} 条未读消息',
  ownPreview: '我：{{text}}',
  draftPreview: '草稿：{{text}}',
  unsentPreview: '未发送：{{text}}',
  kind: {
    image: '图片',
    offer: '报价',
    removed: '该消息已被移除',
  },
  unknownKind: '请更新应用后查看该消息',
  composerLabel: '消息内容',
  composerPlaceholder: '输入消息…',
  screeningNote: '消息和图片经安全检查后才会送达',
  tooLong: '请缩短到 {{maxLength}} 字以内再发送。',
  send: '发送',
  sendPhotos: '发送图片',
  status: {
    queued: '发送中…',
    offline: '联网后自动发送',
    reconnecting: '正在重新连接…',
    pending: '正在等待安全检查',
    sent: '已发送',
    read: '已读',
  },
  blockReason: {
    contact_details: '未发送：不允许提供联系方式或在平台外付款。',
    off_platform_payment: '未发送：不允许提供联系方式或在平台外付款。',
    harassment: '未发送：不允许辱骂或骚扰他人。',
    threat: '未发送：不允许威胁他人。',
    scam: '未发送：内容疑似诈骗。',
    nudity: '未发送：不允许发送含裸露内容的图片。',
    qr_code: '未发送：不允许发送含二维码的图片。',
  },
  sendFailed: '未发送：{{cause}}',
  onlyVisibleToYou: '这条消息仅你可见',
  requestReview: '申请复核',
  reviewRequested: '已申请复核',
  messageOptions: '消息选项',
  copy: '复制文字',
  copied: '已复制',
} satisfies Translation<typeof english.default>;
