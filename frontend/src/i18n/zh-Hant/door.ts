import type * as english from '../en/door';
import type { Translation } from '../types';

export default {
  title: '驗票',
  admitted: '已入場',
  admit: '入場',
  chooseEvent: '選擇活動',
  emptyTitle: '暫時毋須驗票',
  emptyMessage: '發佈活動後，便可在這裏掃描門票。',
  offline: '你已離線，連線後方可驗票。',
  mode: {
    camera: '掃描',
    code: '輸入編號',
    name: '搜尋觀眾',
  },
  cameraHint: '把鏡頭對準門票上的二維碼',
  cameraDenied: '掃描需要使用相機',
  cameraFailed: '未能啟動相機',
  cameraAlternative: '你仍可輸入門票編號或搜尋觀眾來驗票。',
  torchOn: '開啟電筒',
  torchOff: '關閉電筒',
  code: '門票編號',
  codeHint: '編號在二維碼下方，毋須輸入連字號。',
  checkCode: '核對門票',
  next: '下一張',
  outcome: {
    admitted: '可以入場',
    already_used: '門票已使用',
    transferred: '門票已轉讓',
    refunded: '門票已退款',
    wrong_event: '不是本場門票',
    unknown: '無效編號',
    failed: '未能驗票',
  },
  outcomeMessage: {
    admitted: '已入場 {{admittedCount}} / {{soldCount}}',
    already_used: '已於 {{time}} 入場',
    transferred: '此二維碼已失效，新持票人另有二維碼。',
    refunded: '此門票的訂單已取消。',
    wrong_event: '此門票屬於另一場活動。',
    unknown: '找不到這個編號的 Harbour Jam 門票。',
  },
} satisfies Translation<typeof english.default>;
