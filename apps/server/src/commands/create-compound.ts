import { phoneNumberSchema } from '@homeward/contracts/accounts';
import { compoundProfileSchema } from '@homeward/contracts/compound-settings';
import { Command } from 'commander';
import { createCompound } from '../features/compound-settings/service';
import { createSubnetsOption, createValidatedOption } from './support/options';
import { runWithServerContext } from './support/server-context';

interface CompoundOptions {
  name: string;
  address: string;
  propertyPhone: string;
  timeZone: string;
  admin: string;
  deviceSubnets: string[];
}

const { shape } = compoundProfileSchema;

export const createCompoundCommand = new Command('create-compound')
  .description('Create a compound with its first admin, and print its ID.')
  .addOption(createValidatedOption('--name <name>', 'a name of up to 40 characters', shape.name))
  .addOption(
    createValidatedOption(
      '--address <address>',
      'a street address of up to 100 characters',
      shape.streetAddress,
    ),
  )
  .addOption(
    createValidatedOption(
      '--property-phone <phone number>',
      'the phone number of the property office',
      shape.propertyPhoneNumber,
    ),
  )
  .addOption(
    createValidatedOption(
      '--admin <phone number>',
      'the mobile number of the first admin',
      phoneNumberSchema,
    ),
  )
  .addOption(createSubnetsOption())
  .option('--time-zone <name>', 'an IANA time zone', 'Asia/Shanghai')
  .action(({ admin, address, propertyPhone, ...options }: CompoundOptions) =>
    runWithServerContext(async (context) => {
      const compound = { ...options, streetAddress: address, propertyPhoneNumber: propertyPhone };
      console.log(await createCompound(context, compound, admin));
    }),
  );
