.import-columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 22rem), 1fr));
  align-items: start;
  gap: 12px;
}
.import-columns .panel {
  margin-top: 0;
}
.field [type='file'] {
  padding: 20px 14px;
  cursor: pointer;
}
::file-selector-button {
  min-height: 44px;
  margin-right: 12px;
  padding-inline: 16px;
  border: 0;
  border-radius: 10px;
  background: var(--control);
  color: inherit;
  font: inherit;
  font-weight: 600;
}
.field textarea {
  padding: 12px 14px;
  border: 0;
  border-radius: 10px;
  background: var(--surface-raised);
  color: inherit;
  font: inherit;
  font-size: 1rem;
  outline-offset: -2px;
  resize: vertical;
}

.import-progress {
  text-align: left;
}
.import-progress .metadata {
  justify-content: space-between;
}
.import-covers {
  display: grid;
  grid-template-columns: repeat(5, 1fr);
  gap: 6px;
}
.import-covers .artwork {
  width: 100%;
  aspect-ratio: 2 / 3;
}

.import-figures {
  display: flex;
  flex-wrap: wrap;
  gap: 12px clamp(24px, 6vw, 64px);
  color: var(--text-muted);
  font-size: 0.8125rem;
}
.import-figures strong {
  display: block;
  font-size: 1.75rem;
  font-weight: 800;
  font-variant-numeric: tabular-nums;
  line-height: 1.15;
}
.import-hint {
  min-height: 0;
  margin-block: 8px;
}
