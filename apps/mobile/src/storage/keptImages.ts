import type { ImageFolder } from '../native';
import { inChunks } from './chunks';
import type { Screenshot, Session } from './records';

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

export function createKeptImages(folder: ImageFolder, newId: () => string) {
  /** Tries every file. False if any is left, for the next sweep to take. */
  async function discard(names: string[]): Promise<boolean> {
    let allGone = true;
    await inChunks(names, chunk =>
      Promise.all(chunk.map(name => folder.remove(name).catch(() => (allGone = false))))
    );
    return allGone;
  }

  return {
    discard,

    async removeAll() {
      const allGone = await discard(await folder.list());
      if (!allGone) throw new Error('Some screenshots could not be deleted.');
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
