import { Command } from 'commander';
import { listCompounds } from '../features/compound-settings/repository';
import { printJson } from './support/output';
import { runWithServerContext } from './support/server-context';

export const listCompoundsCommand = new Command('list-compounds')
  .description('Print the ID, name, address and device subnets of each compound.')
  .action(() =>
    runWithServerContext(async ({ database }) => printJson(await listCompounds(database))),
  );
