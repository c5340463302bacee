.stack { display: flex; flex-direction: column; gap: 12px; min-width: 0; }

.stack.tight { gap: 8px; }

.row { display: flex; align-items: center; gap: 12px; }

.wraps { flex-wrap: wrap; }

.grows { flex: 1 1 auto; min-width: 0; }

.actions { display: flex; flex-wrap: wrap; align-items: end; gap: 8px; }

.actions .button { flex-grow: 1; max-width: 100%; }

.actions .field { flex: 99 1 200px; }

.actions select { flex-grow: 99; width: 200px; }

.centered { justify-content: center; gap: 24px; max-width: 420px; min-height: 100dvh; margin: auto; padding: 16px; }

.centered .wordmark { text-align: center; }

.centered .card { gap: 16px; padding: 24px; }

.sidebar { display: flex; flex-direction: column; gap: 16px; padding: 16px; border-bottom: 1px solid var(--outline-subtle); }

.sidebar > nav { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(176px, 48%), 1fr)); gap: 4px; }

.sidebar > nav a { display: flex; align-items: center; gap: 10px; min-height: 44px; padding: 0 10px; border-radius: 12px; color: var(--content-secondary); font-weight: 600; }

.sidebar > nav a:hover { background: var(--background-card); }

.sidebar > nav a[aria-current] { background: var(--accent-container); color: var(--accent); }

.account { padding: 16px; border-top: 1px solid var(--outline-subtle); }

.shortcuts { display: none; }

.queue, .detail { padding: 24px 16px; }

.detail { gap: 16px; outline: none; container-type: inline-size; }

.detail .state { margin: auto; }

.columns { display: grid; grid-template-columns: minmax(0, 1fr); align-items: start; gap: 12px; max-width: 1200px; }

.skip-link { position: absolute; top: 8px; left: 8px; }

.skip-link:not(:focus) { transform: translateY(-200%); }

#offline-banner { position: fixed; z-index: 1; top: 12px; right: 12px; margin-left: 12px; }

@container (width >= 680px) {
  .columns { grid-template: auto 1fr / minmax(0, 4fr) minmax(0, 3fr); }

  .spans-rows { grid-row: span 2; }
}

@container (width < 680px) {
  thead { display: none; }

  tr { display: flex; flex-wrap: wrap; align-items: baseline; gap: 2px 12px; padding: 10px 0; }

  tr + tr { border-top: 1px solid var(--outline-subtle); }

  td { padding: 0; border: 0; }

  td:first-child, td:last-child { flex-basis: 100%; }
}

@media (width < 400px) { .sidebar .icon { display: none; } }

@media (width >= 900px) {
  .shell { display: grid; grid-template: minmax(0, 1fr) auto / 240px minmax(0, 1fr); height: 100dvh; }

  .shell > main { grid-row: span 2; }

  .split { display: grid; grid-template: 100dvh / min(360px, 40%) minmax(0, 1fr); }

  .sidebar, .queue, .detail { overflow-y: auto; }

  .sidebar, .account, .queue { border-right: 1px solid var(--outline-subtle); }

  .sidebar { gap: 24px; padding-top: 24px; border-bottom: 0; }

  .sidebar > nav { grid-template-columns: minmax(0, 1fr); }

  .account { border-top: 0; }

  .shortcuts { display: block; }

  .detail { padding: 24px; }
}
