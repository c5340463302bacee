import type * as english from '../en/offerings';
import type { Translation } from '../types';

export const offeringsErrors = {
  too_many_offerings: '最多可发布 {{maxCount}} 项，请先移除一项。',
} satisfies Translation<typeof english.offeringsErrors>;

export default {
  musician: {
    title: '服务',
    add: '添加服务',
    edit: '编辑服务',
    name: '服务名称',
    namePlaceholder: '一对一钢琴课',
    empty: '还没有服务',
    emptyMessage: '服务是客户可预约的项目，比如课程、录音或演出。',
  },
  venue: {
    title: '房间',
    add: '添加房间',
    edit: '编辑房间',
    name: '房间名称',
    namePlaceholder: 'A 室',
    empty: '还没有房间',
    emptyMessage: '添加每个可按小时预约的房间。',
  },
  length: '时长（分钟）',
  price: '价格（HK$）',
  hourlyPrice: '每小时（HK$）',
  feeHint: '含 {{feePercent}}% 平台服务费',
  location: '地点',
  roomType: '类型',
  capacity: '可容纳人数',
  minHours: '最少小时数',
  maxHours: '最多小时数',
  hoursOutOfOrder: '不能小于最少小时数。',
  amenities: '设施设备',
  instantHint: '预约会立即确认。',
  requestHint: '你需要在 24 小时内接受或拒绝每个申请。',
  active: '在我的主页展示',
  activeLabel: '在我的主页展示“{{name}}”',
  buffer: '预约之间的间隔',
  noBuffer: '不设',
  access: '进门指引',
  accessHint: '比如楼层和门禁密码。仅已确认的客户可在开始前 24 小时起看到。',
  hours: '开放时间',
  hidden: '已对客户隐藏',
  noHours: '未设置时间',
  remove: '移除',
  removeTitle: '移除“{{name}}”？',
  removeMessage: '客户将无法再预约。如果曾被预约，该项目会被归档，已有预约不受影响；否则将被删除。',
  archived: '已归档',
  restore: '恢复',
} satisfies Translation<typeof english.default>;
