import type * as english from '../en/terms';
import type { Translation } from '../types';

export default {
  title: '协议与隐私',
  bookings: {
    title: '预约与支付',
    text: '音乐人和场地均为独立经营并自行定价。你只需支付标价，Harbour Jam 向服务方收取其中的 10% 作为平台服务费。预约时进行预授权，通常在开始前 24 小时扣款，具体时间以支付页为准。',
  },
  cancellations: {
    title: '取消与改期',
    text: '提前至少 48 小时取消可全额退款，提前至少 24 小时可退一半，之后取消不予退款。如服务方取消，你将获得全额退款。每个预约可改期两次，须至少提前 24 小时。',
  },
  conduct: {
    title: '共同维护安全',
    text: '我们对骚扰、威胁、裸露内容和诈骗零容忍。请仅在应用内联系和支付。消息、图片和公开文字会经过自动审核；管理员可查看被标记或举报的内容，并可封禁账号。',
  },
  data: {
    title: '你的数据',
    text: '我们保存你的邮箱、昵称、预约和消息以提供服务。卡号仅提交给支付机构，不会传到我们的服务器。注销账号后，你的个人信息将被清除，仅保留匿名的支付记录。如账号注销时已被封禁或有未处理的举报，我们会保留邮箱的不可逆编码最多 2 年，被举报的文字保留 30 天。',
  },
  practice: {
    title: '你的音乐',
    text: '你导入的歌曲和调音器采集的声音只会留在你的手机上。请仅导入你有权使用的音乐。',
  },
  credits: {
    title: '致谢',
    text: '节拍与和弦分析使用 Heydari、Cwitkowitz 和 Duan 的 BeatNet（CC BY 4.0）以及 Brian McFee 的 crema（BSD 2-Clause）。音轨分离模型（CC BY-SA 4.0）使用 Josh Woodward、Lorenzo’s Music 等音乐人的知识共享作品训练，完整名单见 Harbour Jam 的文档。音频解码使用 FFmpeg（LGPL）。',
  },
} satisfies Translation<typeof english.default>;
