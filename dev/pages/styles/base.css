@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('/fonts/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('/fonts/600SemiBold/Inter_600SemiBold.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 800;
  src: url('/fonts/800ExtraBold/Inter_800ExtraBold.ttf');
}

:root {
  color-scheme: light dark;
  --background: light-dark(#f4f7f9, #101418);
  --surface: light-dark(#ffffff, #151c22);
  --surface-raised: light-dark(#e9eff3, #1e2830);
  --border: light-dark(#d9e1e7, #26313a);
  --text: light-dark(#101418, #f7fafc);
  --text-muted: light-dark(#5a6873, #8a98a3);
  --accent: light-dark(#0369a1, #7dd3fc);
  --accent-soft: light-dark(#dff1fc, #16303d);
  --on-accent: light-dark(#ffffff, #0a1117);
  --danger: light-dark(#b91c1c, #f87171);
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    15px/1.4 Inter,
    system-ui,
    sans-serif;
}

h1 {
  font-size: 26px;
  font-weight: 800;
  letter-spacing: -0.02em;
}

strong {
  font-weight: 600;
}

small {
  color: var(--text-muted);
  font-size: 12px;
}

label {
  display: grid;
  gap: 4px;
  font-size: 13px;
  font-weight: 600;
}

input,
select,
button {
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

input,
select {
  width: 100%;
  font-size: 16px;
  font-weight: 400;
}

button {
  cursor: pointer;
  font-weight: 600;
}

button:hover {
  border-color: var(--accent);
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}

.primary {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}

.card {
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
}

.label {
  color: var(--text-muted);
  font-size: 11px;
  font-weight: 800;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
