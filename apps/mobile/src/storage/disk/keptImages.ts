import type { ImageFolder } from '../../native/persistence';
import { chunksOf, type Pace } from '../pace';
import type { Screenshot, Session } from '../records/session';

const FILES_AT_ONCE = 25;

export const withImageFiles = (session: Session, imageFiles: string[][]): Session => ({
  ...session,
  imageFiles,
  imageUri: imageFiles[0]?.[0] ?? null,
});

/** A file's name says whose it is, which a damaged session could not. */
export const ownerOf = (fileName: string) => fileName.slice(0, fileName.indexOf('_'));

/** Writes a session's files, and returns the session with their names filled in. */
type Attach = (session: Session, screenshots: readonly Screenshot[]) => Promise<Session>;

export type KeptImages = ReturnType<typeof createKeptImages>;

export function createKeptImages(folder: ImageFolder, newId: () => string, pace: Pace) {
  /** Tries every file, and returns why any was left. The next sweep takes those. */
  async function discard(names: string[]): Promise<unknown[]> {
    const errors: unknown[] = [];
    for (const chunk of chunksOf(names, FILES_AT_ONCE)) {
      await Promise.all(chunk.map(name => folder.remove(name).catch(error => errors.push(error))));
      await pace();
    }
    return errors;
  }

  return {
    discard,

    async removeAll() {
      const [cause] = await discard(await folder.list());
      if (cause) throw new Error('Some screenshots could not be deleted.', { cause });
    },

    /** Leaves out files that have gone missing. */
    async read({ imageFiles }: Session): Promise<Screenshot[]> {
      const screenshots = await Promise.all(
        imageFiles.map(names => Promise.all(names.map(name => folder.read(name))))
      );
      return screenshots
        .map(pieces => pieces.filter(piece => piece !== null))
        .filter(pieces => pieces.length > 0);
    },

    /** Files go first, so that no record names a missing one. If `save` fails they are removed. */
    async saveWith(save: (attach: Attach) => Promise<void>) {
      const started: string[] = [];
      const attach: Attach = async (session, screenshots) => {
        const files = screenshots
          .filter(pieces => pieces.length > 0)
          .map(pieces => pieces.map(base64 => ({ name: `${session.id}_${newId()}.jpg`, base64 })));
        for (const { name, base64 } of files.flat()) {
          started.push(name);
          await folder.write(name, base64);
        }
        const names = files.map(pieces => pieces.map(piece => piece.name));
        return withImageFiles(session, names);
      };
      try {
        await save(attach);
      } catch (error) {
        await discard(started);
        throw error;
      }
    },
  };
}
