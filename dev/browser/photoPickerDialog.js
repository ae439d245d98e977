import { Asset } from 'expo-asset';

const samplePhotos = require.context('../sample-photos', false, /\.jpg$/);

const STYLE_SHEET = `
  .picker { color-scheme: light dark; box-sizing: border-box; width: 100%; max-width: 480px;
    max-height: 92%; margin: auto auto 0; padding: 0 0 24px; border: 0; outline: 0;
    border-radius: 20px 20px 0 0; font: 15px DMSans_500Medium, system-ui, sans-serif; }
  .picker::backdrop { background: #0008; }
  .picker header { position: sticky; top: 0; z-index: 1; display: grid; align-items: center;
    grid-template-columns: 88px 1fr 88px; background: Canvas; }
  .picker h2 { margin: 0; font: inherit; font-size: 17px; text-align: center; }
  .picker button, .picker label { min-height: 56px; padding: 0; border: 0; font: inherit;
    background: none; color: light-dark(#c20d55, #ff7aad); cursor: pointer; }
  .picker button:disabled, .picker button:active { opacity: 0.5; }
  .picker section { display: grid; grid-template-columns: repeat(3, 1fr); gap: 2px; }
  .picker img { display: block; width: 100%; aspect-ratio: 1; object-fit: cover; }
  .picker [aria-pressed='true'] { position: relative; }
  .picker [aria-pressed='true']::after { content: '✓'; position: absolute; right: 6px; bottom: 6px;
    width: 24px; border: 2px solid; border-radius: 50%; line-height: 24px; background: #e41366;
    color: white; }
  .picker label { display: grid; place-items: center; background: light-dark(#fde7f0, #3d1426); }
`;

function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

function createSampleButton(modulePath, onPress) {
  const url = Asset.fromModule(samplePhotos(modulePath)).uri;
  const name = modulePath.replace(/^\.\/|\.jpg$/g, '');
  const image = createElement('img', { src: url, alt: name });
  const button = createElement('button', { onclick: () => onPress(url, button) }, image);
  return button;
}

async function fetchBlob(url) {
  const response = await fetch(url);
  return response.blob();
}

/** Stands in for the system photo picker. Resolves to the chosen files as Blobs. */
export function showPhotoPickerDialog({ title, maxCount }) {
  const selectedUrls = new Set();
  let chosenBlobs = [];

  function confirmChoice(blobs) {
    chosenBlobs = blobs;
    dialog.close();
  }

  function toggleSample(url, button) {
    if (!selectedUrls.delete(url) && selectedUrls.size < maxCount) selectedUrls.add(url);
    button.ariaPressed = selectedUrls.has(url);
    addButton.disabled = selectedUrls.size === 0;
  }

  const pressSample = maxCount > 1 ? toggleSample : (url) => confirmChoice([fetchBlob(url)]);
  const addButton = createElement(
    'button',
    {
      hidden: maxCount === 1,
      disabled: true,
      onclick: () => confirmChoice([...selectedUrls].map(fetchBlob)),
    },
    'Add',
  );
  const fileInput = createElement('input', {
    type: 'file',
    hidden: true,
    multiple: maxCount > 1,
    onchange: () => confirmChoice([...fileInput.files]),
  });
  const cancelButton = createElement('button', { onclick: () => dialog.close() }, 'Cancel');
  const dialog = createElement(
    'dialog',
    { className: 'picker', ariaLabel: 'Photo picker', tabIndex: -1 },
    createElement('style', {}, STYLE_SHEET),
    createElement('header', {}, cancelButton, createElement('h2', {}, title), addButton),
    createElement(
      'section',
      {},
      createElement('label', {}, 'Choose a file…', fileInput),
      ...samplePhotos.keys().map((modulePath) => createSampleButton(modulePath, pressSample)),
    ),
  );

  document.body.append(dialog);
  dialog.showModal();
  dialog.focus();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(Promise.all(chosenBlobs));
    };
  });
}
