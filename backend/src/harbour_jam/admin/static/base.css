/* The colours are those of the app's theme. */
:root { color-scheme: dark;
  --background-base: #000000; --background-card: #1c1c1e; --background-raised: #2c2c2e;
  --outline-subtle: #3a3a3c; --outline-control: #7c7c82;
  --content-primary: #ffffff; --content-secondary: #b4b4ba; --content-tertiary: #98989f;
  --accent: #ff6978; --accent-container: #3a2429; --on-accent: #1a0508;
  --status-success: #4cd964; --success-container: #1f3524; --status-warning: #ffb340; --warning-container: #3a2e1b;
  --status-error: #ff6b5e; --error-container: #3b2220; --status-info: #64b5ff; --info-container: #1d2e40; --rating-star: #ffd60a; }

* { box-sizing: border-box; margin: 0; padding: 0; }

[hidden] { display: none !important; }

body { background: var(--background-base); color: var(--content-primary); font: 0.9375rem/1.45 -apple-system, BlinkMacSystemFont, 'Segoe UI', Inter, Roboto, sans-serif; overflow-wrap: break-word; }

h1, h2 { font-size: 1.5rem; line-height: 1.3; }

h3 { font-size: 1.0625rem; }

strong { font-weight: 600; }

a { color: inherit; text-decoration: none; }

ol, ul { list-style: none; }

hr { border: 0; border-top: 1px solid var(--outline-subtle); }

button, summary { border: 0; background: none; font: inherit; cursor: pointer; }

input, select { width: 100%; min-height: 44px; padding: 0 12px; border: 1px solid var(--outline-control); border-radius: 10px; background: var(--background-card); color: var(--content-primary); font: inherit; font-size: 1rem; font-weight: 400; }

select { padding-right: 36px; background: var(--background-card) url('chevron.svg') no-repeat right 10px center; appearance: none; }

input[type='checkbox'] { flex: none; width: 22px; min-height: 22px; accent-color: var(--accent); }

::placeholder { color: var(--content-tertiary); }

:focus-visible { outline: 2px solid var(--content-primary); outline-offset: 2px; }

input:focus-visible, select:focus-visible { outline-color: var(--accent); outline-offset: -1px; }

table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }

th, td { padding: 10px 12px; text-align: start; }

th { color: var(--content-secondary); font-size: 0.8125rem; font-weight: 600; }

td { border-top: 1px solid var(--outline-subtle); }

td:last-child { overflow-wrap: anywhere; }

.secondary, .caption { color: var(--content-secondary); }

.caption { font-size: 0.8125rem; }

.display { font-size: 2rem; font-weight: 800; line-height: 1.2; }

.price { color: var(--accent); font-weight: 800; }

.stars { color: var(--rating-star); }

.user-text { white-space: pre-wrap; overflow-wrap: anywhere; }
