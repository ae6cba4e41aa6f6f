const MIME_TYPE_BY_FILE_TYPE = { json: 'application/json', csv: 'text/csv' };

const objectUrls = [];

async function shareFile({ fileName, fileType, content }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: MIME_TYPE_BY_FILE_TYPE[fileType] }));
  link.download = fileName;
  link.click();
  objectUrls.push(link.href);
}

async function pickFile() {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  document.body.append(input);

  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();

  const [file] = input.files;
  return file ? { sizeBytes: file.size, readText: () => file.text() } : null;
}

async function clearCache() {
  objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
}

export const browserFiles = { shareFile, pickFile, clearCache };
