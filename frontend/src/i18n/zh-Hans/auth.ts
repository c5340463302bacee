import type * as english from '../en/auth';
import type { Translation } from '../types';

export const authErrors = {
  unauthenticated: '登录已过期，请重新登录。',
  profile_required: '请先完善个人资料。',
  account_suspended: '该账号已封禁。',
  code_incorrect: '验证码不正确，请查看最新的邮件。',
  code_expired: '验证码已失效，请重新获取。',
  email_unavailable: '邮件发送失败，请检查邮箱地址后重试。',
  handle_taken: '该用户名已被使用。',
} satisfies Translation<typeof english.authErrors>;

export default {
  tagline: '预约香港的音乐人和排练室。\n随时随地练习，离线也能用。',
  signInWithEmail: '使用邮箱登录',
  continueAsGuest: '以游客身份继续',
  guestNote: '游客仅可使用练习功能。',
  guestTitle: '登录后即可预约和聊天',
  guestMessage: '查找全香港的老师、乐手和排练室。练习功能无需账号也能使用。',
  signIn: '登录',
  signOut: '退出登录',
  email: '邮箱',
  emailTitle: '输入你的邮箱',
  emailMessage: '我们会向你发送六位数验证码。新用户验证后即可创建账号。',
  emailInvalid: '请输入有效的邮箱，例如 name@example.com。',
  sendCode: '获取验证码',
  haveCode: '我已有验证码',
  code: '验证码',
  codeTitle: '请查收邮件',
  codeMessage: '验证码已发送至 {{email}}，10 分钟内有效。',
  resend: '重新获取验证码',
  resendIn: '{{time}} 后可重新获取',
  profileTitle: '欢迎加入',
  profileMessage: '让音乐人和场地知道怎么称呼你。',
  displayName: '昵称',
  handle: '用户名',
  handleHint: '可使用英文字母、数字或下划线。朋友可以通过用户名向你转赠门票。',
  handleInvalid: '请使用 3 至 20 个英文字母、数字或下划线。',
  acceptTerms: '我同意用户协议和隐私政策',
  readTerms: '阅读用户协议和隐私政策',
  termsRequired: '请先同意协议。',
  createAccount: '创建账号',
} satisfies Translation<typeof english.default>;
