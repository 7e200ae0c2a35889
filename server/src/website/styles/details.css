.backdrop {
  position: absolute;
  inset: 0 0 auto;
  z-index: -1;
  height: 340px;
  overflow: hidden;
  mask-image: linear-gradient(black 15%, transparent);
}
.backdrop img {
  width: 100%;
  height: 100%;
  object-fit: cover;
  opacity: 0.36;
  filter: blur(56px) saturate(1.5);
  scale: 1.3;
}

.hero-banner {
  position: relative;
  z-index: -1;
  height: min(56vw, 420px);
  margin-inline: calc(var(--gutter) * -1);
  overflow: hidden;
  background: var(--surface-raised);
  mask-image: linear-gradient(black 55%, transparent);
}
.hero-banner img {
  min-width: 100%;
  max-width: 100%;
  min-height: 100%;
  max-height: 100%;
  object-fit: cover;
}
.hero-banner + .hero {
  --overlap: 58px;
  margin-top: calc(var(--overlap) * -1);
}
.hero-banner + .hero .hero-text {
  padding-top: calc(var(--overlap) * 0.8);
}

.hero {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: end;
  gap: 16px;
  margin-top: 16px;
}
.hero .artwork {
  width: clamp(96px, 32vw, 124px);
  border-radius: 10px;
  font-size: 36px;
}
.hero-text {
  display: flex;
  flex-direction: column;
  align-items: start;
  gap: 6px;
  font-size: 0.8125rem;
}
.byline {
  display: flex;
  flex-wrap: wrap;
  column-gap: 0.3em;
}
.byline a[href] {
  margin-block: -13px;
  padding-block: 13px;
  color: var(--accent);
  font-weight: 600;
}
.byline a:not(:last-child)::after {
  content: ',';
}
.score {
  display: inline-flex;
  align-items: center;
  gap: 4px;
}
.score .icon {
  color: var(--text-muted);
}
.hero h1.long {
  font-size: clamp(1.125rem, 4.6vw, 2.25rem);
}
.hero-actions {
  display: flex;
  flex-wrap: wrap;
  grid-column: 1 / -1;
  gap: 8px;
}
.hero-actions > * {
  flex: auto;
  min-width: calc(50% - 4px);
}
.hero-actions .button {
  padding-inline: 12px;
  white-space: nowrap;
}
.hero-actions form .button {
  width: 100%;
}

.creator-links {
  max-width: 35rem;
}

.synopsis {
  white-space: pre-line;
}
.details .rows {
  grid-template-columns: minmax(0, 1fr);
}

.people {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-top: 16px;
  color: var(--text-muted);
  font-size: 0.875rem;
}
.people .icon {
  color: var(--accent);
}

.viewers {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 8rem), 1fr));
  align-items: end;
  column-gap: 16px;
}
.progress {
  display: block;
  margin-bottom: 8px;
  font-size: 0.8125rem;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
}
.viewers + .panel {
  margin-top: 14px;
}
progress {
  display: block;
  width: 100%;
  height: 4px;
  margin-top: 6px;
  overflow: hidden;
  border: 0;
  border-radius: 2px;
  background: var(--control);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: var(--control);
}
progress::-webkit-progress-value {
  background: var(--accent);
}
progress::-moz-progress-bar {
  background: var(--accent);
}

.episode details {
  flex: 1;
  min-width: 0;
}
.episode summary {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  cursor: pointer;
}
.episode summary::-webkit-details-marker {
  display: none;
}
.episode strong {
  font-weight: 600;
}
.episode details > p {
  margin-top: 8px;
  color: var(--text-muted);
  font-size: 0.875rem;
}
.episode .still {
  width: min(96px, 23vw);
  aspect-ratio: 16 / 9;
}
.episode .still .icon {
  width: 24px;
  color: var(--control);
}
details:not([open]) .spoiler img {
  filter: blur(8px);
  scale: 1.5;
}

.cast {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(5rem, 1fr));
  gap: 16px 8px;
  margin-bottom: 4px;
}
.cast li {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: center;
  color: var(--text-muted);
  font-size: 0.75rem;
  line-height: 1.35;
  text-align: center;
}
.cast strong {
  margin-top: 6px;
  color: var(--text);
  font-weight: 600;
}
.cast .artwork {
  width: 64px;
  color: var(--text);
  font-size: 22px;
}

@media (max-width: 18em) {
  .hero {
    grid-template-columns: minmax(0, 1fr);
  }
  .hero-banner + .hero .hero-text {
    padding-top: 0;
  }
}

@media (min-width: 47.5em) {
  .backdrop {
    height: 520px;
  }
  .backdrop img {
    filter: blur(90px) saturate(1.5);
  }
  .hero-banner {
    margin-inline: 0;
    border-radius: 16px 16px 0 0;
  }
  .hero-banner + .hero {
    --overlap: 120px;
    padding-inline: 32px;
  }
  .episode .still {
    width: 128px;
  }
  .hero {
    grid-template-rows: 1fr auto;
    gap: 22px 36px;
    margin-top: 28px;
  }
  .hero .artwork {
    grid-row: span 2;
    width: 208px;
    font-size: 64px;
  }
  .hero h1 {
    font-size: clamp(2.25rem, 4.2vw, 3.5rem);
    line-height: 1.05;
  }
  .hero-text {
    gap: 10px;
    font-size: 0.9375rem;
  }
  .hero-actions {
    grid-column: 2;
  }
  .hero-actions > * {
    flex: none;
    min-width: 0;
  }
  .hero-actions .button {
    min-width: 8.5rem;
    padding-inline: 20px;
  }
  .details {
    display: grid;
    grid-template: auto 1fr / minmax(0, 5fr) minmax(0, 6fr);
    column-gap: clamp(32px, 5vw, 64px);
    margin-top: 8px;
  }
  .details-schedule {
    grid-area: 1 / 2 / span 2;
  }
}
