@font-face {
  font-family: 'Barlow Condensed';
  font-weight: 700;
  font-display: swap;
  src: url('fonts/barlow-condensed-700.woff2');
}

@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/inter-400.woff2');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/inter-600.woff2');
}

/* The colors are those of the app's src/core/theme/colors.ts. */
:root {
  --background: #faf7f2;
  --card: #ffffff;
  --control-background: #f0ebe2;
  --border: #e2dbcf;
  --text: #1a1714;
  --text-secondary: #675f53;
  --accent: #c42f0e;
  --on-accent: #ffffff;
  --error: #b3203a;
  --display-font: 'Barlow Condensed', sans-serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #121110;
    --card: #1d1b19;
    --control-background: #292623;
    --border: #36322d;
    --text: #f6f1e8;
    --text-secondary: #b3aa9c;
    --accent: #ff5a36;
    --on-accent: #160805;
    --error: #ff8a93;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

/* Layout */

body {
  display: flex;
  flex-direction: column;
  max-width: 40rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 1.25rem 1rem;
  background: var(--background);
  color: var(--text);
  font: 400 0.9375rem/1.55 Inter, sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  font: 700 1.5rem/1 var(--display-font);
  text-transform: uppercase;
}

header img {
  border-radius: 0.625rem;
}

main {
  flex: 1;
  padding: 2rem 0;
}

nav {
  display: flex;
  flex-wrap: wrap;
  gap: 0 1.5rem;
  border-top: 1px solid var(--border);
  padding-top: 0.5rem;
}

nav a {
  padding: 0.75rem 0;
  color: var(--text-secondary);
  font-weight: 600;
  text-decoration: none;
}

.card {
  margin: 1rem 0;
  border: 1px solid var(--border);
  border-radius: 1.5rem;
  padding: 1.25rem;
  background: var(--card);
}

/* Text */

h1,
h2 {
  font: 700 2.75rem/1.05 var(--display-font);
  text-transform: uppercase;
}

h2 {
  margin-top: 2rem;
  font-size: 1.5rem;
}

p,
li {
  margin-top: 0.625rem;
}

ul {
  padding-left: 1.25rem;
}

a,
::marker {
  color: var(--accent);
}

strong,
dt {
  color: var(--text);
  font-weight: 600;
}

dd,
.secondary {
  color: var(--text-secondary);
}

dd + dt {
  margin-top: 0.875rem;
  border-top: 1px solid var(--border);
  padding-top: 0.875rem;
}

/* Forms */

label {
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

input,
button {
  width: 100%;
  min-height: 3.5rem;
  margin-top: 0.5rem;
  border: 0;
  border-radius: 1.125rem;
  padding: 0 1rem;
  background: var(--control-background);
  color: var(--text);
  font: inherit;
  /* iOS zooms in on a field with smaller text. */
  font-size: 1rem;
}

input {
  border: 1px solid var(--border);
}

input::placeholder {
  color: var(--text-secondary);
}

input:focus-visible {
  outline-offset: -1px;
}

input[aria-invalid] {
  border-color: var(--error);
  outline-color: var(--error);
}

input.code {
  font: 700 1.875rem var(--display-font);
  letter-spacing: 0.3em;
  text-align: center;
}

button {
  font-weight: 600;
  cursor: pointer;
}

button:active {
  opacity: 0.85;
}

button.primary {
  margin-top: 1rem;
  background: var(--accent);
  color: var(--on-accent);
}

.error {
  display: flex;
  gap: 0.5rem;
  color: var(--error);
  font-size: 0.8125rem;
}

.error svg {
  flex: none;
  width: 1rem;
  height: 1.25rem;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-width: 2;
}
