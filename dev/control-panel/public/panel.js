const PREVIEW_PORT = 8082;
const POLL_INTERVAL_MS = 500;
const OPEN_HIGHLIGHT_MS = 4000;

const previewOrigin = `http://${location.hostname}:${PREVIEW_PORT}`;
const phoneFrames = document.querySelectorAll('.phone iframe');

function cloneTemplate(templateId) {
  return document.getElementById(templateId).content.firstElementChild.cloneNode(true);
}

function createRow(title, description) {
  const row = cloneTemplate('row');
  row.querySelector('strong').textContent = title;
  row.querySelector('small').textContent = description;
  return row;
}

function sendUpdate(listName, update) {
  return fetch(`/api/${listName}`, {
    method: 'PATCH',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(update),
  });
}

function createDoorRow(door) {
  const row = createRow(
    door.isOpen ? `${door.name} is open` : door.name,
    `${door.compoundName} · open count ${door.openCount}`,
  );
  const select = cloneTemplate('door-behavior');
  select.value = door.behavior;
  select.addEventListener('change', () =>
    sendUpdate('doors', { id: door.id, behavior: select.value }),
  );
  row.classList.toggle('highlighted', door.isOpen);
  row.append(select);
  return row;
}

function createButton(label, onclick) {
  return Object.assign(document.createElement('button'), { textContent: label, onclick });
}

/** Types in one burst, as a USB reader does. */
function presentToGateUnit(text) {
  const gateUnitWindow = document.getElementById('gate-unit').contentWindow;
  for (const key of [...text, 'Enter'])
    gateUnitWindow.dispatchEvent(new KeyboardEvent('keydown', { key }));
}

function presentToScanners(scannedText) {
  for (const frame of phoneFrames) frame.contentWindow.postMessage({ scannedText }, previewOrigin);
}

function createCredentialRow({ name, text }) {
  const row = createRow(name, '');
  row.append(
    createButton('Show to gate', () => presentToGateUnit(text)),
    createButton('Show to guard', () => presentToScanners(text)),
  );
  return row;
}

function createFaceRow({ id, name, description }) {
  const row = createRow(name, description);
  row.append(createButton('Show face', () => sendUpdate('faces', { id })));
  return row;
}

function createPaymentRow({ paymentRef, amount, item, compoundName, acceptsTransfer }) {
  const gatewayName = acceptsTransfer ? 'bank transfer' : 'fake gateway';
  const row = createRow(`${amount} ${item}`, `${compoundName} · ${gatewayName} · ${paymentRef}`);
  row.append(
    createButton('Settle', () => sendUpdate('payments', { paymentRef, status: 'paid' })),
    createButton('Fail', () => sendUpdate('payments', { paymentRef, status: 'failed' })),
  );
  return row;
}

/** Puts the most recently opened door first. */
function prepareDoors(doors) {
  return doors
    .map((door) => ({
      ...door,
      isOpen: Date.now() - new Date(door.lastOpenedAt) < OPEN_HIGHLIGHT_MS,
    }))
    .sort((first, second) => new Date(second.lastOpenedAt) - new Date(first.lastOpenedAt));
}

/** Renders the list again only when its items change, so that an open menu stays open. */
function pollList(listName, createItemRow, prepareItems = (items) => items) {
  let renderedJson;
  setInterval(async () => {
    const response = await fetch(`/api/${listName}`);
    const items = prepareItems((await response.json()).items);
    if (JSON.stringify(items) === renderedJson) return;
    renderedJson = JSON.stringify(items);
    document.getElementById(listName).replaceChildren(...items.map(createItemRow));
  }, POLL_INTERVAL_MS);
}

function updatePreviewSettings(previewSettings) {
  for (const frame of phoneFrames)
    frame.contentWindow.postMessage({ previewSettings }, previewOrigin);
}

for (const frame of phoneFrames) frame.src = previewOrigin;
document.getElementById('permission-answer').addEventListener('change', ({ target }) => {
  updatePreviewSettings({ permissionAnswer: target.value, permissionStatuses: {} });
});
document.getElementById('location').addEventListener('change', ({ target }) => {
  updatePreviewSettings({ location: target.value });
});
document.getElementById('payment-gateway').addEventListener('change', ({ target }) => {
  sendUpdate('payment-gateway', { isReachable: target.value === 'reachable' });
});
pollList('payments', createPaymentRow);
pollList('emails', (email) => createRow(email.subject, `${email.to} · ${email.text}`));
pollList('credentials', createCredentialRow);
pollList('faces', createFaceRow);
pollList('doors', createDoorRow, prepareDoors);
pollList('accounts', (account) =>
  createRow(account.phoneNumber, `${account.displayName} · ${account.description}`),
);
