function downloadFile({ uri, name }) {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

function createFile(name, mimeType, text) {
  return { name, mimeType, uri: URL.createObjectURL(new Blob([text], { type: mimeType })) };
}

function pickFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const [file] = input.files;
      resolve({
        size: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        removeCopy() {},
      });
    };
    input.click();
  });
}

/** Sharing downloads a backup, and opens a printed document's HTML in a new tab. */
export const files = {
  writeCachedFile: createFile,
  removeCachedFiles() {},
  isSharingAvailable: async () => true,
  async openShareSheet(file) {
    if (file.mimeType === 'text/html') window.open(file.uri);
    else downloadFile(file);
  },
  async saveFile(file) {
    downloadFile(file);
    return 'saved';
  },
  pickFile,
};

export const printing = {
  createPdf: async (html, name) => createFile(name, 'text/html', html),
};
