import { buildPrintSheet, type PrintSheet } from './print_sheet';

function createSheet(overrides: Partial<PrintSheet>): PrintSheet {
  return {
    collectionName: 'Coins',
    title: 'Restock list',
    summary: '1 item',
    date: '2 Jan 2025',
    columns: [{ label: 'Item', type: 'title' }],
    sections: [],
    ...overrides,
  };
}

describe('buildPrintSheet', () => {
  it('escapes markup in every text of the sheet', () => {
    const text = '<script>alert(1)</script>';

    const markup = buildPrintSheet({
      collectionName: text,
      title: text,
      summary: text,
      date: text,
      columns: [{ label: text, type: 'title' }],
      sections: [{ heading: text, rows: [[text], [{ text, detail: text }]] }],
      totals: [text],
      note: text,
    });

    expect(markup).not.toContain('<script>');
    expect(markup).toContain('&lt;script&gt;alert(1)&lt;/script&gt;');
  });

  it('keeps an image URL inside its attribute', () => {
    const markup = buildPrintSheet(
      createSheet({
        columns: [{ label: '', type: 'image' }],
        sections: [{ rows: [['a.jpg" onerror="alert(1)']] }],
      }),
    );

    expect(markup).toContain('src="a.jpg&quot; onerror=&quot;alert(1)"');
  });

  it('omits the heading row of a section without a heading', () => {
    const markup = buildPrintSheet(createSheet({ sections: [{ rows: [['5 Francs']] }] }));

    expect(markup).not.toContain('<tr class="section">');
  });
});
