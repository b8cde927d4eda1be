import { inflateRawSync } from 'node:zlib';
import { z } from 'zod';

// Byte offsets within the records of the ZIP format.
const END_RECORD = { signature: 'PK\x05\x06', entryCount: 8, directoryOffset: 16 };
const DIRECTORY_ENTRY = { size: 24, variableLengths: [28, 30, 32], headerOffset: 42, length: 46 };
const LOCAL_HEADER = { method: 8, variableLengths: [26, 28], length: 30 };
const DEFLATE_METHOD = 8;

const outputLimitErrorSchema = z.object({ code: z.literal('ERR_BUFFER_TOO_LARGE') });

function getRecordEnd(
  archive: Buffer,
  offset: number,
  { length, variableLengths }: { length: number; variableLengths: number[] },
): number {
  return variableLengths.reduce(
    (end, field) => end + archive.readUInt16LE(offset + field),
    offset + length,
  );
}

/** Returns Infinity as soon as the output passes `maxByteCount`. */
function measureInflatedSize(data: Buffer, maxByteCount: number): number {
  try {
    return inflateRawSync(data, { maxOutputLength: maxByteCount + 1 }).length;
  } catch (error) {
    if (outputLimitErrorSchema.safeParse(error).success) return Infinity;
    throw error;
  }
}

/**
 * Inflates each entry, because a declared size can be false. The worker's heap limit does not cover
 * the buffers into which SheetJS inflates.
 */
export function exceedsUncompressedSize(archive: Buffer, maxByteCount: number): boolean {
  const endOffset = archive.lastIndexOf(END_RECORD.signature);
  if (endOffset < 0) throw new Error('The ZIP archive has no end record');
  const entryCount = archive.readUInt16LE(endOffset + END_RECORD.entryCount);
  let entryOffset = archive.readUInt32LE(endOffset + END_RECORD.directoryOffset);
  let remainingByteCount = maxByteCount;

  for (let index = 0; index < entryCount && remainingByteCount >= 0; index += 1) {
    const declaredSize = archive.readUInt32LE(entryOffset + DIRECTORY_ENTRY.size);
    if (declaredSize > remainingByteCount) return true;

    const headerOffset = archive.readUInt32LE(entryOffset + DIRECTORY_ENTRY.headerOffset);
    const data = archive.subarray(getRecordEnd(archive, headerOffset, LOCAL_HEADER));
    const isDeflated = archive.readUInt16LE(headerOffset + LOCAL_HEADER.method) === DEFLATE_METHOD;
    remainingByteCount -= isDeflated ? measureInflatedSize(data, remainingByteCount) : declaredSize;
    entryOffset = getRecordEnd(archive, entryOffset, DIRECTORY_ENTRY);
  }
  return remainingByteCount < 0;
}
