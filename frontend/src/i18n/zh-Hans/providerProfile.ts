import type * as english from '../en/providerProfile';
import type { Translation } from '../types';

export default {
  title: '主页',
  becomeProvider: '成为服务方',
  becomeProviderHint: '教学、演出或出租场地',
  preview: '以客户视角预览',
  continue: '继续',
  create: '创建主页',
  stepTitle: {
    kind: '你提供什么？',
    categories: '选择类别',
    details: '介绍一下自己',
  },
  stepMessage: {
    kind: '免费入驻，价格和时间由你决定。',
    categories: '可多选，客户会按类别搜索。',
    details: '这些信息以后都可以修改。',
  },
  musician: {
    kind: '我是音乐人',
    kindHint: '教学、伴奏录音、音响、作曲编曲和现场演出',
    name: '客户看到的名称',
    address: '工作室地址（选填）',
    addressHint: '仅向预约已确认的客户展示。',
    bioPlaceholder: '你的风格、经历和使用的语言',
    experience: '从业年数（选填）',
  },
  venue: {
    kind: '我经营场地',
    kindHint: '排练室、鼓房、录音棚、Livehouse 和音乐咖啡馆',
    name: '场地名称',
    address: '地址',
    addressHint: '地址会公开展示，门禁密码请填在各房间的进门指引里。',
    bioPlaceholder: '你的房间、设备和交通方式',
    experience: '经营年数（选填）',
  },
  photos: '照片',
  mainPhoto: '主图',
  cover: '封面',
  bio: '简介',
  bioHint: '请勿填写电话、链接或社交账号。',
  district: '地区',
  chooseDistrict: '请选择地区',
  instruments: '乐器',
  categories: '类别',
  categoryRequired: '请至少选择一项。',
} satisfies Translation<typeof english.default>;
