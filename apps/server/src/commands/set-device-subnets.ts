import { Command } from 'commander';
import { updateCompound } from '../features/compound-settings/repository';
import { requireFound } from '../http/api-error';
import { createCompoundOption, createSubnetsOption } from './support/options';
import { printJson } from './support/output';
import { runWithServerContext } from './support/server-context';

export const setDeviceSubnetsCommand = new Command('set-device-subnets')
  .description('Replace the subnets in which the doors and cameras of a compound can be.')
  .addOption(createCompoundOption())
  .addOption(createSubnetsOption())
  .action(({ compoundId, deviceSubnets }: { compoundId: string; deviceSubnets: string[] }) =>
    runWithServerContext(async ({ database }) => {
      const compound = await updateCompound(database, compoundId, { deviceSubnets });
      printJson(requireFound(compound, { compoundId }));
    }),
  );
