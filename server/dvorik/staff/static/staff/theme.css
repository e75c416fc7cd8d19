/* The app's colour roles. unfold sets the class `dark` on the root element. */
:root {
  --background: #f5f8fb;
  --surface: #ffffff;
  --surface-variant: #ecf1f6;
  --on-surface: #0f172a;
  --on-surface-variant: #536175;
  --outline: #7c8a9e;
  --outline-variant: #e0e7ef;
  --primary: #0868b2;
  --on-primary: #ffffff;
  --primary-container: #e0f2fe;
  --success: #04704f;
  --success-container: #d7f8eb;
  --warning: #8a4b00;
  --warning-container: #fff1d0;
  --error: #bb2030;
  --error-container: #fde8e9;
  --tertiary: #5a3fc0;
  --tertiary-container: #eeeafe;
  --gradient: linear-gradient(90deg, #10a0f7, #01e8ad);
  --on-gradient: #06263a;
  --chevron: url('chevron.svg');
  --map-land: #eef1f4;
  --map-building: #d8dee6;
  --map-road: #ffffff;
  --map-major-road: #fff8e3;
  --map-park: #cdebd6;
  --map-water: #a9daf7;
}

:root.dark {
  color-scheme: dark;
  --background: #0f172a;
  --surface: #1e293b;
  --surface-variant: #2a374c;
  --on-surface: #f1f5f9;
  --on-surface-variant: #a9b7ca;
  --outline: #7c8ca3;
  --outline-variant: #334155;
  --primary: #62c6ff;
  --on-primary: #06263a;
  --primary-container: #123a5a;
  --success: #5eeac0;
  --success-container: #0e4039;
  --warning: #fbc84a;
  --warning-container: #443515;
  --error: #fda0a0;
  --error-container: #4c222e;
  --tertiary: #c7b9ff;
  --tertiary-container: #342d62;
  --map-land: #131c2e;
  --map-building: #222f47;
  --map-road: #2a374e;
  --map-major-road: #3a4862;
  --map-park: #143833;
  --map-water: #16456b;
}

body {
  background: var(--background);
  color: var(--on-surface);
  overflow-wrap: break-word;
}

h1 {
  min-width: 0;
  font-size: clamp(1.375rem, 6vw, 1.75rem);
  font-weight: 700;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

h2,
summary {
  font-size: 1rem;
  font-weight: 700;
}

h3 {
  margin-bottom: 6px;
  color: var(--on-surface-variant);
  font-size: 0.8125rem;
  font-weight: 600;
}

hr {
  border-color: var(--outline-variant);
}

button:enabled,
summary {
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.material-symbols-outlined {
  flex: none;
  font-size: 20px;
}

/* Each role colours a chip, a notice or an icon tile. */
.neutral {
  background: var(--surface-variant);
  color: var(--on-surface-variant);
}

.primary {
  background: var(--primary-container);
  color: var(--primary);
}

.success {
  background: var(--success-container);
  color: var(--success);
}

.warning {
  background: var(--warning-container);
  color: var(--warning);
}

.error {
  background: var(--error-container);
  color: var(--error);
}

.tertiary {
  background: var(--tertiary-container);
  color: var(--tertiary);
}
