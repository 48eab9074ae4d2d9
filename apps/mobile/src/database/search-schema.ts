export interface SearchTextTable {
  searchKey: number;
  /** The message's body without case and accents. */
  text: string;
  hasLink: 0 | 1;
}

export interface SearchSchema {
  /** Filled by triggers. */
  unindexedMessages: { messageRowId: number };
  searchTexts: SearchTextTable;
  /** The FTS5 index of `searchTexts`. */
  searchTrigrams: { rowid: number; text: string };
}
