.wordmark { font-size: 1.25rem; font-weight: 800; }

.wordmark span { color: var(--accent); }

.wordmark small { display: block; color: var(--content-secondary); font-size: 0.8125rem; font-weight: 600; }

.icon { flex: none; width: 1.3em; height: 1.3em; fill: none; stroke: currentcolor; stroke-linecap: round; stroke-linejoin: round; stroke-width: 2; }

.card { padding: 16px; border-radius: 16px; background: var(--background-card); }

.button { display: flex; flex-shrink: 0; align-items: center; justify-content: center; gap: 8px; min-height: 44px; padding: 0 16px; border-radius: 12px; background: var(--accent); color: var(--on-accent); font-weight: 700; }

.button:hover, .queue-item:hover { filter: brightness(1.15); }

.button:active, [aria-busy] { opacity: 0.6; }

.button:disabled { opacity: 0.4; cursor: default; filter: none; }

.link { color: var(--accent); font-size: 0.875rem; font-weight: 600; }

.stack > .link, .row > .link { align-content: center; min-height: 44px; margin-block: -10px; }

.link:hover { text-decoration: underline; }

.field { display: grid; gap: 6px; color: var(--content-secondary); font-size: 0.8125rem; font-weight: 600; }

.code { font-size: 1.5rem; font-weight: 700; letter-spacing: 0.4em; text-align: center; }

.languages { display: flex; gap: 4px; }

.languages a { flex: auto; align-content: center; min-height: 44px; padding: 0 8px; border-radius: 999px; background: var(--background-card); font-size: 0.8125rem; font-weight: 600; text-align: center; }

.languages a[aria-current], .badge { background: var(--accent); color: var(--on-accent); }

.badge { min-width: 20px; padding: 1px 6px; border-radius: 999px; font-size: 0.75rem; font-weight: 700; text-align: center; }

kbd { padding: 1px 6px; border: 1px solid var(--outline-subtle); border-radius: 6px; font: inherit; }

.avatar, .state-icon { display: grid; flex: none; place-items: center; border-radius: 50%; }

.avatar { width: 40px; height: 40px; background: var(--background-raised); font-weight: 700; object-fit: cover; }

.two-lines { display: flex; flex-basis: 0; flex-direction: column; }

.queue-item { padding: 12px; border: 1.5px solid transparent; border-radius: 16px; background: var(--background-card); }

.queue-item[aria-current] { border-color: var(--accent); background: var(--accent-container); }

.tag, .notice { display: flex; align-items: center; font-weight: 600; }

.tag { gap: 4px; min-height: 24px; padding: 0 8px; border-radius: 8px; font-size: 0.75rem; }

.notice { gap: 8px; padding: 12px; border-radius: 12px; font-size: 0.875rem; }

.state { display: grid; justify-items: center; gap: 8px; max-width: 400px; text-align: center; }

.state-icon { width: 88px; height: 88px; margin-bottom: 8px; font-size: 2rem; }

.facts { display: grid; grid-template-columns: auto minmax(0, 1fr); align-items: baseline; gap: 6px 16px; }

.facts dt, .statistics dt { color: var(--content-secondary); font-size: 0.8125rem; }

.statistics { display: flex; padding: 10px 4px; border-radius: 12px; background: var(--background-raised); text-align: center; }

.statistics div { display: flex; flex: 1; flex-direction: column-reverse; justify-content: start; }

.statistics dd { font-size: 1.25rem; font-weight: 700; }

.timeline { display: grid; gap: 8px; padding-left: 20px; list-style: disc; }

.timeline ::marker { color: var(--accent); }

.document, .evidence-image { display: block; width: 100%; max-height: 60vh; border-radius: 10px; background: var(--background-base); object-fit: contain; }

.photos { display: grid; grid-template-columns: repeat(3, 1fr); gap: 8px; }

.photos img { display: block; width: 100%; border-radius: 10px; aspect-ratio: 4 / 3; object-fit: cover; }

.photos label { position: relative; }

.photos input { position: absolute; top: 6px; left: 6px; }

.conversation { display: grid; gap: 12px; }

.conversation li { display: grid; grid-template-columns: minmax(0, 1fr); justify-items: start; gap: 4px; margin-right: 15%; }

.conversation .from-subject { justify-items: end; margin: 0 0 0 15%; }

.from-subject > .caption { text-align: end; }

.bubble { padding: 8px 14px; border: 1.5px solid transparent; border-radius: 18px; background: var(--background-raised); }

.bubble.blocked { border: 1.5px dashed var(--status-error); background: none; }

.bubble.flagged { border-color: var(--accent); background: var(--accent-container); }

/* Tones. They come last, so that they override a component's own colours. */
.tonal { background: var(--background-raised); color: var(--content-primary); }

.neutral { background: var(--background-raised); color: var(--content-secondary); }

.success { background: var(--success-container); color: var(--status-success); }

.warning { background: var(--warning-container); color: var(--status-warning); }

.error { background: var(--error-container); color: var(--status-error); }

.info { background: var(--info-container); color: var(--status-info); }
