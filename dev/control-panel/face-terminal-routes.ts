import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { FaceTerminalSimulator } from '../simulators/face-terminal-simulator';
import type { DevelopmentStack } from '../stack';

interface EnrolledFace {
  id: string;
  description: string;
  userNumber: string;
  simulator: FaceTerminalSimulator;
}

function listEnrolledFaces({ doors }: DevelopmentStack): EnrolledFace[] {
  return doors.flatMap(({ id, name, compoundName, simulator }) => {
    if (!(simulator instanceof FaceTerminalSimulator)) return [];
    return simulator.users.userNumbers.map((userNumber) => ({
      id: `${id}:${userNumber}`,
      description: `${compoundName} · ${name}`,
      userNumber,
      simulator,
    }));
  });
}

export function registerFaceTerminalRoutes(http: FastifyInstance, stack: DevelopmentStack): void {
  http.get('/api/faces', async () => {
    const residents = await stack.server.context.database
      .selectFrom('facePhotos')
      .innerJoin('bindings', 'bindings.id', 'bindingId')
      .innerJoin('users', 'users.id', 'userId')
      .select(['userNumber', 'displayName'])
      .execute();
    const names = new Map(residents.map((resident) => [resident.userNumber, resident.displayName]));
    return {
      items: listEnrolledFaces(stack).map(({ id, description, userNumber }) => ({
        id,
        name: names.get(userNumber) ?? 'A deleted photo',
        description,
      })),
    };
  });

  http.patch('/api/faces', async (request, reply) => {
    const { id } = z.object({ id: z.string() }).parse(request.body);
    const face = listEnrolledFaces(stack).find((candidate) => candidate.id === id);
    await face?.simulator.reportFace(face.userNumber);
    return reply.status(face ? 204 : 404).send();
  });
}
