:root,
.backdrop-card {
  color-scheme: dark;
  --background: #06151e;
  --surface: #0d222e;
  --surface-raised: #15303f;
  --control: #24485c;
  --text: #eaf4f9;
  --text-muted: #9db7c5;
  --accent: #58cff0;
  --on-accent: #06151e;
  --amber: #ffb938;
  --on-amber: #06151e;
  --danger: #ff7a6b;
  --switch-thumb: #ffffff;
  --gutter: 16px;
  --tab-bar-height: 0px;
}

:root[data-theme='light'] {
  color-scheme: light;
  --background: #f2f6f8;
  --surface: #ffffff;
  --surface-raised: #e1ecf1;
  --control: #c3d6e0;
  --text: #09202c;
  --text-muted: #4c6775;
  --accent: #086c8c;
  --on-accent: #ffffff;
  --danger: #c0261b;
}

*,
::before,
::after {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

html {
  background: var(--background);
  scroll-padding-bottom: calc(var(--tab-bar-height) + 88px);
  -webkit-text-size-adjust: 100%;
}

body {
  color: var(--text);
  font:
    400 0.9375rem/1.47 'Archivo Variable',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

h1 {
  font-size: clamp(1.75rem, 1.2rem + 2vw, 2.75rem);
  font-weight: 800;
  line-height: 1.12;
  letter-spacing: -0.02em;
  white-space: pre-line;
}
h2 {
  font-size: 1.25rem;
  font-weight: 700;
  line-height: 1.3;
  letter-spacing: -0.01em;
}
h3,
.label {
  font-size: 1rem;
  font-weight: 600;
  line-height: 1.31;
}
.label {
  white-space: pre-line;
}
strong {
  color: var(--text);
  font-weight: 600;
}
ul,
ol {
  list-style: none;
}
img {
  display: block;
}
a {
  color: inherit;
  text-decoration: none;
}
p a {
  text-decoration: underline;
  text-underline-offset: 3px;
}
button,
input,
select {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}
button,
select,
summary {
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.icon {
  flex: none;
  width: 1.2em;
  height: 1.2em;
}
.lead {
  color: var(--text-muted);
  font-size: 1rem;
  line-height: 1.5;
}
.metadata,
.footnote,
.overline {
  color: var(--text-muted);
  font-size: 0.8125rem;
  line-height: 1.39;
  font-variant-numeric: tabular-nums;
}
.metadata {
  display: flex;
  align-items: center;
  gap: 6px;
  min-width: 0;
}
.footnote {
  margin-top: 12px;
}
.footnote.centered {
  margin-top: 20px;
  text-align: center;
}
.truncated {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

@media (min-width: 47.5em) {
  :root {
    --gutter: 32px;
  }
  h2 {
    font-size: 1.375rem;
  }
  .overline {
    font-size: 0.9375rem;
  }
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after {
    animation: none !important;
    transition: none !important;
  }
}

@media (forced-colors: active) {
  button,
  input,
  select,
  .button,
  .switch::before,
  .switch::after {
    border: 1px solid;
  }
  [aria-current],
  [aria-pressed='true'] {
    text-decoration: underline;
  }
  .unchecked .icon {
    visibility: hidden;
  }
}
