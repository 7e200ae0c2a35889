.artwork {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: 52px;
  aspect-ratio: 1;
  overflow: hidden;
  border-radius: 5px;
  background: var(--surface-raised);
  font-weight: 700;
  white-space: nowrap;
}
.artwork.poster {
  aspect-ratio: 2 / 3;
}
.artwork.round {
  background: var(--control);
  font-size: 18px;
  clip-path: circle();
}
.artwork .icon {
  width: 40%;
  height: auto;
  color: var(--text-muted);
}
/* With a width and height, an image that fails to load would draw the browser's own placeholder. */
.artwork img {
  position: absolute;
  inset: 0;
  min-width: 100%;
  max-width: 100%;
  min-height: 100%;
  max-height: 100%;
  object-fit: cover;
}

.rows {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 20.5rem), 1fr));
  gap: 8px;
}
.row,
.panel-row {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
}
.row,
.panel-row,
.scroll-target {
  scroll-margin-top: 35vh;
}
.row {
  padding: 10px 12px 10px 10px;
  border-radius: 10px;
  background: var(--surface);
  transition: background-color 160ms;
}
.row:has(.card-link:hover) {
  background: color-mix(in srgb, var(--surface), var(--surface-raised) 45%);
}
.row h3,
.row-detail {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}
.row-detail {
  -webkit-line-clamp: 2;
}
.row form {
  position: relative;
}
.row-actions {
  display: flex;
  flex-direction: column;
}
.row-text {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 3px;
  min-width: 0;
}

/* The link's target covers its whole card; a button in the card is positioned above it. */
.card-link::after {
  position: absolute;
  inset: 0;
  border-radius: 10px;
  content: '';
}
.card-link:focus-visible {
  outline: 0;
}
.card-link:focus-visible::after {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.shelf {
  display: flex;
  gap: 10px;
  margin: -4px calc(var(--gutter) * -1);
  padding: 4px var(--gutter);
  overflow-x: auto;
  scrollbar-width: none;
}
.shelf li {
  position: relative;
  display: flex;
  flex: none;
  flex-direction: column;
  gap: 2px;
  width: 7.5rem;
  transition: scale 160ms;
}
.shelf li:active {
  scale: 0.96;
  transition-duration: 120ms;
}
.shelf h3 {
  font-size: 0.875rem;
}
.shelf li:hover h3 {
  color: var(--accent);
}
.shelf-cover {
  position: relative;
  display: flex;
  align-items: end;
  margin-bottom: 6px;
}
.shelf:has(.poster) .shelf-cover {
  aspect-ratio: 2 / 3;
}
.shelf .artwork {
  width: 100%;
  border-radius: 10px;
}

.panel {
  padding: 6px 16px;
  border-radius: 16px;
  background: var(--surface);
}
.panel.stack {
  padding-block: 16px;
}
.panel + .panel,
.tabs + .panel {
  margin-top: 8px;
}
.panel-row {
  min-height: 60px;
  padding-block: 8px;
}
.panel-row.wrapping {
  flex-wrap: wrap;
  gap: 4px 8px;
}
.panel-row.wrapping .row-text {
  flex-basis: auto;
}
.panel-row > .icon {
  color: var(--text-muted);
  font-size: 0.875rem;
}
.panel-row:hover > .icon {
  color: var(--accent);
}
.panel-row .artwork {
  width: 40px;
  border-radius: 7px;
  font-size: 14px;
}
.label.danger {
  color: var(--danger);
}

.watch-prompt {
  flex-wrap: wrap;
}
.watch-prompt .row-text {
  flex: 100 1 10rem;
}
.watch-prompt-actions {
  display: grid;
  flex: 1 1 16rem;
  grid-template-columns: repeat(auto-fit, minmax(7rem, 1fr));
  gap: 8px;
}
.watch-prompt .button {
  width: 100%;
}

@media (max-width: 18em) {
  .row,
  .panel-row {
    flex-wrap: wrap;
  }
  .row-text {
    flex-basis: 60%;
  }
  .row-actions {
    flex-direction: row;
  }
}

@media (min-width: 47.5em) {
  .rows {
    gap: 12px;
  }
  .row {
    gap: 14px;
    padding: 12px 14px 12px 12px;
  }
  .row .artwork {
    width: 64px;
  }
  .shelf {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(9.5rem, 1fr));
    gap: 24px 16px;
    margin: 0;
    padding: 0;
    overflow: visible;
  }
  .shelf li {
    width: auto;
  }
  .shelf h3 {
    font-size: 1rem;
  }
  .panel {
    padding: 8px 20px;
  }
  .panel.stack {
    padding-block: 20px;
  }
}
