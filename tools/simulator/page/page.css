:root {
  color-scheme: light dark;
  --page: #eef1f4;
  --card: #ffffff;
  --outline: #d5dae1;
  --text: #1d2126;
  --secondary: #4b535e;
  --blue: #175cb0;
  --red: #b3210e;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #14181c;
    --card: #1d2126;
    --outline: #ffffff26;
    --text: #e8eaed;
    --secondary: #b4bac3;
    --blue: #7db8f8;
    --red: #ff7a70;
  }
}
* {
  box-sizing: border-box;
}
body {
  max-width: 1280px;
  margin: 0 auto;
  padding: 16px 16px 80px;
  background: var(--page);
  color: var(--text);
  font:
    14px/1.4 system-ui,
    sans-serif;
}
header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-bottom: 8px;
}
h1 {
  margin: 0;
  font-size: 22px;
}
h2 {
  margin: 0 0 10px;
  font-size: 15px;
}
a {
  padding: 12px 0;
  color: var(--blue);
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(380px, 100%), 1fr));
  gap: 10px;
}
section {
  padding: 14px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--card);
}
dl {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 4px 16px;
  margin: 0;
}
dt,
label {
  color: var(--secondary);
  font-size: 13px;
}
dd {
  margin: 0;
  font:
    13px/1.4 ui-monospace,
    monospace;
  overflow-wrap: anywhere;
}
.controls,
form {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 10px;
}
form {
  flex: 1 1 45%;
}
form:has(label) {
  flex-basis: 100%;
}
form > * {
  flex: 1 1 45%;
}
input,
select,
button {
  width: 100%;
  min-height: 44px;
  padding: 0 10px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--page);
  color: inherit;
  font: inherit;
}
button {
  border-color: #4d9cf599;
  background: #4d9cf52e;
  font-weight: 600;
  cursor: pointer;
}
button:active {
  scale: 0.97;
}
#outcome {
  position: fixed;
  bottom: 16px;
  left: 50%;
  margin: 0;
  translate: -50%;
  pointer-events: none;
}
#outcome:not(:empty) {
  padding: 10px 16px;
  border: 1px solid;
  border-radius: 12px;
  background: var(--card);
  color: var(--blue);
}
#outcome.failed {
  color: var(--red);
}
