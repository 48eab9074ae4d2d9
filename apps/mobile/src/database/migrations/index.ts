import { initialStatements } from './0001-initial';
import { searchStatements } from './0002-search';

/** A database at `user_version` N has run the first N entries. Never edit a released entry. */
export const migrations: readonly (readonly string[])[] = [initialStatements, searchStatements];
