import type { NotificationContent } from '@homeward/contracts/notifications';
import type { ControlledDoor } from '../../ports/door-controller';

export function buildTerminalMisconfigured({
  compoundId,
  name,
}: ControlledDoor): NotificationContent {
  return {
    type: 'faceTerminalMisconfigured',
    audience: 'staff',
    compoundId,
    path: '/face-terminals',
    text: {
      zh: {
        title: '人脸终端需要处理',
        body: `${name}的人脸终端没有启用在线核验，刷脸开门已停用，请查看处理办法。`,
      },
      en: {
        title: 'A face terminal needs attention',
        body: `The terminal at ${name} doesn’t ask the server before it opens, so face entry is off there.`,
      },
    },
  };
}
