import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

// expo-file-system has no atomic replace: a move with `overwrite` deletes the destination first.
// Each copy therefore gets a new sequence number, and older copies are deleted last.
const COPY_NAME_PATTERN = /^\d+(\.uncommitted)?\.json$/;
// A schemaVersion 1 copy has no suffix. A record that was deleted since must not count as unsaved.
const UNCOMMITTED_SUFFIX = '.uncommitted.json';

function getDirectory() {
  // iCloud copies the documents directory, and the records must not leave the phone.
  return new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, 'DailyCopy');
}

function getSequenceNumber(file) {
  return Number.parseInt(file.name, 10);
}

/** Returns the completely written copies, newest first. */
function listCopies() {
  const directory = getDirectory();
  if (!directory.exists) return [];
  return directory
    .list()
    .filter((file) => COPY_NAME_PATTERN.test(file.name))
    .sort((first, second) => getSequenceNumber(second) - getSequenceNumber(first));
}

export const dailyCopyService = {
  async getWrittenAt() {
    const [newestCopy] = listCopies();
    return newestCopy ? new Date(newestCopy.lastModified) : null;
  },

  /** Resolves to the `isCommitted` that the copy was written with, without reading the file. */
  async isCommitted() {
    const [newestCopy] = listCopies();
    return !newestCopy?.name.endsWith(UNCOMMITTED_SUFFIX);
  },

  async read() {
    const [newestCopy] = listCopies();
    return newestCopy ? newestCopy.text() : null;
  },

  async write(text, { isCommitted = false } = {}) {
    const oldCopies = listCopies();
    const sequenceNumber = oldCopies.length > 0 ? getSequenceNumber(oldCopies[0]) + 1 : 1;
    const directory = getDirectory();
    directory.create({ idempotent: true });

    const temporaryFile = new File(directory, 'copy.tmp');
    temporaryFile.write(text);
    temporaryFile.rename(`${sequenceNumber}${isCommitted ? '.json' : UNCOMMITTED_SUFFIX}`);
    oldCopies.forEach((file) => file.delete());
  },

  async remove() {
    const directory = getDirectory();
    if (directory.exists) directory.delete();
  },
};
