import { Buffer } from 'buffer';
import CRC32 from 'crc-32';
import { Unzip, UnzipInflate, unzipSync, type UnzipFileInfo } from 'fflate';

const FILE_MARK = Buffer.from('PK\x03\x04');
const DIRECTORY_RECORD_MARK = Buffer.from('PK\x01\x02');
const CHECKSUM_OFFSET_IN_RECORD = 16;
// Deflate expands about a thousand times at most, so a step overshoots by no more than 16 MB.
const STEP_BYTES = 16 * 1024;

const hasMark = (bytes: Uint8Array, mark: Uint8Array, start = 0) =>
  mark.every((byte, index) => bytes[start + index] === byte);

export const isZip = (bytes: Uint8Array) => hasMark(bytes, FILE_MARK);

/** What an archive says it holds. Nothing is inflated. */
export function listZip(zip: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  unzipSync(zip, {
    filter(entry) {
      entries.push(entry);
      return false;
    },
  });
  return entries;
}

// fflate neither checks nor reports checksums, so this looks for it in the archive's directory.
function listsChecksumOf(zip: Uint8Array, content: Uint8Array): boolean {
  const checksum = Buffer.alloc(4);
  checksum.writeInt32LE(CRC32.buf(content), 0);
  const found = Buffer.from(zip.buffer as ArrayBuffer, zip.byteOffset, zip.length).lastIndexOf(
    checksum
  );
  return hasMark(zip, DIRECTORY_RECORD_MARK, found - CHECKSUM_OFFSET_IN_RECORD);
}

/** Inflates one entry. Throws if it is damaged, or as soon as it outgrows its listed size. */
export function unzipEntry(zip: Uint8Array, { name, originalSize }: UnzipFileInfo): Uint8Array {
  const content = new Uint8Array(originalSize);
  let filled = 0;
  const reader = new Unzip(file => {
    if (file.name !== name) return;
    file.ondata = (error, piece) => {
      if (error) throw error;
      if (filled + piece.length > originalSize) throw new Error('The entry is larger than listed.');
      content.set(piece, filled);
      filled += piece.length;
    };
    file.start();
  });
  reader.register(UnzipInflate);

  for (let start = 0; start < zip.length && filled < originalSize; start += STEP_BYTES) {
    reader.push(zip.subarray(start, start + STEP_BYTES));
  }
  if (!listsChecksumOf(zip, content)) throw new Error('The entry is damaged.');
  return content;
}
