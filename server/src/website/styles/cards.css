.cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, max(20.5rem, 40%)), 1fr));
  gap: 12px;
}
.cards + .shelf {
  margin-top: 12px;
}

/* Text on artwork is light in both themes, so base.css gives a card the dark theme's colors. */
.backdrop-card {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  align-content: end;
  gap: 12px;
  min-height: calc(100px + 6rem);
  padding: 14px;
  color: var(--text);
  isolation: isolate;
}
.rows .backdrop-card {
  grid-row: span 2;
  min-height: calc(72px + 6rem);
}
.backdrop-card-artwork {
  position: absolute;
  inset: 0;
  z-index: -1;
  overflow: hidden;
  border-radius: 16px;
  background: var(--surface-raised);
}
.backdrop-card-artwork img {
  position: absolute;
  min-width: 100%;
  max-width: 100%;
  min-height: 100%;
  max-height: 100%;
  object-fit: cover;
  transition: scale 320ms;
}
.backdrop-card:hover .backdrop-card-artwork img:not(.blurred) {
  scale: 1.03;
}
.backdrop-card-artwork .blurred {
  opacity: 0.62;
  filter: blur(28px);
  scale: 1.4;
}
.backdrop-card-artwork .icon {
  position: absolute;
  top: 8%;
  right: 7%;
  color: var(--control);
  font-size: 132px;
  rotate: -10deg;
}
/* Dark enough behind the text for a white image. */
.backdrop-card-artwork::after {
  position: absolute;
  inset: 0;
  background: linear-gradient(
    to top,
    color-mix(in srgb, var(--surface) 95%, transparent),
    color-mix(in srgb, var(--surface) 62%, transparent) 5.5rem,
    transparent 11rem
  );
  content: '';
}
.backdrop-card .chips {
  order: -1;
}
.backdrop-card h3 {
  font-size: 1.25rem;
  font-weight: 700;
}
.backdrop-card .metadata {
  color: var(--text);
}
.backdrop-card .card-link::after {
  z-index: 1;
  border-radius: 16px;
}
.backdrop-card .artwork {
  width: 92px;
  border-radius: 10px;
}

.done-badge {
  position: absolute;
  right: 6px;
  bottom: 6px;
  display: grid;
  place-items: center;
  width: 24px;
  height: 24px;
  border-radius: 50%;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 12px;
}

@media (min-width: 47.5em) {
  .cards .backdrop-card {
    min-height: 280px;
    padding: 20px;
  }
  .cards .artwork {
    width: 160px;
  }
  .cards + .shelf {
    margin-top: 20px;
  }
}
