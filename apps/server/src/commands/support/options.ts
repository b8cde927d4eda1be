import { idSchema } from '@homeward/contracts/common';
import { InvalidArgumentError, Option } from 'commander';
import { z } from 'zod';

const subnetListSchema = z
  .string()
  .transform((text) => text.split(',').map((subnet) => subnet.trim()))
  .pipe(z.array(z.cidrv4()));

/** A mandatory option. `description` is also the error message for a value that `schema` rejects. */
export function createValidatedOption(
  flags: string,
  description: string,
  schema: z.ZodType,
): Option {
  function parseValue(text: string): unknown {
    const { success, data } = schema.safeParse(text);
    if (!success) throw new InvalidArgumentError(`Expected ${description}.`);
    return data;
  }
  return new Option(flags, description).argParser(parseValue).makeOptionMandatory();
}

export function createCompoundOption(): Option {
  return createValidatedOption('--compound-id <id>', 'the UUID of the compound', idSchema);
}

export function createSubnetsOption(): Option {
  return createValidatedOption(
    '--device-subnets <subnets>',
    'the IPv4 subnets of its doors and cameras, such as 10.20.0.0/24,10.20.1.0/24',
    subnetListSchema,
  );
}
