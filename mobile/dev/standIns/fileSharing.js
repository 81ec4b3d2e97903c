import { recordNativeCall } from './nativeCalls';

const FULL_SIZE_WINDOW_WIDTH = 900;

function createElement(tagName, properties, children = []) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

/** Shows a dialog in place of the share sheet, and resolves when it is closed. */
function openShareDialog(fileName, action, content = []) {
  recordNativeCall('shareFile', fileName);
  const toolbar = createElement(
    'form',
    { method: 'dialog', style: 'display: flex; flex-wrap: wrap; gap: 12px; align-items: center' },
    [
      createElement('b', { style: 'flex: auto; overflow-wrap: anywhere' }, [fileName]),
      action,
      createElement('button', {}, ['Close']),
    ],
  );
  const style = 'width: 760px; border: 0; border-radius: 12px; font: 14px sans-serif';
  const dialog = createElement('dialog', { ariaLabel: 'Share sheet', style }, [
    toolbar,
    ...content,
  ]);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => resolve(dialog.remove());
  });
}

export const fileSharing = {
  sharePdf(fileName, html) {
    const zoom = Math.min(1, window.innerWidth / FULL_SIZE_WINDOW_WIDTH);
    const style = `width: 100%; aspect-ratio: 1; margin-top: 12px; border: 0; zoom: ${zoom}`;
    const frame = createElement('iframe', { title: fileName, srcdoc: html, style });
    const onclick = () => frame.contentWindow.print();
    const button = createElement('button', { type: 'button', onclick }, ['Print or save as PDF']);
    return openShareDialog(fileName, button, [frame]);
  },

  async shareCsv(fileName, chunks) {
    const href = URL.createObjectURL(new Blob(chunks, { type: 'text/csv' }));
    await openShareDialog(fileName, createElement('a', { href, download: fileName }, ['Download']));
    URL.revokeObjectURL(href);
  },
};
