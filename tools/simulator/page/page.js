const NO_SERVER = 'The server does not answer. Is it still running?';
const REFRESH_MS = 1000;

const readings = document.getElementById('readings');
const outcome = document.getElementById('outcome');

/** @type {(text: string, failed: boolean) => void} */
function report(text, failed) {
  outcome.textContent = text;
  outcome.classList.toggle('failed', failed);
}

/** Touches only what changed, so that text stays selected. @type {(label: string, value: string, row: number) => void} */
function showReading(label, value, row) {
  if (!readings.children[2 * row]) {
    readings.append(
      Object.assign(document.createElement('dt'), { textContent: label }),
      document.createElement('dd'),
    );
  }
  const cell = readings.children[2 * row + 1];
  if (cell.textContent !== value) cell.textContent = value;
}

async function refresh() {
  try {
    const values = await (await fetch(new URL('readings', import.meta.url))).json();
    Object.entries(values).forEach(([label, value], row) => showReading(label, value, row));
    if (outcome.textContent === NO_SERVER) report('', false);
  } catch {
    if (outcome.textContent !== NO_SERVER) report(NO_SERVER, true);
  }
}

document.addEventListener('submit', async (event) => {
  event.preventDefault();
  const form = event.target;
  try {
    const answer = await fetch(form.action, {
      method: 'POST',
      body: new URLSearchParams(new FormData(form)),
    });
    report(await answer.text(), !answer.ok);
  } catch {
    report(NO_SERVER, true);
  }
  await refresh();
});

setInterval(refresh, REFRESH_MS);
void refresh();
