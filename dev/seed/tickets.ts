import type { Tickets, TicketUpdateType } from '@homeward/server/database/schema.generated';
import {
  insertTicketPhotos,
  insertTicketUpdate,
} from '@homeward/server/features/tickets/history-repository';
import { buildStaffAction, buildStaffReply } from '@homeward/server/features/tickets/messages';
import { insertTicket } from '@homeward/server/features/tickets/repository';
import type { Actor } from '@homeward/server/http/authorization';
import { addHours, startOfHour } from 'date-fns';
import type { Insertable } from 'kysely';
import { REPAIR_SVGS } from '../pictures/repairs';
import type { Demo } from './demo';
import { createPastKey, insertDrawing, insertPastNotification } from './history';

const STEP_INTERVAL_HOURS = 0.7;

type TicketContent = Omit<Insertable<Tickets>, 'compoundId' | 'createdAt'>;

interface TicketPlan extends TicketContent {
  author: Actor;
  ageHours: number;
  drawings?: string[];
  /** What staff did, in order. */
  steps?: TicketUpdateType[];
  replyText?: string;
}

const NEIGHBOR_TICKETS: TicketContent[] = [
  { kind: 'repair', category: 'publicArea', text: '儿童乐园的秋千链条有一侧松了，请尽快检查。' },
  {
    kind: 'suggestion',
    category: 'parking',
    text: '建议在地库转弯处加一面广角镜，会车时看不到对面。',
  },
];

function planTickets({ people: { owner, elder, neighbors }, context }: Demo): TicketPlan[] {
  const neighborPlans = NEIGHBOR_TICKETS.map((ticket, index) => ({
    ...ticket,
    author: neighbors[index] ?? owner,
    ageHours: 0.4 + index * 3,
  }));
  return [
    ...neighborPlans,
    {
      author: elder,
      ageHours: 1.2,
      kind: 'repair',
      category: 'electric',
      text: '卫生间的灯不亮了，晚上起夜看不清。',
    },
    {
      author: owner,
      ageHours: 5,
      kind: 'repair',
      category: 'plumbing',
      status: 'inProgress',
      text: '厨房水槽下面的水管漏水，一开水龙头就滴，橱柜底板已经湿了。',
      preferredAt: startOfHour(addHours(context.clock.now(), 2)),
      drawings: [REPAIR_SVGS.pipe, REPAIR_SVGS.puddle],
      steps: ['assign', 'start', 'reply'],
      replyText: '师傅会带上新的密封圈按时上门，请先关掉水槽下的角阀。',
    },
    {
      author: owner,
      ageHours: 30,
      kind: 'complaint',
      category: 'noise',
      status: 'assigned',
      isAnonymous: true,
      text: '5栋有住户午休时间还在装修，电钻声很大。',
      steps: ['assign', 'reply'],
      replyText: '已上门提醒施工方，本周会加强午间巡查。',
    },
    {
      author: owner,
      ageHours: 75,
      kind: 'repair',
      category: 'electric',
      status: 'done',
      text: '12楼电梯厅的灯一直闪。',
      drawings: [REPAIR_SVGS.lamp],
      steps: ['assign', 'reply', 'finish'],
      replyText: '已更换灯泡，并检查了同层线路。',
    },
    {
      author: owner,
      ageHours: 480,
      kind: 'repair',
      category: 'publicArea',
      status: 'closed',
      rating: 5,
      text: '单元门的闭门器太紧，老人推不动。',
      steps: ['assign', 'finish'],
    },
  ];
}

async function seedTicket({ context, people }: Demo, plan: TicketPlan): Promise<void> {
  const { author, ageHours, drawings = [], steps = [], replyText = '', ...content } = plan;
  const { compoundId, bindingId, userId } = author;
  const staffBindingId = people.customerService.bindingId;
  const ticket = { ...content, ...(await createPastKey(context, ageHours)), compoundId, bindingId };
  await insertTicket(context.database, {
    ...ticket,
    assigneeBindingId: steps.includes('assign') ? staffBindingId : null,
  });

  const photoIds = await Promise.all(drawings.map((svg) => insertDrawing(context, userId, svg)));
  await insertTicketPhotos(context.database, { ticketId: ticket.id }, photoIds);

  for (const [index, type] of steps.entries()) {
    const stepAgeHours = ageHours - (index + 1) * STEP_INTERVAL_HOURS;
    await insertTicketUpdate(context.database, {
      ...(await createPastKey(context, stepAgeHours)),
      ticketId: ticket.id,
      type,
      isByStaff: true,
      staffBindingId,
      text: type === 'reply' ? replyText : null,
    });
    if (type === 'assign') continue;
    const notification =
      type === 'reply' ? buildStaffReply(ticket, replyText) : buildStaffAction(ticket, type);
    await insertPastNotification(context, [userId], notification, stepAgeHours);
  }
}

export async function seedTickets(demo: Demo): Promise<void> {
  for (const plan of planTickets(demo)) await seedTicket(demo, plan);
}
