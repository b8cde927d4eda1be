import { TZDate } from '@date-fns/tz';
import type { Posts } from '@homeward/server/database/schema.generated';
import { insertPost } from '@homeward/server/features/posts/repository';
import type { Actor } from '@homeward/server/http/authorization';
import { addDays, addHours, setHours, startOfDay } from 'date-fns';
import type { Insertable } from 'kysely';
import { COVER_SVGS } from '../pictures/covers';
import type { Demo } from './demo';
import { createPastKey, insertDrawing } from './history';

const POST_INTERVAL_HOURS = 26;

interface PostPlan extends Omit<Insertable<Posts>, 'compoundId' | 'publishedAt'> {
  drawing?: string;
  attendees?: Actor[];
}

const ARTICLE_PLANS: PostPlan[] = [
  {
    kind: 'news',
    drawing: COVER_SVGS.garden,
    title: '中心花园焕新开放',
    body: '经过一个月的改造，中心花园重新开放了。\n\n园里补种了 12 棵桂花树，步道换成了防滑地面，沿途新添了带扶手的长椅和夜间照明。\n\n感谢邻居们在施工期间的理解，欢迎带上家人来走一走。',
  },
  {
    kind: 'news',
    drawing: COVER_SVGS.charging,
    title: '地库新增 20 个充电车位',
    body: '新的充电车位在地库 B 区，即日起开放使用。充满后请及时挪车，方便下一位邻居。',
  },
  {
    kind: 'news',
    drawing: COVER_SVGS.books,
    title: '邻里书屋收到 300 本捐书',
    body: '书屋在会所二层，每天 9:00 至 20:00 开放。绘本最受欢迎，家里有闲置的可以交到物业前台。',
  },
  {
    kind: 'service',
    drawing: COVER_SVGS.cleaning,
    title: '家政保洁',
    phoneNumber: '0571-0000 3101',
    body: '日常保洁、擦窗、油烟机清洗，提前一天预约。\n\n服务人员已在物业登记，自带工具上门。',
  },
  {
    kind: 'service',
    drawing: COVER_SVGS.meal,
    title: '长者助餐',
    phoneNumber: '0571-0000 3102',
    body: '两荤一素，少油少盐。上午 9 点前订餐，中午送到家。',
  },
  {
    kind: 'service',
    title: '开锁换锁',
    phoneNumber: '0571-0000 3103',
    body: '24 小时上门。开锁时需核验住户身份，并由物业人员陪同。',
  },
];

function scheduleEvent(dayOffset: number, hour: number): { startsAt: Date; endsAt: Date } {
  const day = addDays(startOfDay(TZDate.tz('Asia/Shanghai')), dayOffset);
  const startsAt = new Date(setHours(day, hour).getTime());
  return { startsAt, endsAt: addHours(startsAt, 2) };
}

function planEvents({ owner, elder, neighbors }: Demo['people']): PostPlan[] {
  return [
    {
      ...scheduleEvent(15, 14),
      kind: 'event',
      drawing: COVER_SVGS.lanterns,
      title: '邻里灯笼手作会',
      venue: '中心花园',
      capacity: 40,
      attendees: neighbors,
      body: '跟着手艺师傅扎一盏灯笼带回家。材料由物业准备，现场还有热茶和点心。\n\n小朋友请由家长陪同。如遇下雨，改在会所一层举行。',
    },
    {
      ...scheduleEvent(9, 10),
      kind: 'event',
      drawing: COVER_SVGS.badminton,
      title: '亲子羽毛球赛',
      venue: '室内球馆',
      capacity: 12,
      attendees: neighbors.slice(0, 12),
      body: '一位家长带一个孩子组队，每家报名一人即可。请自带球拍，穿运动鞋。',
    },
    {
      ...scheduleEvent(8, 8),
      kind: 'event',
      drawing: COVER_SVGS.health,
      title: '长者免费体检',
      venue: '会所一层',
      attendees: [owner, elder, ...neighbors.slice(20)],
      body: '社区医生为 60 岁以上住户测量血压、血糖并做心电图。请空腹前来，带上身份证。',
    },
  ];
}

async function seedPost(
  { context, people }: Demo,
  { drawing, attendees = [], ...content }: PostPlan,
  ageHours: number,
): Promise<void> {
  const { compoundId, userId: staffUserId } = people.customerService;
  const { id, createdAt } = await createPastKey(context, ageHours);
  const coverPhotoId = drawing && (await insertDrawing(context, staffUserId, drawing));
  await insertPost(context.database, {
    ...content,
    id,
    compoundId,
    coverPhotoId,
    publishedAt: createdAt,
  });

  const rows = attendees.map(({ userId, bindingId }) => ({ postId: id, userId, bindingId }));
  if (rows.length > 0) await context.database.insertInto('eventAttendees').values(rows).execute();
}

export async function seedPosts(demo: Demo): Promise<void> {
  const plans = [...ARTICLE_PLANS, ...planEvents(demo.people)];
  await Promise.all(
    plans.map((plan, index) => seedPost(demo, plan, 3 + index * POST_INTERVAL_HOURS)),
  );
}
