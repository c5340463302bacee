import type * as english from '../en/door';
import type { Translation } from '../types';

export default {
  title: '检票',
  admitted: '已入场',
  admit: '入场',
  chooseEvent: '选择活动',
  emptyTitle: '暂无需要检票的活动',
  emptyMessage: '发布活动后，即可在这里扫码检票。',
  offline: '当前离线，联网后才能检票。',
  mode: {
    camera: '扫码',
    code: '输入票码',
    name: '搜索观众',
  },
  cameraHint: '将镜头对准门票上的二维码',
  cameraDenied: '扫码需要相机权限',
  cameraFailed: '相机启动失败',
  cameraAlternative: '你仍可通过输入票码或搜索观众来检票。',
  torchOn: '打开手电筒',
  torchOff: '关闭手电筒',
  code: '票码',
  codeHint: '票码在二维码下方，可不输入短横线。',
  checkCode: '核验门票',
  next: '下一张',
  outcome: {
    admitted: '检票通过',
    already_used: '门票已使用',
    transferred: '门票已转赠',
    refunded: '门票已退款',
    wrong_event: '非本场门票',
    unknown: '无效票码',
    failed: '检票未完成',
  },
  outcomeMessage: {
    admitted: '已入场 {{admittedCount}} / {{soldCount}}',
    already_used: '已于 {{time}} 入场',
    transferred: '该二维码已失效，新持票人另有二维码。',
    refunded: '该门票的订单已取消。',
    wrong_event: '该门票属于其他活动。',
    unknown: '没有找到该票码对应的 Harbour Jam 门票。',
  },
} satisfies Translation<typeof english.default>;
