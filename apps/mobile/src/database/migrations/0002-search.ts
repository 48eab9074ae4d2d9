import { buildSearchKeySql } from '../search-key';

const isSearchable = 'new.body is not null and not new.isUnsending';

const removeOldText = `
  insert into searchTrigrams (searchTrigrams, rowid, text)
    select 'delete', searchKey, text from searchTexts where searchKey = ${buildSearchKeySql('old')};
  delete from searchTexts where searchKey = ${buildSearchKeySql('old')};
  delete from unindexedMessages where messageRowId = old.rowId;`;

/** Text leaves the index in the transaction that removes it, and enters it later, in batches. */
export const searchStatements = [
  'create table unindexedMessages (messageRowId integer primary key) strict',

  `create table searchTexts (
    searchKey integer primary key,
    text text not null,
    hasLink integer not null
  ) strict`,
  'create index searchTextsWithLinks on searchTexts (searchKey) where hasLink = 1',

  `create virtual table searchTrigrams using fts5 (
    text,
    content = 'searchTexts',
    content_rowid = 'searchKey',
    columnsize = 0,
    tokenize = 'trigram case_sensitive 1'
  )`,
  "insert into searchTrigrams (searchTrigrams, rank) values ('secure-delete', 1)",

  `create trigger indexInsertedMessage after insert on messages when ${isSearchable} begin
    insert into unindexedMessages values (new.rowId);
  end`,
  `create trigger reindexUpdatedMessage after update of body, isUnsending, sentAt on messages
  when old.body is not new.body
    or old.isUnsending != new.isUnsending
    or ${buildSearchKeySql('old')} != ${buildSearchKeySql('new')}
  begin
    ${removeOldText}
    insert into unindexedMessages select new.rowId where ${isSearchable};
  end`,
  `create trigger unindexDeletedMessage after delete on messages when old.body is not null begin
    ${removeOldText}
  end`,
];
