import { ALARM_TITLES } from '@homeward/contracts/alarms';
import type { Messages } from '../../i18n/messages';

export const alarmMessages = {
  title: { zh: '一键报警', en: 'Alarm' },
  detailTitle: { zh: '报警详情', en: 'Alarm details' },
  consoleTab: { zh: '报警', en: 'Alarms' },
  sos: { zh: 'SOS', en: 'SOS' },
  fixedButton: { zh: 'SOS 紧急报警', en: 'SOS alarm' },
  send: { zh: '发出报警', en: 'Send alarm' },
  sending: { zh: '发送中', en: 'Sending' },
  sendAgain: { zh: '重新发送', en: 'Try again' },
  view: { zh: '查看', en: 'View' },
  accept: { zh: '接警', en: 'Accept' },
  acceptedBy: { zh: '{{name}}已接警', en: 'Accepted by {{name}}' },
  waiting: { zh: '已等 {{duration}}', en: 'Waiting {{duration}}' },
  oneOfSeveral: {
    zh: '{{typeTitle}}等 {{alarmCount}} 起',
    en: '{{typeTitle}} (1 of {{alarmCount}})',
  },
  ownOpen: { zh: '您的报警尚未结束', en: 'Your alarm is still open' },
  needsHelp: { zh: '{{name}}正在求助', en: '{{name}} needs help' },
  staffSender: { zh: '物业员工 {{name}}', en: '{{name}} (staff)' },
  unknownSender: { zh: '已注销的用户', en: 'Deleted account' },
  noneOpen: { zh: '当前没有报警', en: 'No active alarms' },
  markersHint: {
    zh: '小区里有人报警时，会显示在这里。',
    en: 'Any alarm in the compound appears here.',
  },
  markersFailed: { zh: '暂时无法获取报警情况。', en: 'We can’t check for alarms right now.' },
  offlineHint: {
    zh: '现在无法发出报警，请直接打电话。',
    en: 'An alarm can’t be sent now. Call instead.',
  },
  typeQuestion: { zh: '发生了什么事？', en: 'What’s happening?' },
  types: {
    medical: { zh: '急病', en: 'Medical' },
    fire: { zh: '火情', en: 'Fire' },
    intrusion: { zh: '入侵', en: 'Intrusion' },
    other: { zh: '其他', en: 'Other' },
  },
  typeTitles: ALARM_TITLES,
  statuses: {
    raised: { zh: '待接警', en: 'Waiting' },
    accepted: { zh: '处理中', en: 'Accepted' },
    closed: { zh: '已结束', en: 'Closed' },
  },
  headlines: {
    raised: { zh: '已报警，正在等待接警', en: 'Sent. Waiting for a guard.' },
    unanswered: { zh: '暂无人接警，请打电话', en: 'No answer yet. Call now.' },
    accepted: { zh: '已接警，正在赶来', en: 'Help is on the way' },
    closed: { zh: '报警已结束', en: 'Alarm closed' },
  },
  outcomes: {
    resolved: { zh: '已现场处理', en: 'Resolved on site' },
    handedOver: { zh: '已转 110/119/120', en: 'Passed to 110/119/120' },
    falseAlarm: { zh: '误报', en: 'False alarm' },
    notFound: { zh: '未找到报警人', en: 'Person not found' },
  },
  hold: {
    prompt: { zh: '按住 2 秒', en: 'Hold for 2 s' },
    keepHolding: { zh: '请继续按住', en: 'Keep holding' },
    releaseToCancel: { zh: '松手即可取消', en: 'Let go to cancel' },
    instructions: {
      zh: '按住 2 秒通知保安，松手即取消',
      en: 'Hold to alert the guards. Let go to cancel.',
    },
  },
  confirmation: {
    title: { zh: '现在报警吗？', en: 'Send an alarm now?' },
    message: { zh: '将立即通知小区保安。', en: 'The guards will be alerted at once.' },
    confirm: { zh: '立即报警', en: 'Send now' },
  },
  sendStates: {
    sending: {
      title: { zh: '正在发出报警…', en: 'Sending your alarm…' },
      message: { zh: '情况危急时，请同时打电话。', en: 'If a life is at risk, call as well.' },
    },
    noConnection: {
      title: { zh: '没有网络，报警未发出', en: 'No connection. Your alarm was not sent.' },
      message: { zh: '请立即打电话求助。', en: 'Call now to get help.' },
    },
    unconfirmed: {
      title: { zh: '无法确认报警是否送达', en: 'Your alarm is not confirmed.' },
      message: {
        zh: '保安可能没收到，请立即打电话。',
        en: 'The guards may not have it. Call now to get help.',
      },
    },
    refused: {
      title: { zh: '报警未发出', en: 'Your alarm was not sent.' },
      message: {
        zh: '当前无法通过应用报警，请立即打电话求助。',
        en: 'The app can’t send it right now. Call to get help.',
      },
    },
  },
  location: {
    ready: { zh: '已获取您的位置', en: 'Your location is ready' },
    readyHint: { zh: '报警时会一并发给保安', en: 'It’s sent with your alarm' },
    locatingHint: { zh: '不用等，定位后会自动补发', en: 'Don’t wait: it follows your alarm' },
    off: { zh: '定位未开启', en: 'Location is off' },
    offHint: { zh: '仍可报警，将发送您的住址', en: 'Guards will get only your home address' },
    staffOffHint: { zh: '仍可报警，但同事看不到您在哪里', en: 'Guards won’t see where you are' },
  },
  position: {
    inside: { zh: '小区内', en: 'Inside the fence' },
    outside: { zh: '小区外', en: 'Outside the fence' },
    near: { zh: '{{building}}附近', en: 'Near {{building}}' },
    accuracy: { zh: '误差约 {{meters}} 米', en: '±{{meters}} m' },
    addressOnly: { zh: '无定位，以住址为准', en: 'No location: home address used' },
    none: { zh: '无定位', en: 'No location' },
  },
  steps: {
    sent: { zh: '报警已发出', en: 'Alarm sent' },
    notified: { zh: '已通知 {{recipients}}', en: 'Notified {{recipients}}' },
    staffCount_one: { zh: '{{count}} 位物业人员', en: '{{count}} staff member' },
    staffCount_other: { zh: '{{count}} 位物业人员', en: '{{count}} staff' },
    contactCount_one: { zh: '{{count}} 位紧急联系人', en: '{{count}} emergency contact' },
    contactCount_other: { zh: '{{count}} 位紧急联系人', en: '{{count}} emergency contacts' },
    escalated: { zh: '已通知全体物业人员', en: 'All staff alerted' },
    acceptance: { zh: '物业接警', en: 'Staff accept' },
    closure: { zh: '处理完毕', en: 'Staff close the alarm' },
  },
  mistake: {
    action: { zh: '按错了', en: 'Mistake?' },
    title: { zh: '确定是按错了吗？', en: 'Was it a mistake?' },
    message: {
      zh: '为了您的安全，物业核实后才会结束报警。',
      en: 'For your safety, the alarm stays open until staff have checked.',
    },
    confirm: { zh: '是的，按错了', en: 'Yes, tell staff' },
    cancel: { zh: '我仍需要帮助', en: 'I still need help' },
    success: { zh: '已告知物业', en: 'Staff have been told' },
    reported: { zh: '报警人称按错了', en: 'Reported as a mistake' },
  },
  closure: {
    title: { zh: '结束报警', en: 'Close alarm' },
    outcome: { zh: '处理结果', en: 'Outcome' },
    note: { zh: '处理说明（选填）', en: 'Note (optional)' },
    noteHint: {
      zh: '报警人和紧急联系人也能看到',
      en: 'The sender and their contacts can read this',
    },
    submit: { zh: '确认结束', en: 'Confirm and close' },
  },
  history: {
    title: { zh: '报警记录', en: 'Alarm history' },
    emptyTitle: { zh: '没有报警记录', en: 'No alarms' },
    emptyMessage: {
      zh: '报警和处理结果会保存在这里。',
      en: 'Alarms that you send, and their outcomes, are kept here.',
    },
  },
  duty: {
    hint: {
      zh: '值班时请保持应用打开并调高音量，有报警会立即响铃。',
      en: 'Keep the app open and the volume up. A new alarm rings at once.',
    },
    disconnectedTitle: { zh: '现在收不到报警', en: 'You can’t receive alarms' },
    disconnectedMessage: {
      zh: '请检查网络，并留意值班电话。',
      en: 'Check the network, and stay near the duty phone.',
    },
  },
} satisfies Messages;
