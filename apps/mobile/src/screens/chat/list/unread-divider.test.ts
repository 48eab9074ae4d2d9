import { expect, test } from 'vitest';
import type { TimelineState } from '../../../messaging/timeline/timeline';
import { HOUR_MS } from '../../../utils/time';
import { needsUnreadDivider } from './unread-divider';

const allRead = { isLoaded: true, unreadCount: 0 } as TimelineState;
const oneUnread = {
  isLoaded: true,
  unreadCount: 1,
  firstUnreadSortKey: '1',
  messages: [{ sortKey: '1', sentAt: 0 }],
} as TimelineState;
const viewing = { isViewingLatest: true, serverTime: 0 };

test('a message that the user sees arrive gets no divider', () => {
  expect(needsUnreadDivider(allRead, oneUnread, viewing)).toBe(false);
});

test('a message that arrives out of view gets a divider', () => {
  expect(needsUnreadDivider(allRead, oneUnread, { ...viewing, isViewingLatest: false })).toBe(true);
});

test('a message that waited on the server gets a divider', () => {
  expect(needsUnreadDivider(allRead, oneUnread, { ...viewing, serverTime: HOUR_MS })).toBe(true);
});

test('a backlog gets a divider', () => {
  expect(needsUnreadDivider(allRead, { ...oneUnread, unreadCount: 30 }, viewing)).toBe(true);
});

test('further unread messages do not move the divider', () => {
  expect(needsUnreadDivider(oneUnread, { ...oneUnread, unreadCount: 30 }, viewing)).toBe(false);
});
