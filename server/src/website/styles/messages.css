.message {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 10px;
  max-width: 27rem;
  margin: clamp(32px, 8vh, 88px) auto 24px;
  text-align: center;
}
.message h1 {
  font-size: clamp(1.75rem, 1.4rem + 1.2vw, 2.25rem);
}
.message h1,
.message .lead {
  text-wrap: balance;
}
.message > .button,
.message > .stack {
  margin-top: 14px;
}
.message > .stack {
  width: 100%;
}
.message > .artwork {
  width: 168px;
  margin-bottom: 10px;
  border-radius: 10px;
}

.message-icon {
  display: grid;
  place-items: center;
  width: 80px;
  height: 80px;
  margin-block: 24px 10px;
  border-radius: 50%;
  background: var(--surface-raised);
  color: var(--accent);
  font-size: 30px;
  font-weight: 700;
}
.message-icon.danger {
  color: var(--danger);
}

.cover-stack {
  display: grid;
  margin-bottom: 28px;
}
.cover-stack img {
  grid-area: 1 / 1;
  width: 104px;
  aspect-ratio: 2 / 3;
  border-radius: 10px;
  translate: 0;
}
.cover-stack img:nth-child(1) {
  translate: -76px 14px;
  rotate: -9deg;
}
.cover-stack img:nth-child(2) {
  translate: 76px 14px;
  rotate: 9deg;
}

.feature-list {
  display: grid;
  gap: 14px;
  width: 100%;
  margin-top: 12px;
  padding: 20px;
  border-radius: 16px;
  background: var(--surface);
  text-align: left;
}
.feature-list li {
  display: flex;
  gap: 12px;
}
.feature-list .icon {
  margin-top: 2px;
  color: var(--accent);
}

.notice {
  display: flex;
  gap: 10px;
  margin-top: 16px;
  padding: 12px 14px;
  border-radius: 10px;
  background: var(--surface-raised);
  font-size: 0.875rem;
}
.notice .icon {
  margin-top: 2px;
  color: var(--text-muted);
}

.toast {
  position: fixed;
  inset: auto 16px calc(var(--tab-bar-height) + 16px);
  z-index: 6;
  display: flex;
  align-items: center;
  gap: 10px;
  max-width: 26rem;
  margin-inline: auto;
  padding: 4px 4px 4px 16px;
  border-radius: 10px;
  background: var(--surface-raised);
  font-weight: 600;
  animation: toast-enter 200ms ease-out;
}
.toast > .icon {
  color: var(--accent);
}
.toast p {
  flex: 1;
  font-size: 0.875rem;
}

@keyframes toast-enter {
  from {
    translate: 0 16px;
  }
}
