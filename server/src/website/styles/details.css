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

.progress {
  display: block;
  margin-bottom: 8px;
  font-size: 0.8125rem;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
}
.progress + .panel {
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

.episode-number {
  flex: none;
  min-width: 1.25rem;
  color: var(--text-muted);
  font-weight: 600;
  font-variant-numeric: tabular-nums;
}

@media (max-width: 18em) {
  .hero {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (min-width: 760px) {
  .backdrop {
    height: 520px;
  }
  .backdrop img {
    filter: blur(90px) saturate(1.5);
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
