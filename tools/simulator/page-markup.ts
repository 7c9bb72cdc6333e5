import type { Control, Field } from './control';
import { CONTROL_GROUPS } from './controls';

export const SIMULATOR_PATH = '/simulator';

const options = (values: readonly string[]): string =>
  values.map((value) => `<option>${value}</option>`).join('');

function inputMarkup(field: Field, id: string): string {
  const identity = `id="${id}" name="${field.name}"`;
  switch (field.kind) {
    case 'number':
      return `<input ${identity} type="number" required min="${field.min}" max="${field.max}" value="${field.initial}">`;
    case 'text':
      return `<input ${identity} list="${id}-list" ${field.optional ? '' : 'required'} value="${field.initial ?? ''}">
        <datalist id="${id}-list">${options(field.suggestions ?? [])}</datalist>`;
    case 'choice':
      return `<select ${identity}>${options(field.choices)}</select>`;
  }
}

function formMarkup({ id, button, fields = [] }: Control): string {
  const inputs = fields.map((field) => {
    const inputId = `${id}-${field.name}`;
    return `<div><label for="${inputId}">${field.label}</label>${inputMarkup(field, inputId)}</div>`;
  });
  return `<form method="post" action="${SIMULATOR_PATH}/controls/${id}" autocomplete="off">${inputs.join('')}<button>${button}</button></form>`;
}

const sections = Object.entries(CONTROL_GROUPS).map(
  ([heading, controls]) =>
    `<section><h2>${heading}</h2><div class="controls">${controls.map(formMarkup).join('')}</div></section>`,
);

/** Made of constants only, so nothing needs escaping. The script fills in the robot's state as text. */
export const PAGE_MARKUP = `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Simulated robot</title>
    <link rel="stylesheet" href="${SIMULATOR_PATH}/page.css">
    <script type="module" src="${SIMULATOR_PATH}/page.js"></script>
  </head>
  <body>
    <header><h1>Simulated robot</h1><a href="/" target="_blank">Open the app</a></header>
    <main>
      <section><h2>Now</h2><dl id="readings"></dl></section>
      ${sections.join('')}
      <p id="outcome" role="status"></p>
    </main>
  </body>
</html>`;
