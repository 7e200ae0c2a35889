.button,
.text-button,
.icon-button,
.pill {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: 44px;
  min-height: 44px;
  font-weight: 600;
  text-align: center;
  transition:
    scale 160ms,
    background-color 160ms;
}
:is(.button, .text-button, .icon-button, .pill):active {
  scale: 0.96;
  transition-duration: 120ms;
}

.button,
.icon-button,
.pill {
  background-color: var(--surface-raised);
}
:is(.button, .icon-button, .pill):where(:hover) {
  background-color: var(--control);
}

.button {
  min-height: 48px;
  padding: 8px 20px;
  border-radius: 10px;
  font-size: 1rem;
}
.button.compact {
  min-height: 44px;
  padding-inline: 16px;
  font-size: 0.875rem;
  white-space: nowrap;
}
.button.selected .icon {
  color: var(--accent);
}
.button.danger {
  background-color: var(--danger);
  color: var(--on-accent);
}

.text-button {
  color: var(--accent);
  font-size: 0.875rem;
  white-space: nowrap;
}
.text-button:hover {
  text-decoration: underline;
  text-underline-offset: 3px;
}

/* Transparent borders extend the target to 44px around a smaller shape. */
.icon-button {
  flex: none;
  border: 3px solid transparent;
  border-radius: 50%;
  background-clip: padding-box;
  font-size: 15px;
  vertical-align: middle;
}
.icon-button.plain:not(:hover) {
  background-color: transparent;
  color: var(--text-muted);
}
.icon-button.unchecked {
  color: var(--text-muted);
}

.pill {
  flex: none;
  padding-inline: 15px;
  border-block: 4px solid transparent;
  border-radius: 18px / 22px;
  background-clip: padding-box;
  font-size: 0.875rem;
  font-variant-numeric: tabular-nums;
  outline-offset: 0;
}

.primary,
.pill[aria-current],
.pill[aria-pressed='true'] {
  background-color: var(--accent);
  color: var(--on-accent);
}
.primary:hover {
  background-color: color-mix(in srgb, var(--accent), var(--text) 18%);
}

.pills {
  display: flex;
  flex-wrap: wrap;
  gap: 0 6px;
}
.tabs {
  position: relative;
  display: flex;
  gap: 0 8px;
  margin-inline: calc(var(--gutter) * -1);
  padding: 2px var(--gutter);
  overflow-x: auto;
  scrollbar-width: none;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 6px;
}
.chip {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 4px;
  max-width: 100%;
  padding: 2px 7px;
  border-radius: 5px;
  background: var(--surface-raised);
  color: var(--text);
  font-size: 0.75rem;
  font-weight: 600;
  line-height: 1.42;
}
.chip .icon {
  color: var(--text-muted);
}
.chip.accent {
  background: var(--accent);
  color: var(--on-accent);
}
.chip.amber {
  background: var(--amber);
  color: var(--on-amber);
}

.tile {
  display: grid;
  flex: none;
  place-content: center;
  min-width: 56px;
  min-height: 56px;
  padding: 4px 6px;
  border-radius: 7px;
  background: var(--surface-raised);
  color: var(--text-muted);
  font-size: 0.75rem;
  line-height: 1.15;
  text-align: center;
}
.tile strong {
  font-size: 1.375rem;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}

.menu {
  position: relative;
}
.menu summary::-webkit-details-marker {
  display: none;
}
.menu > div {
  position: absolute;
  right: 0;
  z-index: 3;
  width: max-content;
  padding: 6px;
  border-radius: 16px;
  background: var(--surface-raised);
}
.menu .button {
  justify-content: start;
  width: 100%;
}

@media (max-width: 359.98px) {
  .pills .pill {
    padding-inline: 12px;
  }
  .wrapping > .button {
    flex: auto;
    margin-top: 4px;
  }
}

@media (min-width: 47.5em) {
  .tabs {
    flex-wrap: wrap;
    margin-inline: 0;
    padding-inline: 0;
    overflow: visible;
  }
}
