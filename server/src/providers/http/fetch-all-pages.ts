interface Page<Row> {
  rows: Row[];
  totalCount: number;
}

/** Calls `fetchPage` with each multiple of `pageSize` below the reported `totalCount`. */
export async function fetchAllPages<Row>(
  pageSize: number,
  fetchPage: (paging: { limit: number; offset: number }) => Promise<Page<Row>>,
): Promise<Row[]> {
  const rows: Row[] = [];
  let totalCount = Infinity;
  for (let offset = 0; offset < totalCount; offset += pageSize) {
    const page = await fetchPage({ limit: pageSize, offset });
    if (page.rows.length === 0) break;
    rows.push(...page.rows);
    totalCount = page.totalCount;
  }
  return rows;
}
