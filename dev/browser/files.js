const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

/** The share sheet as a download, and the document picker as a file input. */
export const browserFiles = {
  async share({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_WITHIN_MS);
  },

  async pick() {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    document.body.append(input);
    await new Promise((resolve) => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    input.remove();
    const [file] = input.files;
    return file ? { name: file.name, sizeBytes: file.size, text: () => file.text() } : null;
  },
};
