import type * as english from '../en/auth';
import type { Translation } from '../types';

export const authErrors = {
  unauthenticated: '登入已過期，請重新登入。',
  profile_required: '請先完成個人資料。',
  account_suspended: '此帳戶已停用。',
  code_incorrect: '驗證碼不正確，請查看最新的電郵。',
  code_expired: '驗證碼已失效，請重新發送。',
  email_unavailable: '未能發送電郵，請檢查地址後再試。',
  handle_taken: '此用戶名稱已有人使用。',
} satisfies Translation<typeof english.authErrors>;

export default {
  tagline: '預約香港的音樂人及 Band房。\n隨時隨地練習，離線亦可。',
  signInWithEmail: '以電郵登入',
  continueAsGuest: '以訪客身份繼續',
  guestNote: '訪客只可使用練習功能。',
  guestTitle: '登入後即可預約及聊天',
  guestMessage: '搜尋全港的導師、樂手及 Band房。練習功能毋須帳戶亦可使用。',
  signIn: '登入',
  signOut: '登出',
  email: '電郵',
  emailTitle: '輸入你的電郵',
  emailMessage: '我們會發送六位數字驗證碼給你。新用戶亦可用此驗證碼建立帳戶。',
  emailInvalid: '請輸入有效的電郵，例如 name@example.com。',
  sendCode: '發送驗證碼',
  haveCode: '我已有驗證碼',
  code: '驗證碼',
  codeTitle: '請查看電郵',
  codeMessage: '驗證碼已發送至 {{email}}，10 分鐘內有效。',
  resend: '重新發送驗證碼',
  resendIn: '{{time}} 後可重新發送',
  profileTitle: '歡迎加入',
  profileMessage: '讓音樂人及場地知道如何稱呼你。',
  displayName: '顯示名稱',
  handle: '用戶名稱',
  handleHint: '可用英文字母、數字或底線。朋友可憑此名稱轉讓門票給你。',
  handleInvalid: '請使用 3 至 20 個英文字母、數字或底線。',
  acceptTerms: '我同意使用條款及私隱政策',
  readTerms: '閱讀使用條款及私隱政策',
  termsRequired: '請先同意條款。',
  createAccount: '建立帳戶',
} satisfies Translation<typeof english.default>;
