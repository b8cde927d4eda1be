import type { Messages } from '../../i18n/messages';

export const gateUnitMessages = {
  title: { zh: '门口机', en: 'Gate units' },
  add: { zh: '添加门口机', en: 'Add a gate unit' },
  empty: {
    title: { zh: '还没有门口机', en: 'No gate units yet' },
    message: {
      zh: '一台带摄像头的平板就可以做门口机，用来扫码、刷卡和输入密码。',
      en: 'Any tablet with a camera can be one. It reads QR codes, cards and passwords.',
    },
  },
  door: { zh: '装在哪扇门', en: 'Which door is it at?' },
  createCode: { zh: '获取配对码', en: 'Get a pairing code' },
  pairingCode: { zh: '配对码', en: 'Pairing code' },
  validUntil: { zh: '{{time}} 前有效，只能使用一次', en: 'Works once, until {{time}}' },
  openPage: { zh: '在门口机的浏览器中打开', en: 'Open this in the gate unit’s browser' },
  enterCode: { zh: '输入上面的配对码', en: 'Enter the pairing code above' },
  waiting: { zh: '正在等待门口机…', en: 'Waiting for the gate unit…' },
  paired: {
    title: { zh: '配对成功', en: 'Paired' },
    message: { zh: '门口机已经可以使用了。', en: 'The gate unit is ready to use.' },
  },
  expired: {
    title: { zh: '配对码已失效', en: 'The code has expired' },
    message: {
      zh: '门口机准备好后，再获取一个新的。',
      en: 'Get another once the gate unit is ready.',
    },
    action: { zh: '重新获取', en: 'Get a new code' },
  },
  revoke: {
    action: { zh: '停用', en: 'Revoke' },
    label: { zh: '停用：{{doorName}}的门口机', en: 'Revoke the gate unit at {{doorName}}' },
    title: { zh: '停用这台门口机？', en: 'Revoke this gate unit?' },
    message: {
      zh: '它会立即不能开门，再次使用需要重新配对。',
      en: 'It stops opening the door at once, until you pair it again.',
    },
    done: { zh: '门口机已停用', en: 'Gate unit revoked' },
  },
} satisfies Messages;
