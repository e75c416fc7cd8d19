@font-face {
  font-family: Nunito;
  font-weight: 600;
  font-display: swap;
  src: url('nunito-600.woff2');
}
@font-face {
  font-family: Nunito;
  font-weight: 800;
  font-display: swap;
  src: url('nunito-800.woff2');
}

/* The colours are the app's tokens. */
:root {
  color-scheme: light dark;
  --background: #f5f8fb;
  --surface: #fff;
  --surface-variant: #ecf1f6;
  --text: #0f172a;
  --muted: #536175;
  --outline: #7c8a9e;
  --divider: #e0e7ef;
  --primary: #0868b2;
  --primary-container: #e0f2fe;
  --warning: #8a4b00;
  --warning-container: #fff1d0;
  --error: #bb2030;
  --error-container: #fde8e9;
  --on-error: #fff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f172a;
    --surface: #1e293b;
    --surface-variant: #2a374c;
    --text: #f1f5f9;
    --muted: #a9b7ca;
    --outline: #7c8ca3;
    --divider: #334155;
    --primary: #62c6ff;
    --primary-container: #123a5a;
    --warning: #fbc84a;
    --warning-container: #443515;
    --error: #fda0a0;
    --error-container: #4c222e;
    --on-error: #06263a;
  }
}

* {
  box-sizing: border-box;
}

[hidden] {
  display: none !important;
}

body {
  max-width: 720px;
  margin: 0 auto;
  padding: 0 16px;
  background: var(--background);
  color: var(--text);
  font:
    600 1rem/1.55 Nunito,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

body.narrow {
  max-width: 560px;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  padding: 12px 0;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: clamp(1.125rem, 5.6vw, 1.375rem);
  font-weight: 800;
}

a {
  color: var(--primary);
  font-weight: 800;
}

nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
}

nav a {
  padding: 11px clamp(10px, 3vw, 14px);
  border-radius: 22px;
  font-size: 0.875rem;
  text-decoration: none;
}

nav a[aria-current] {
  background: var(--primary-container);
}

main {
  padding: clamp(20px, 6vw, 40px);
  border: 1px solid var(--divider);
  border-radius: 24px;
  background: var(--surface);
}

h1 {
  margin: 0 0 8px;
  font-size: clamp(1.25rem, 6.5vw, 2rem);
  font-weight: 800;
  line-height: 1.2;
}

h2 {
  margin: 28px 0 8px;
  outline: none;
  font-size: 1.125rem;
  font-weight: 800;
}

strong {
  font-weight: 800;
}

ul {
  margin: 0;
  padding-left: 20px;
}

li + li {
  margin-top: 8px;
}

.step {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}

.step :is(p, h2) {
  margin: 0;
}

label {
  margin: 8px 0 -6px;
  font-size: 0.875rem;
  font-weight: 800;
}

input {
  width: 100%;
  min-height: 56px;
  padding: 0 14px;
  border: 1px solid var(--outline);
  border-radius: 14px;
  background: none;
  color: inherit;
  font:
    800 1.125rem Nunito,
    sans-serif;
}

input::placeholder {
  color: var(--muted);
  font-weight: 600;
}

:is(a, button, input):focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}

input:focus-visible {
  outline-offset: -1px;
}

button,
.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 8px 16px;
  text-align: center;
  border: 0;
  border-radius: 26px;
  background: var(--surface-variant);
  color: var(--text);
  font:
    800 1.0625rem Nunito,
    sans-serif;
  text-decoration: none;
  cursor: pointer;
}

:is(button:enabled, .button):active {
  scale: 0.97;
}

button:disabled {
  color: var(--muted);
  cursor: default;
}

[aria-busy='true'] button {
  opacity: 0.6;
  cursor: progress;
}

.plain {
  min-height: 44px;
  background: none;
  color: var(--primary);
}

.primary {
  margin-top: 8px;
  background: linear-gradient(90deg, #10a0f7, #01e8ad);
  color: #06263a;
}

.danger {
  margin-top: 8px;
  background: var(--error);
  color: var(--on-error);
}

.notice {
  padding: 12px 14px;
  border-radius: 14px;
  font-size: 0.9375rem;
  line-height: 1.35;
}

.error {
  background: var(--error-container);
  color: var(--error);
}

.warning {
  background: var(--warning-container);
  color: var(--warning);
}

.muted,
.hint {
  margin: 0;
  color: var(--muted);
}

.hint {
  margin-top: 12px;
  font-size: 0.875rem;
  text-align: center;
}

.entered-phone {
  color: var(--text);
  white-space: nowrap;
}

.outcome {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  text-align: center;
}

.outcome img {
  width: min(280px, 80%);
  height: auto;
  margin: 0 auto 8px;
}

.outcome :is(h1, h2) {
  margin: 0;
  font-size: clamp(1.25rem, 6.5vw, 1.75rem);
  line-height: 1.2;
}

/* An outcome has its own heading, so the page's stays for screen readers only. */
main > h1:has(~ .outcome:not([hidden])) {
  position: absolute;
  opacity: 0;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 12px 0;
  padding: 0;
  list-style: none;
}

.chips li {
  margin: 0;
  padding: 4px 12px;
  border-radius: 16px;
  background: var(--surface-variant);
  font-size: 0.8125rem;
}

.prices {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 32px;
  margin: 16px 0;
  padding-top: 16px;
  border-top: 1px solid var(--divider);
}

.prices dt {
  color: var(--muted);
  font-size: 0.8125rem;
}

.prices dd {
  margin: 0;
  font-size: 1.375rem;
  font-weight: 800;
  line-height: 1.25;
}

.cover {
  width: 100%;
  aspect-ratio: 3 / 2;
  margin-bottom: 12px;
  border-radius: 14px;
  object-fit: cover;
}

footer {
  padding: 16px 0;
  color: var(--muted);
  font-size: 0.875rem;
  text-align: center;
}
