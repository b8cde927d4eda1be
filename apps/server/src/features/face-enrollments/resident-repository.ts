import type { FaceDoor } from '@homeward/contracts/face-enrollments';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { selectMayUseFaceEntry } from '../face-terminals/columns';

export function listFaceDoors(
  database: Database,
  bindingId: string,
  now: Date,
): Promise<FaceDoor[]> {
  return database
    .selectFrom('bindings')
    .innerJoin('effectiveBindingDoors as granted', 'granted.bindingId', 'bindings.id')
    .innerJoin('doors', 'doors.id', 'granted.doorId')
    .innerJoin('faceTerminals', 'faceTerminals.doorId', 'doors.id')
    .leftJoin('facePhotos', (join) =>
      join
        .onRef('facePhotos.bindingId', '=', 'bindings.id')
        .on('facePhotos.status', '=', 'approved'),
    )
    .leftJoin('terminalFaces', (join) =>
      join
        .onRef('terminalFaces.doorId', '=', 'doors.id')
        .onRef('terminalFaces.userNumber', '=', 'facePhotos.userNumber'),
    )
    .select([
      'doors.id',
      'doors.name',
      'doors.kind',
      sql<FaceDoor['status']>`case
        when face_photos.id is not null and face_terminals.status = 'ready' and ${selectMayUseFaceEntry(now)}
        then coalesce(terminal_faces.status::text, 'sending')
        else 'unavailable'
      end`.as('status'),
    ])
    .where('bindings.id', '=', bindingId)
    .orderBy('doors.id')
    .execute();
}
