import { z } from 'zod';
import { reportAs } from './validation';

const MAX_SEARCH_LENGTH = 50;

/** Control characters and unpaired surrogates. PostgreSQL rejects some of them. */
const INVALID_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}]/u;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

function createBoundedTextSchema(maxCodePointCount: number): z.ZodString {
  return z
    .string(reportAs('required'))
    .trim()
    .refine((text) => countCodePoints(text) <= maxCodePointCount, reportAs('tooLong'));
}

function hasValidCharacters(text: string): boolean {
  return !INVALID_CHARACTER_PATTERN.test(text);
}

/** Required text without line breaks. */
export function createLineSchema(maxCodePointCount: number): z.ZodString {
  return createBoundedTextSchema(maxCodePointCount)
    .min(1, reportAs('required'))
    .refine(hasValidCharacters, reportAs('invalidCharacters'));
}

/** Required text that can contain line breaks and tabs. */
export function createParagraphSchema(maxCodePointCount: number): z.ZodString {
  return createBoundedTextSchema(maxCodePointCount)
    .min(1, reportAs('required'))
    .refine(
      (text) => hasValidCharacters(text.replace(/[\r\n\t]/g, '')),
      reportAs('invalidCharacters'),
    );
}

export const searchTextSchema = createBoundedTextSchema(MAX_SEARCH_LENGTH)
  .normalize('NFKC')
  .refine(hasValidCharacters, reportAs('invalidCharacters'));
