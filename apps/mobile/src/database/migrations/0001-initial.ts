export const initialStatements = [
  `create table fields (
    record text not null,
    name text not null,
    value text not null,
    primary key (record, name)
  ) strict`,

  `create table messages (
    rowId integer primary key autoincrement,
    id text not null unique,
    sortKey text not null,
    fromMe integer not null,
    type text not null,
    state text not null,
    isUnsending integer not null default 0,
    body text,
    details text,
    replyToId text,
    ownReaction text,
    partnerReaction text,
    envelopeId text,
    sequenceNumber integer,
    sentAt integer not null,
    editedAt integer,
    readAt integer,
    expiresAfterSec integer,
    expireAt integer
  ) strict`,
  'create index messagesBySortKey on messages (sortKey)',
  'create index messagesByState on messages (state, fromMe, sortKey)',
  'create index messagesByEnvelopeId on messages (envelopeId) where envelopeId is not null',
  'create index messagesByExpireAt on messages (expireAt) where expireAt is not null',
  `create index mediaBySortKey on messages (sortKey, id, sentAt)
    where type in ('image', 'video') and isUnsending = 0`,
  `create index filesBySortKey on messages (sortKey, id, sentAt)
    where type = 'file' and isUnsending = 0`,

  `create table attachments (
    messageId text primary key references messages (id) on delete cascade,
    transferState text not null,
    descriptor text not null
  ) strict`,
  'create index attachmentsByTransferState on attachments (transferState)',

  `create table outbox (
    id integer primary key autoincrement,
    messageId text,
    waitsForUploads integer not null,
    item text not null,
    transmission text
  ) strict`,
  'create index outboxInTransmission on outbox (id) where transmission is not null',

  `create table ownUpdates (
    messageId text not null,
    type text not null,
    updatedAt integer not null,
    primary key (messageId, type)
  ) strict, without rowid`,
  'create index ownUpdatesByTime on ownUpdates (updatedAt)',

  'create table deletedMessages (id text primary key) strict, without rowid',
  'create table deletedAttachments (messageId text primary key) strict',
  `create trigger recordDeletedAttachment after delete on attachments begin
    insert or ignore into deletedAttachments values (old.messageId);
  end`,
];
