import type * as english from '../en/terms';
import type { Translation } from '../types';

export default {
  title: '條款及私隱',
  bookings: {
    title: '預約及付款',
    text: '音樂人及場地均為獨立經營，並自行定價。你只需支付所列價格，Harbour Jam 會向服務提供者收取其中 10% 作平台服務費。款項於預約時預先授權，一般在開始前 24 小時扣款，確實時間會在付款頁顯示。',
  },
  cancellations: {
    title: '取消及改期',
    text: '於開始前最少 48 小時取消可獲全額退款，最少 24 小時可獲一半退款，其後取消恕不退款。如服務提供者取消，你可獲全額退款。每個預約可改期兩次，須於開始前最少 24 小時提出。',
  },
  conduct: {
    title: '保障大家安全',
    text: '我們絕不容忍騷擾、恐嚇、裸露內容及詐騙。請只在應用程式內聯絡及付款。訊息、相片及公開文字會經自動檢查；管理員可查閱被標記或舉報的內容，並可停用帳戶。',
  },
  data: {
    title: '你的資料',
    text: '我們保存你的電郵、名稱、預約及訊息以提供服務。卡號只會交予支付處理商，不會傳送至我們的伺服器。刪除帳戶後，你的個人資料會被清除，只保留匿名的付款紀錄。如帳戶在刪除時已停用或有未處理的舉報，我們會保留電郵的不可還原代碼最多 2 年，被舉報的文字則保留 30 日。',
  },
  practice: {
    title: '你的音樂',
    text: '你匯入的歌曲及調音器收到的聲音只會留在你的手機。請只匯入你有權使用的音樂。',
  },
  credits: {
    title: '鳴謝',
    text: '節拍及和弦分析採用 Heydari、Cwitkowitz 及 Duan 的 BeatNet（CC BY 4.0）和 Brian McFee 的 crema（BSD 2-Clause）。音軌分離模型（CC BY-SA 4.0）以 Josh Woodward、Lorenzo’s Music 等音樂人的共享創意作品訓練，完整名單載於 Harbour Jam 的說明文件。音訊解碼採用 FFmpeg（LGPL）。',
  },
} satisfies Translation<typeof english.default>;
