body {
  position: relative;
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  padding-bottom: var(--tab-bar-height);
}

.container {
  width: 100%;
  max-width: 1200px;
  margin-inline: auto;
  padding-inline: var(--gutter);
}
main.container {
  flex: 1;
}

a.skip-link {
  position: fixed;
  top: 8px;
  left: 8px;
  z-index: 10;
}
.skip-link:not(:focus) {
  clip-path: inset(50%);
}

.brand {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  font-size: 1.375rem;
  font-weight: 800;
  letter-spacing: -0.02em;
  white-space: nowrap;
}

.site-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 32px;
  padding-block: 10px;
}

.site-navigation {
  display: flex;
}
.site-navigation a {
  display: flex;
  align-items: center;
  font-weight: 600;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  color: #06151e;
  font-size: 16px;
  font-weight: 700;
}
.avatar-0 {
  background: #c9a7ff;
}
.avatar-1 {
  background: #6fdca8;
}
.avatar-2 {
  background: #ff9fb2;
}
.avatar-3 {
  background: #8fb4ff;
}
.avatar-4 {
  background: #c6e06b;
}
.avatar-5 {
  background: #ffae8a;
}

.page-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  gap: 14px 32px;
  margin-block: 8px 12px;
}

section {
  margin-top: 14px;
}
.section-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 16px;
  min-height: 44px;
  margin-bottom: 4px;
}

.paging {
  display: flex;
  justify-content: center;
  gap: 8px;
  margin-top: 28px;
}

.site-footer {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 48px;
  padding-block: 48px 20px;
}
.legal-links {
  display: flex;
  gap: 16px;
  color: var(--text-muted);
  font-size: 0.8125rem;
}
.legal-links a {
  display: flex;
  align-items: center;
  min-width: 44px;
  min-height: 44px;
}
.legal-links a:hover {
  color: var(--text);
}
.data-sources,
.credits {
  max-width: 48rem;
  color: var(--text-muted);
  font-size: 0.75rem;
}
.data-sources summary {
  min-height: 44px;
  padding-block: 13px;
}
.credits li {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: 10px;
}
.credits img {
  flex: none;
  box-sizing: content-box;
  padding: 4px 6px;
  border-radius: 5px;
  /* The logos are drawn for a light background. */
  background: #fff;
  object-fit: contain;
}

.prose {
  max-width: 42rem;
  margin: 24px auto 0;
  font-size: 1rem;
  line-height: 1.6;
}
.prose h2 {
  margin-top: 36px;
}
.prose p,
.prose li {
  margin-top: 10px;
  color: var(--text-muted);
}
.prose .lead {
  color: var(--text);
  font-size: 1.125rem;
}
.prose ul {
  padding-left: 20px;
  list-style: disc;
}

/* In em, because the width that the header's navigation needs grows with the text. */
@media (width < 54em) {
  :root:has(.site-navigation) {
    --tab-bar-height: 60px;
  }
  .site-navigation {
    position: fixed;
    inset: auto 0 0;
    z-index: 5;
    height: var(--tab-bar-height);
    background: var(--background);
  }
  .site-navigation a {
    flex: 1;
    flex-direction: column;
    justify-content: center;
    gap: 2px;
    color: var(--text-muted);
    font-size: min(0.75rem, 16px);
  }
  .site-navigation .icon {
    width: 24px;
    height: 24px;
  }
  .site-navigation [aria-current] {
    color: var(--accent);
  }
}

@media (width >= 54em) {
  .site-navigation {
    flex: 1;
    gap: 4px;
  }
  .site-navigation a {
    gap: 8px;
    min-height: 44px;
    padding-inline: 14px;
    border-radius: 10px;
    white-space: nowrap;
  }
  .site-navigation .icon {
    color: var(--text-muted);
  }
  .site-navigation a:hover,
  .site-navigation [aria-current] {
    background: var(--surface-raised);
  }
  .site-navigation [aria-current] .icon {
    color: var(--accent);
  }
}

@media (min-width: 47.5em) {
  .site-header {
    padding-block: 18px;
  }
  .page-heading {
    margin-block: 28px 20px;
  }
  .page-heading .search-field {
    max-width: 26rem;
  }
  section {
    margin-top: 28px;
  }
  .section-heading {
    margin-bottom: 8px;
  }
}

@media (min-width: 60em) {
  .settings section {
    display: grid;
    grid-template-columns: 1fr 2fr;
    align-items: start;
    column-gap: 32px;
  }
  .settings .panel {
    grid-column: 2;
  }
}
