@page {
  margin: 16mm;
}

@media print {
  :root {
    color-scheme: light;
    --background: #ffffff;
  }
  body {
    display: block;
    padding: 0;
    font-size: 10pt;
  }
  .site-header,
  .site-footer,
  .collection-bar .chip,
  .sort-form,
  .pager,
  .search-form .button,
  .tag-filter li:has([aria-current='false']) {
    display: none;
  }
  .summary-strip {
    padding: 0;
    background: none;
    color: var(--text);
  }
  .section-label {
    break-after: avoid;
  }
  .items li,
  .containers li {
    break-inside: avoid;
  }
  .items .thumbnail {
    width: 36px;
    height: 36px;
    border-radius: 6px;
  }
  .clamp {
    display: block;
  }
  .gallery {
    max-width: 100mm;
  }
}
