.splash {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}

.splash-artwork {
  position: relative;
  flex: 1;
  min-height: 140px;
  overflow: hidden;
  mask-image: linear-gradient(black 55%, transparent);
}

.cover-grid {
  position: absolute;
  top: 50%;
  left: 50%;
  display: grid;
  grid-template-columns: repeat(6, 1fr);
  gap: 10px;
  width: max(720px, 135%);
  translate: -50% -50%;
  rotate: -8deg;
}
.cover-grid img {
  width: 100%;
  aspect-ratio: 2 / 3;
  border-radius: 10px;
  background: var(--surface);
}
.cover-grid img:nth-child(even) {
  translate: 0 35%;
}

.splash-content {
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 100%;
  max-width: 30rem;
  margin-inline: auto;
  padding: 8px 24px;
}
.splash h1 {
  font-size: clamp(2rem, 1rem + 3vw, 3.5rem);
  line-height: 1.06;
  text-wrap: balance;
}
.splash .brand {
  font-size: 1.625rem;
}
.splash .lead {
  margin-bottom: 6px;
}
.splash .legal-links {
  justify-content: center;
}

@media (min-width: 900px) {
  .splash {
    flex-direction: row-reverse;
  }
  .splash-artwork {
    mask-image: linear-gradient(to left, black 55%, transparent);
  }
  .cover-grid {
    gap: 14px;
    width: max(1100px, 135%);
  }
  .splash-content {
    justify-content: space-between;
    gap: 32px;
    max-width: 26rem;
    margin-inline: 7vw 4vw;
    padding: 32px 0 16px;
  }
  .splash .lead {
    margin-bottom: 16px;
    font-size: 1.125rem;
  }
  .splash .legal-links {
    justify-content: start;
  }
}
