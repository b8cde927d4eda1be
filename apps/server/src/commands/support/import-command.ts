import { readFile } from 'node:fs/promises';
import { normalizePhoneNumber } from '@homeward/contracts/accounts';
import { hasStaffRole, type StaffRole } from '@homeward/contracts/bindings';
import type { ImportKind } from '@homeward/contracts/imports';
import { Command } from 'commander';
import type { ServerContext } from '../../context';
import { findStaffRow } from '../../features/bindings/actor-repository';
import type { Importer } from '../../features/imports/importer';
import { runImport } from '../../features/imports/service';

import type { Actor } from '../../http/authorization';
import { createCompoundOption } from './options';
import { printJson, requireNoProblems } from './output';
import { runWithServerContext } from './server-context';

interface ImportOptions {
  compoundId: string;
  staff: string;
  apply?: boolean;
}

async function requireStaff(
  context: ServerContext,
  { compoundId, staff }: ImportOptions,
  requiredRole: StaffRole,
): Promise<Actor> {
  const actor = await findStaffRow(
    context.database,
    compoundId,
    normalizePhoneNumber(staff) ?? staff,
  );
  if (actor?.status === 'active' && hasStaffRole(actor.staffRoles, requiredRole)) return actor;
  throw new Error(
    `--staff ${staff} does not have the role ${requiredRole} in compound ${compoundId}`,
  );
}

export function createImportCommand<Kind extends ImportKind>(importer: Importer<Kind>): Command {
  return new Command(`import-${importer.kind}`)
    .argument('<file>', 'an XLSX, XLS or CSV file')
    .addOption(createCompoundOption())
    .requiredOption('--staff <phone number>', 'the staff member whom the audit log names')
    .option('--apply', 'apply the import instead of previewing it')
    .action((filePath: string, options: ImportOptions) =>
      runWithServerContext(async (context) => {
        const { problems, isApplied, outcomes, firstRows } = await runImport(context, importer, {
          staff: await requireStaff(context, options, importer.requiredRole),
          file: await readFile(filePath),
          mode: options.apply ? 'apply' : 'preview',
          onProgress: ({ processedRowCount, rowCount }) =>
            console.error(`Processed ${processedRowCount} of ${rowCount} rows`),
        });
        requireNoProblems(problems);
        printJson({ isApplied, outcomes, firstRows });
      }),
    );
}
