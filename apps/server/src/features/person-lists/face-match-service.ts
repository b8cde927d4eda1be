import type { Page } from '@homeward/contracts/common';
import type { BlockListMatch } from '@homeward/contracts/person-lists';
import type { Context } from '../../context';
import { mapPage } from '../../database/pagination';
import { decryptEmbedding } from '../faces/recognition-service';
import { findMatchingFace } from '../faces/rules';
import { listBlockedFaceRows } from './photo-repository';

type MatchContext = Context<'database' | 'clock' | 'keyring'>;

interface BlockedFace {
  entry: BlockListMatch;
  embedding: number[];
}

interface FaceRow {
  encryptedEmbedding: Buffer | null;
}

type MatchedRow<Row> = Row & { blockListMatch: BlockListMatch | null };

/** What a repository returns for a `Response` that has a `blockListMatch`. */
export type UnmatchedRow<Response> = Omit<Response, 'blockListMatch'> & FaceRow;

export async function listBlockedFaces(
  context: MatchContext,
  compoundId: string,
): Promise<BlockedFace[]> {
  const rows = await listBlockedFaceRows(context.database, compoundId, context.clock.now());
  return rows.map(({ encryptedEmbedding, ...entry }) => ({
    entry,
    embedding: decryptEmbedding(context, encryptedEmbedding),
  }));
}

function matchRow<Row extends FaceRow>(
  context: MatchContext,
  row: Row,
  blockedFaces: BlockedFace[],
): MatchedRow<Row> {
  const embedding = row.encryptedEmbedding && decryptEmbedding(context, row.encryptedEmbedding);
  const blockedFace = embedding && findMatchingFace(embedding, blockedFaces);
  return { ...row, blockListMatch: blockedFace?.entry ?? null };
}

/** Compares when staff look, so that a block added after the submission counts too. */
export async function addBlockListMatch<Row extends FaceRow>(
  context: MatchContext,
  compoundId: string,
  row: Row,
): Promise<MatchedRow<Row>> {
  return matchRow(context, row, await listBlockedFaces(context, compoundId));
}

export async function addBlockListMatches<Row extends FaceRow>(
  context: MatchContext,
  compoundId: string,
  page: Page<Row>,
): Promise<Page<MatchedRow<Row>>> {
  const hasFaces = page.items.some((row) => row.encryptedEmbedding);
  const blockedFaces = hasFaces ? await listBlockedFaces(context, compoundId) : [];
  return mapPage(page, (row) => matchRow(context, row, blockedFaces));
}
