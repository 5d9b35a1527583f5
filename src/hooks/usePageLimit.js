import { useState } from 'react';

import { PAGE_SIZE } from '../config/limits';

/** Returns a query `limit`, and `loadMore(rowCount)`, which raises it if the last page was full. */
export function usePageLimit() {
  const [limit, setLimit] = useState(PAGE_SIZE);

  function loadMore(rowCount) {
    if (rowCount >= limit) setLimit(limit * 2);
  }

  return { limit, loadMore };
}
