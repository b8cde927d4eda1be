import { sql } from 'kysely';
import type { Demo } from './demo';

/** Gives the first building fictitious owners who do not use the app. */
export async function seedRegisteredOwners({ context, laurel }: Demo): Promise<void> {
  await sql`
    insert into roster_owners (residence_id, name, phone_number)
    select id,
      substr('许韩冯邓曹彭曾萧田董潘', row_number % 11 + 1, 1)
        || (array['文博', '雅琴', '立新', '晓岚', '承志', '若琳', '宏远'])[row_number % 7 + 1],
      '+861380009' || to_char(row_number, 'FM0000')
    from (
      select residences.id, (row_number() over (order by residences.id))::integer as row_number
      from residences
      join units on units.id = residences.unit_id
      join buildings on buildings.id = units.building_id
      where buildings.compound_id = ${laurel.compoundId} and buildings.name = '1'
        and not exists (select from roster_owners where residence_id = residences.id)
    ) as unowned
  `.execute(context.database);
}
