/* The app's palette, type sizes and radii. */
:root {
  color-scheme: dark;
  --ground: #0b0d14;
  --card: #141826;
  --raised: #1a1f31;
  --text: #f4f6ff;
  --secondary: #a8abb7;
  --accent: #7352ff;
  --accent-ink: #a390ff;
  --good: #2ee58f;
  --warning: #ffb020;
  --bad: #ff5c7a;
  --underline: #666a79;
  --on-button: #0b0d14;
  --bezel: #262b3f;
  --border: color-mix(in srgb, var(--text) 11%, transparent);
  --wash: color-mix(in srgb, var(--accent) 14%, transparent);
}

:root[data-theme="light"] {
  color-scheme: light;
  --ground: #f2f4f7;
  --card: #ffffff;
  --raised: #f2f4f7;
  --text: #0f282f;
  --secondary: #41555b;
  --accent: #5b2eff;
  --accent-ink: #5b2eff;
  --good: #22784a;
  --warning: #8a5208;
  --bad: #c72323;
  --underline: #808e93;
  --on-button: #ffffff;
  --bezel: #1a1f31;
  --wash: color-mix(in srgb, var(--accent) 9%, transparent);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background:
    radial-gradient(circle at calc(100% - 90px) -70px, var(--wash) 299px, transparent 300px) no-repeat,
    var(--ground);
  color: var(--text);
  font:
    0.9375rem/1.45 -apple-system,
    "Segoe UI",
    Roboto,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}

h1,
h2,
h3 {
  font-weight: 500;
  line-height: 1.2;
}

h1 {
  font-size: 1.75rem;
  font-weight: 600;
}

h2 {
  font-size: 1.125rem;
}

h3 {
  font-size: 0.9375rem;
}

ul {
  list-style: none;
  padding: 0;
}

:focus-visible {
  outline: 2px solid var(--accent-ink);
  outline-offset: 2px;
}

.hint {
  color: var(--secondary);
  font-size: 0.8125rem;
}

.problem {
  color: var(--bad);
  font-size: 0.8125rem;
}

.card {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--card);
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.row > :is(.grow, h2) {
  flex: 1;
}

.badge {
  padding: 3px 10px;
  border-radius: 99px;
  background: var(--wash);
  color: var(--accent-ink);
  font-size: 0.75rem;
  font-weight: 500;
}

.pill {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 99px;
  background: var(--raised);
  color: inherit;
  font: inherit;
  font-size: 0.8125rem;
  font-weight: 500;
  text-decoration: none;
  overflow-wrap: normal;
  cursor: pointer;
}

.pill:hover {
  border-color: var(--accent-ink);
}

.pill:is(:active, :disabled) {
  opacity: 0.6;
}

.pill.main {
  background: var(--text);
  color: var(--on-button);
  font-size: 0.9375rem;
  font-weight: 600;
}

.pill.quiet {
  padding: 0 10px;
  border-color: transparent;
  background: none;
  color: var(--accent-ink);
}

.pill.quiet:hover {
  background: var(--wash);
}
