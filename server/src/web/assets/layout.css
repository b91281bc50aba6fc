* {
  box-sizing: border-box;
}
body {
  display: flex;
  flex-direction: column;
  max-width: 1120px;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 0 16px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.4 'Instrument Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main {
  flex: 1;
  padding: 16px 0 24px;
}
a {
  color: inherit;
  text-decoration: none;
}
b {
  color: var(--text);
  font-weight: 600;
}
mark {
  border-radius: 4px;
  background: var(--highlight);
  color: var(--text);
}
ul,
ol {
  margin: 0;
  padding: 0;
  list-style: none;
}
h1 {
  margin: 0 0 12px;
  font-size: clamp(1.875rem, 4vw, 2.5rem);
  line-height: 1.15;
  letter-spacing: -0.02em;
}
p {
  margin: 0 0 16px;
}
:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}

.icon {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  fill: currentColor;
}
.secondary {
  color: var(--text-secondary);
}
.caption {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}
.description {
  max-width: 70ch;
  white-space: pre-line;
}
.greeting {
  margin: 0;
}
.tagline {
  max-width: 20ch;
  margin-top: 24px;
}
.lines {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
}
.clamp {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.card {
  overflow: hidden;
  border: 1px solid var(--divider);
  border-radius: 16px;
  background: var(--surface);
}
a.card:hover {
  border-color: var(--accent-decoration);
}
.glyph {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 12px;
}
.section-label {
  margin: 24px 0 8px;
  color: var(--accent-text);
  font-size: 0.8125rem;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

.site-header,
.collection-bar {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 12px 0;
  border-bottom: 1px solid var(--divider);
}
.collection-bar {
  flex-wrap: wrap;
}
.brand,
.collection-name {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  margin-right: auto;
  font-weight: 700;
}
.brand {
  font-size: 1.25rem;
}
.collection-name {
  flex: 1 1 6rem;
}
.site-footer {
  display: flex;
  flex-wrap: wrap;
  gap: 0 24px;
  padding: 12px 0;
  border-top: 1px solid var(--divider);
  color: var(--text-secondary);
  font-size: 0.875rem;
}
.site-footer a {
  padding: 12px 0;
  text-decoration: underline;
}

.empty-state {
  display: flex;
  flex-direction: column;
  align-items: center;
  max-width: 400px;
  margin: 48px auto;
  text-align: center;
}
.empty-state :is(h1, h2) {
  margin: 16px 0 8px;
  font-size: 1.375rem;
}
.empty-state .button {
  width: 100%;
  margin-top: 8px;
}
.medallion {
  display: grid;
  place-items: center;
  width: 112px;
  height: 112px;
  border-radius: 50%;
}
.medallion:not(.glyph) {
  background: var(--surface-variant);
  color: var(--accent-text);
}
.medallion .icon {
  width: 52px;
  height: 52px;
}
.notice {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--surface-variant);
  font-size: 0.875rem;
}
