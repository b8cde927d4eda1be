import type { NoticeContent } from '@homeward/contracts/notices';
import { listAudienceUserIds } from '@homeward/server/features/bindings/audience-repository';
import { buildNoticePublished } from '@homeward/server/features/notices/messages';
import { insertNotice } from '@homeward/server/features/notices/staff-repository';
import type { Demo } from './demo';
import { createPastKey, insertPastNotification } from './history';

/** The demo owner has read the notices that are older than this. */
const READ_AFTER_HOURS = 48;

interface NoticePlan extends Pick<NoticeContent, 'category' | 'title' | 'body'> {
  ageHours: number;
  isPinned?: boolean;
  buildingNames?: string[];
}

const NOTICE_PLANS: NoticePlan[] = [
  {
    ageHours: 2,
    category: 'water',
    isPinned: true,
    buildingNames: ['5', '6', '7', '8'],
    title: '本周六上午停水',
    body: '各位住户：\n\n为保障用水卫生，本周六 9:00 至 12:00 清洗二次供水水箱，期间 5 至 8 栋暂停供水。\n\n请提前储水，并关好水龙头和热水器。恢复供水后如水质发浑，放水一两分钟即可。行动不便的住户可联系物业送水上门。',
  },
  {
    ageHours: 22,
    category: 'elevator',
    buildingNames: ['6'],
    title: '电梯年度检验',
    body: '下周二 13:00 至 16:00 进行电梯年检。两部电梯轮流停运，始终保留一部运行，请预留等候时间。',
  },
  {
    ageHours: 98,
    category: 'safety',
    title: '电动车请勿上楼充电',
    body: '电动车和电池请停放在地面车棚集中充电，不要带入电梯、楼道或家中。发现隐患请随时联系门岗。',
  },
  {
    ageHours: 220,
    category: 'general',
    title: '物业前台服务时间调整',
    body: '即日起，物业前台服务时间延长为每天 8:00 至 20:00。夜间报修请拨打 24 小时维修值班电话。',
  },
];

export async function seedNotices({
  context,
  laurel: { compoundId },
  people,
}: Demo): Promise<void> {
  const { database, clock } = context;
  const buildings = await database
    .selectFrom('buildings')
    .select(['id', 'name'])
    .where('compoundId', '=', compoundId)
    .execute();

  for (const { ageHours, buildingNames = [], isPinned = false, ...content } of NOTICE_PLANS) {
    const { id, createdAt } = await createPastKey(context, ageHours);
    const buildingIds = buildings
      .filter(({ name }) => buildingNames.includes(name))
      .map((building) => building.id);
    const notice = { ...content, id, compoundId, buildingIds, isPinned };
    const userIds = await listAudienceUserIds(database, notice, clock.now());
    const reads = userIds
      .filter((userId, index) =>
        userId === people.owner.userId ? ageHours > READ_AFTER_HOURS : index % 3 > 0,
      )
      .map((userId) => ({ noticeId: id, userId }));

    await insertNotice(database, { ...notice, publishedAt: createdAt, readCount: reads.length });
    await database.insertInto('noticeReads').values(reads).execute();
    await insertPastNotification(context, userIds, buildNoticePublished(notice), ageHours);
  }
}
