import type { Messages } from '../../i18n/messages';

export const bindingMessages = {
  roles: {
    owner: { zh: '业主', en: 'Owner' },
    family: { zh: '家人', en: 'Family' },
    tenant: { zh: '租客', en: 'Tenant' },
    staff: { zh: '物业', en: 'Staff' },
  },
  staffRoles: {
    guard: { zh: '保安', en: 'Guard' },
    customerService: { zh: '客服', en: 'Customer service' },
    finance: { zh: '财务', en: 'Finance' },
    admin: { zh: '管理员', en: 'Admin' },
  },
  statuses: {
    pending: { zh: '审核中', en: 'Pending' },
    active: { zh: '正常', en: 'Active' },
    rejected: { zh: '未通过', en: 'Declined' },
    suspended: { zh: '已暂停', en: 'Paused' },
    expired: { zh: '已到期', en: 'Ended' },
    removed: { zh: '已解除', en: 'Removed' },
  },
  statusTitles: {
    pending: { zh: '等待物业审核', en: 'Waiting for approval' },
    active: { zh: '房屋已绑定', en: 'You’re all set' },
    rejected: { zh: '申请未通过', en: 'Application declined' },
    suspended: { zh: '门禁权限已暂停', en: 'Your access is paused' },
    expired: { zh: '门禁权限已到期', en: 'Your access has ended' },
    removed: { zh: '绑定已解除', en: 'This home was removed' },
  },
  statusMessages: {
    pending: {
      zh: '通过后即可开门，我们会第一时间通知您',
      en: 'We’ll tell you as soon as the property office has checked it.',
    },
    active: { zh: '您可以用手机开门了', en: 'You can open doors with your phone.' },
    rejected: { zh: '请核对信息后重新申请', en: 'Check your details, then apply again.' },
    suspended: {
      zh: '暂时不能开门，请联系物业或业主恢复',
      en: 'Ask the property office or the owner to turn it back on.',
    },
    expired: {
      zh: '如已续租，请联系业主或物业延长期限',
      en: 'If your lease continues, ask the owner or the property office to renew it.',
    },
    removed: { zh: '如有疑问请联系物业', en: 'The property office can tell you more.' },
  },
  timeline: {
    submitted: { zh: '已提交', en: 'Submitted' },
    review: { zh: '物业审核', en: 'Property review' },
    rejected: { zh: '审核未通过', en: 'Declined' },
  },
  locked: {
    pending: { zh: '审核通过后可用', en: 'Available once you’re approved' },
    ended: { zh: '权限恢复后可用', en: 'Available once your access is back' },
  },
  compound: { zh: '小区', en: 'Compound' },
  address: { zh: '房屋', en: 'Home' },
  role: { zh: '身份', en: 'Role' },
  status: { zh: '状态', en: 'Status' },
  propertyPhone: { zh: '物业电话', en: 'Property office' },
  list: { zh: '我的房屋', en: 'My homes' },
  detail: { zh: '房屋详情', en: 'Home details' },
  add: { zh: '添加房屋', en: 'Add a home' },
  switcher: { zh: '切换房屋', en: 'Switch home' },
  applyAgain: { zh: '重新申请', en: 'Apply again' },
  application: {
    title: { zh: '填写房屋信息', en: 'Your home' },
    building: { zh: '楼栋', en: 'Building' },
    unit: { zh: '单元', en: 'Unit' },
    room: { zh: '房号', en: 'Room number' },
    roomPlaceholder: { zh: '如 1203', en: 'For example, 1203' },
    role: { zh: '我是', en: 'I am the' },
    submit: { zh: '提交申请', en: 'Submit application' },
    noBuildings: {
      zh: '物业还没有录入楼栋，请联系物业。',
      en: 'The property office hasn’t added its buildings yet. Please contact them.',
    },
  },
  withdraw: {
    action: { zh: '撤回申请', en: 'Withdraw' },
    title: { zh: '撤回这份申请？', en: 'Withdraw your application?' },
    message: { zh: '撤回后可以随时重新申请。', en: 'You can apply again at any time.' },
  },
  leave: {
    action: { zh: '解除绑定', en: 'Unlink' },
    title: { zh: '解除与这套房屋的绑定？', en: 'Unlink this home?' },
    message: {
      zh: '解除后不能再开门，重新绑定需要审核。',
      en: 'You won’t be able to open its doors. Linking it again needs approval.',
    },
    ownerMessage: {
      zh: '解除后您不能再开门，您添加的家人和租客也会被暂停。',
      en: 'You won’t be able to open its doors, and your family and tenants are paused too.',
    },
  },
  suspend: {
    action: { zh: '暂停门禁', en: 'Pause access' },
    title: { zh: '暂停{{name}}的门禁？', en: 'Pause access for {{name}}?' },
    message: {
      zh: '暂停后立即不能开门，之后可以随时恢复。',
      en: 'Doors stop opening at once. You can resume at any time.',
    },
    done: { zh: '门禁已暂停', en: 'Access paused' },
  },
  resume: {
    action: { zh: '恢复门禁', en: 'Resume access' },
    done: { zh: '门禁已恢复', en: 'Access resumed' },
  },
  remove: {
    action: { zh: '移除', en: 'Remove' },
    title: { zh: '移除{{name}}？', en: 'Remove {{name}}?' },
    message: {
      zh: '移除后立即不能开门，且无法撤销。',
      en: 'Doors stop opening at once. This can’t be undone.',
    },
    ownerMessage: {
      zh: '移除后立即不能开门，其家人和租客也会被暂停。此操作无法撤销。',
      en: 'Doors stop opening at once, and this owner’s family and tenants are paused. This can’t be undone.',
    },
    done: { zh: '已移除', en: 'Removed' },
  },
  terms: {
    endDate: { zh: '租期到期日', en: 'Lease end date' },
    endDateHint: { zh: '当天 24 点前都可以开门。', en: 'Access lasts until the end of that day.' },
    pastEndDate: {
      zh: '这个日期已经过去，保存后租客将无法开门。',
      en: 'That date has passed, so the tenant won’t be able to open doors.',
    },
    monthCount_one: { zh: '{{count}} 个月', en: '{{count}} month' },
    monthCount_other: { zh: '{{count}} 个月', en: '{{count}} months' },
    permissions: { zh: '权限', en: 'Permissions' },
    canInviteVisitors: { zh: '邀请访客', en: 'Invite visitors' },
    canPay: { zh: '查看和缴纳账单', en: 'See and pay bills' },
    allowed: { zh: '允许', en: 'Yes' },
    notAllowed: { zh: '不允许', en: 'No' },
    doors: { zh: '可开的门', en: 'Doors' },
    noDoors: { zh: '无', en: 'None' },
  },
} satisfies Messages;
