import { readdir, readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { getCapturedPathsFile } from '../support/screenshots';

const ROUTES_DIRECTORY = new URL('../../apps/mobile/src/app', import.meta.url);

/** `(staff)/people/[entryId]/index.tsx` becomes `/people/:id`. */
function toRoutePattern(filePath: string) {
  const segments = filePath.replace('.tsx', '').split('/');
  const urlSegments = segments.filter((segment) => segment !== 'index' && !segment.startsWith('('));
  return `/${urlSegments.join('/')}`.replace(/\[\w+\]/g, ':id');
}

test('every route has a screenshot', async () => {
  const capturedPaths = await readFile(getCapturedPathsFile(), 'utf8');
  const capturedPatterns = capturedPaths.replace(/[0-9a-f-]{36}/g, ':id').split('\n');
  const filePaths = await readdir(ROUTES_DIRECTORY, { recursive: true });

  const missingPatterns = filePaths
    .filter((filePath) => filePath.endsWith('.tsx') && !/_layout|\+not-found/.test(filePath))
    .map(toRoutePattern)
    .filter((pattern) => !capturedPatterns.includes(pattern));

  expect(missingPatterns).toEqual([]);
});
