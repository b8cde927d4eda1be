import type { Messages } from '../../i18n/messages';

export const approvalMessages = {
  title: { zh: '住户申请', en: 'Application' },
  submittedAt: { zh: '{{time}} 提交', en: 'Submitted {{time}}' },
  empty: {
    title: { zh: '申请都处理完了', en: 'No applications waiting' },
    message: {
      zh: '有新的住户申请时，会马上出现在这里。',
      en: 'New applications appear here as they arrive.',
    },
    action: { zh: '查看住户', en: 'View residents' },
  },
  badges: {
    rosterMatch: { zh: '与名册一致', en: 'Matches roster' },
    roomMissing: { zh: '房号不在名册', en: 'Room not on roster' },
    phoneMismatch: { zh: '手机号不符', en: 'Number not on roster' },
    hasOwner: { zh: '已有业主', en: 'Has an owner' },
    inPerson: { zh: '需现场核验', en: 'Verify in person' },
  },
  matches: {
    title: { zh: '批量审核', en: 'Bulk approval' },
    intro: {
      zh: '这些业主的房号和手机号都与名册一致，也不在黑名单上。',
      en: 'Each of these owners has the room and number on the roster, and none is on the block list.',
    },
    approve_one: { zh: '通过这 {{count}} 位业主', en: 'Approve {{count}} owner' },
    approve_other: { zh: '通过这 {{count}} 位业主', en: 'Approve {{count}} owners' },
    more: { zh: '通过这一批后，会显示下一批。', en: 'The next batch appears after this one.' },
    done: { zh: '已通过 {{count}} 位业主', en: '{{count}} approved' },
    emptyTitle: { zh: '没有可批量通过的申请', en: 'No matches waiting' },
    emptyMessage: {
      zh: '租客、人脸核验和与名册不符的申请，需要逐一审核。',
      en: 'Tenants, face checks and applications that differ from the roster are reviewed one by one.',
    },
  },
  checks: {
    title: { zh: '核对结果', en: 'Checks' },
    roomOnRoster: { zh: '房号在名册中', en: 'The room is on the roster' },
    roomMissing: { zh: '房号不在名册中', en: 'The room isn’t on the roster' },
    roomMissingHint: { zh: '通过后会新建这套房屋', en: 'Approving adds it' },
    phoneOnRoster: { zh: '手机号与登记的业主一致', en: 'The number is the registered owner’s' },
    phoneMismatch: { zh: '手机号与登记的业主不一致', en: 'The number isn’t a registered owner’s' },
    phoneMismatchHint: { zh: '请核对房产证明', en: 'Ask for proof of ownership' },
    hasOwner: { zh: '这套房屋已有业主绑定', en: 'An owner already uses the app' },
    coOwnerHint: { zh: '通过后成为共同业主', en: 'Approving adds a co-owner' },
    linkedTenantHint: {
      zh: '业主会收到通知，并管理租客权限',
      en: 'The owner is told, and manages the tenant’s permissions',
    },
    noOwner: { zh: '这套房屋还没有业主绑定', en: 'No owner uses the app yet' },
    inPerson: { zh: '申请人选择现场核验', en: 'The applicant will come in person' },
    inPersonHint: { zh: '请当面核对身份证件后再通过', en: 'Check their ID before you approve' },
  },
  photoViewNotice: {
    zh: '每次查看都会记入操作日志。',
    en: 'Each view is recorded in the audit log.',
  },
  approve: { zh: '通过', en: 'Approve' },
  approved: { zh: '已通过，住户会收到通知', en: 'Approved. The resident has been told.' },
  reject: { zh: '驳回', en: 'Decline' },
  rejection: {
    title: { zh: '驳回申请', en: 'Decline application' },
    reason: { zh: '驳回原因', en: 'Reason' },
    placeholder: { zh: '申请人会看到这段话', en: 'The applicant will read this' },
    submit: { zh: '确认驳回', en: 'Decline application' },
    done: { zh: '已驳回，申请人会收到通知', en: 'Declined. The applicant has been told.' },
    presetsTitle: { zh: '常用原因', en: 'Common reasons' },
    presets: {
      wrongRoom: { zh: '房号有误，请核对后重新申请', en: 'Please check your room number' },
      notOwner: { zh: '与登记的业主信息不一致', en: 'The details don’t match our records' },
      documents: { zh: '请带上证件到物业前台办理', en: 'Please bring your ID to the office' },
    },
  },
} satisfies Messages;
