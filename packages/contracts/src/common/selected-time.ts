import { z } from 'zod';
import { reportAs } from './validation';

/** An ISO 8601 timestamp that the user picks in a form, from the years 2000 to 2099. */
export const selectedTimeSchema = z.iso
  .datetime(reportAs('dateRequired'))
  .startsWith('20', reportAs('dateRequired'));
