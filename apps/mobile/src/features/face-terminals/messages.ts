import type { Messages } from '../../i18n/messages';

export const faceTerminalMessages = {
  title: { zh: '人脸终端', en: 'Face terminals' },
  statuses: {
    ready: { zh: '已同步', en: 'In sync' },
    syncing: { zh: '同步中', en: 'Syncing' },
    connecting: { zh: '连接中', en: 'Connecting' },
    unreachable: { zh: '离线', en: 'Offline' },
    authenticationFailed: { zh: '密码错误', en: 'Wrong password' },
    remoteCheckIgnored: { zh: '刷脸已停用', en: 'Face entry off' },
    receiverInUse: { zh: '被占用', en: 'In use elsewhere' },
    syncFailed: { zh: '同步失败', en: 'Sync failed' },
  },
  advice: {
    unreachable: {
      zh: '请检查电源和网络，恢复后会自动补齐。',
      en: 'Check its power and network. It catches up by itself once it’s back.',
    },
    authenticationFailed: {
      zh: '为避免设备被锁定，已停止连接。请管理员更新这扇门的设备密码。',
      en: 'We stopped trying, so that it doesn’t lock us out. An admin needs to update this door’s device password.',
    },
    remoteCheckIgnored: {
      zh: '设备没有启用在线核验，可能绕过黑名单开门，因此不会下发人脸。请联系安装商升级固件。',
      en: 'It could open without checking the block list, so it gets no faces. Ask your installer for firmware with remote verification.',
    },
    receiverInUse: {
      zh: '设备仍连接着其他平台，我们没有改动它。请在设备网页中清除“HTTP 监听”地址。',
      en: 'It still reports to another system, so we left it alone. Clear “HTTP Listening” on its web page.',
    },
    syncFailed: {
      zh: '正在自动重试。如果一直失败，请检查设备容量或重启设备。',
      en: 'We keep trying. If this lasts, check its capacity or restart it.',
    },
  },
  counts: {
    enrolledCount: { zh: '已下发', en: 'Stored' },
    pendingAdditionCount: { zh: '待下发', en: 'To add' },
    pendingRemovalCount: { zh: '待删除', en: 'To remove' },
    refusedCount: { zh: '未识别', en: 'Refused' },
  },
  syncedAt: { zh: '上次同步 {{time}}', en: 'Last in sync {{time}}' },
  neverSynced: { zh: '尚未完成同步', en: 'Not synced yet' },
  empty: {
    title: { zh: '还没有人脸终端', en: 'No face terminals' },
    message: {
      zh: '门禁接入海康威视人脸终端后，住户就可以刷脸开门。',
      en: 'Once a door uses a Hikvision face terminal, residents can enter by face.',
    },
  },
} satisfies Messages;
