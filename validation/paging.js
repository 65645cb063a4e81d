/** The rows on a page of any paged list. */
export const PAGE_SIZE = 25;
