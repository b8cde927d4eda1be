import type { Messages } from '../../i18n/messages';

export const overviewMessages = {
  title: { zh: '运营概览', en: 'Overview' },
  entriesToday: { zh: '今日通行', en: 'Entries today' },
  doorsOnline: {
    zh: '门禁在线 {{onlineCount}} / {{totalCount}}',
    en: '{{onlineCount}} of {{totalCount}} doors online',
  },
  recentDays: { zh: '近 {{dayCount}} 天', en: 'Last {{dayCount}} days' },
  entries: {
    title: { zh: '通行次数', en: 'Entries' },
    empty: { zh: '近期还没有人开过门。', en: 'Nobody has opened a door recently.' },
  },
  availability: {
    title: { zh: '门禁在线率', en: 'Door availability' },
    caption: {
      zh: '近 {{dayCount}} 天的在线时长占比（%）',
      en: 'Percent of time online, last {{dayCount}} days',
    },
    empty: { zh: '添加门禁后开始统计。', en: 'It starts with your first door.' },
    offlineFor: { zh: '离线 {{duration}}', en: 'Offline for {{duration}}' },
  },
  alarms: {
    title: { zh: '接警用时', en: 'Alarm response' },
    caption: {
      zh: '近 {{dayCount}} 天的中位数和报警次数',
      en: 'Median and alarm counts, last {{dayCount}} days',
    },
    seconds: { zh: '{{seconds}} 秒', en: '{{seconds}} s' },
    empty: { zh: '近期没有报警。', en: 'There were no recent alarms.' },
    within30Seconds: { zh: '30秒内', en: '≤ 30 s' },
    within60Seconds: { zh: '30–60秒', en: '30–60 s' },
    later: { zh: '超60秒', en: '> 60 s' },
    unanswered: { zh: '未接警', en: 'Waiting' },
  },
  tickets: {
    title: { zh: '未完成工单', en: 'Unfinished tickets' },
    caption: { zh: '按已等待的时间', en: 'By how long they have waited' },
    empty: { zh: '没有等待处理的工单。', en: 'No ticket is waiting.' },
    within1Day: { zh: '1天内', en: '≤ 1 d' },
    within3Days: { zh: '1–3天', en: '1–3 d' },
    within7Days: { zh: '3–7天', en: '3–7 d' },
    older: { zh: '超7天', en: '> 7 d' },
  },
  collections: {
    title: { zh: '收缴率', en: 'Collection rate' },
    caption: {
      zh: '每月实收（元）· 逾期 {{amount}}',
      en: 'Yuan received by month · {{amount}} overdue',
    },
    empty: { zh: '开具账单后开始统计。', en: 'It starts with your first bills.' },
  },
} satisfies Messages;
