/** Records shared files. pickFile acts as cancelled until setPickedFile supplies a file. */
export function createFakeFiles() {
  let pickedFile = null;
  const files = {
    sharedFiles: [],
    readCount: 0,
    clearCacheCount: 0,
    /** Takes { text, sizeBytes? }, or null for a cancelled picker. */
    setPickedFile(file) {
      pickedFile = file;
    },
    async shareFile(file) {
      files.sharedFiles.push(file);
    },
    async pickFile() {
      if (pickedFile === null) return null;
      const { text, sizeBytes = Buffer.byteLength(text) } = pickedFile;
      return {
        sizeBytes,
        async readText() {
          files.readCount += 1;
          return text;
        },
      };
    },
    async clearCache() {
      files.clearCacheCount += 1;
    },
  };
  return files;
}
