.breadcrumb {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  color: var(--text-secondary);
  font-size: 0.875rem;
}
.breadcrumb a {
  display: inline-block;
  padding: 6px 0;
}
.breadcrumb li + li::before {
  margin: 0 8px;
  content: '›';
}
.breadcrumb li:last-child a {
  color: var(--accent-text);
  font-weight: 600;
}
.summary-strip {
  display: flex;
  gap: 32px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--panel);
  color: var(--on-panel);
  font-weight: 600;
}
.section-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  margin: 24px 0 12px;
}
.section-header .section-label {
  margin: 0;
}

.containers,
.collection-cards {
  display: grid;
  gap: 12px;
}
.containers {
  grid-template-columns: repeat(auto-fill, minmax(clamp(10.5rem, 22vw, 14rem), 1fr));
}
.container-card {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px;
}
a.container-card {
  height: 100%;
}
.deletion-list li + li {
  border-top: 1px solid var(--divider);
}
.collection-cards {
  grid-template-columns: repeat(auto-fill, minmax(17rem, 1fr));
}
.collection-card {
  display: block;
  height: 100%;
}
.collection-card .lines {
  padding: 12px 16px;
}
.cover {
  display: flex;
  justify-content: center;
  gap: 2px;
  width: 100%;
  height: 120px;
  border-radius: 0;
}
.cover img {
  flex: 1;
  min-width: 0;
  height: 100%;
  object-fit: cover;
}
.cover .icon {
  width: 48px;
  height: 48px;
}

.item {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 8px 0;
  border-bottom: 1px solid var(--divider);
}
.item-name {
  font-weight: 600;
}
.item:hover .item-name {
  text-decoration: underline;
}
.values > span + span::before {
  content: ' · ';
}
.thumbnail {
  position: relative;
  width: 56px;
  height: 56px;
  overflow: hidden;
  border-radius: 12px;
}
.thumbnail .icon {
  width: 40%;
  height: 40%;
}
.thumbnail img,
.hero img {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.item-page {
  display: grid;
  gap: 16px;
}
.gallery {
  display: flex;
  flex-wrap: wrap;
  align-content: start;
  gap: 8px;
}
.gallery .thumbnail {
  width: 72px;
  height: 72px;
}
.hero {
  position: relative;
  width: 100%;
  height: auto;
  overflow: hidden;
  border-radius: 16px;
  aspect-ratio: 6 / 5;
}
.hero.glyph {
  aspect-ratio: 2;
}
.hero .icon {
  width: 72px;
  height: 72px;
}
.hero img:not(.backdrop) {
  object-fit: contain;
}
.backdrop {
  filter: blur(24px);
  scale: 1.3;
}
.value-table {
  margin: 0;
}
.value-table div {
  display: flex;
  justify-content: space-between;
  gap: 24px;
  padding: 12px 16px;
}
.value-table div + div {
  border-top: 1px solid var(--divider);
}
.value-table dt {
  flex: none;
  max-width: 50%;
  color: var(--text-secondary);
}
.value-table dd {
  margin: 0;
  font-weight: 600;
  text-align: end;
}

@media screen and (min-width: 720px) {
  .item-page {
    grid-template-columns: 1fr 1fr;
    gap: 40px;
    margin-top: 8px;
  }
  .tag-filter {
    flex-wrap: wrap;
  }
  .items.grid {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(12.5rem, 1fr));
    gap: 12px;
  }
  .grid .item {
    flex-direction: column;
    align-items: stretch;
    height: 100%;
    padding: 0 0 12px;
    overflow: hidden;
    border: 1px solid var(--divider);
    border-radius: 16px;
    background: var(--surface);
  }
  .grid .thumbnail {
    width: 100%;
    height: auto;
    border-radius: 0;
    aspect-ratio: 1;
  }
  .grid .lines {
    padding: 0 12px;
  }
  .grid .badge {
    position: absolute;
    top: 8px;
    right: 8px;
  }
}
