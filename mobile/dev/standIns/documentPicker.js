/** The browser's file chooser stands in for the document picker. */
export const documentPicker = {
  pickDocument() {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    return new Promise((resolve) => {
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const [file] = input.files;
        resolve({ uri: URL.createObjectURL(file), name: file.name, sizeBytes: file.size });
      };
      input.click();
    });
  },

  readText: async ({ uri }) => (await fetch(uri)).text(),
};
