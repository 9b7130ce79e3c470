import { expect, it } from 'vitest';
import { changesOf, editBetween } from './edit';

const stored = { phone: '1', notes: 'desk', tags: ['vip'], email: null };

it('sends only what changed, with where it started', () => {
  expect(editBetween(stored, { phone: '2', tags: ['vip'] })).toEqual({
    phone: '2',
    base: { phone: '1' },
  });
  expect(editBetween(stored, { tags: ['vip'] })).toBeNull();
});

it('merges edits of different fields', () => {
  expect(changesOf(stored, { phone: '2', base: { phone: '1', notes: 'older' } })).toEqual({
    phone: '2',
  });
});

it('treats an edit that is already stored as done', () => {
  expect(changesOf(stored, { notes: 'desk', base: { notes: 'older' } })).toEqual({});
});

it('refuses an edit of a field that someone else changed', () => {
  expect(() => changesOf(stored, { notes: 'mine', base: { notes: null } })).toThrow(
    expect.objectContaining({ code: 'edit_conflict', details: { stored: { notes: 'desk' } } }),
  );
});
