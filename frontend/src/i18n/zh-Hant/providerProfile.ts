import type * as english from '../en/providerProfile';
import type { Translation } from '../types';

export default {
  title: '服務檔案',
  becomeProvider: '成為服務提供者',
  becomeProviderHint: '教學、演出或出租場地',
  preview: '以客人身份預覽',
  continue: '繼續',
  create: '建立檔案',
  stepTitle: {
    kind: '你提供甚麼？',
    categories: '選擇類別',
    details: '介紹一下自己',
  },
  stepMessage: {
    kind: '免費刊登，價錢和時間由你決定。',
    categories: '可選多項，客人會按類別搜尋。',
    details: '這些資料日後都可以修改。',
  },
  musician: {
    kind: '我是音樂人',
    kindHint: '教學、伴奏錄音、音響、作曲編曲及現場演出',
    name: '客人看到的名稱',
    address: '工作室地址（選填）',
    addressHint: '只會向已確認預約的客人顯示。',
    bioPlaceholder: '你的曲風、經驗及使用的語言',
    experience: '經驗年數（選填）',
  },
  venue: {
    kind: '我經營場地',
    kindHint: 'Band房、鼓房、錄音室、Live House 及音樂咖啡店',
    name: '場地名稱',
    address: '地址',
    addressHint: '地址會公開顯示，大門密碼請填在各房間的入場指示。',
    bioPlaceholder: '你的房間、器材及前往方法',
    experience: '經營年數（選填）',
  },
  photos: '相片',
  mainPhoto: '主相片',
  cover: '封面',
  bio: '簡介',
  bioHint: '請勿填寫電話、連結或社交帳號。',
  district: '地區',
  chooseDistrict: '請選擇地區',
  instruments: '樂器',
  categories: '類別',
  categoryRequired: '請最少選擇一項。',
} satisfies Translation<typeof english.default>;
