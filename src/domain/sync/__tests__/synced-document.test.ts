import { mergeDocuments, stampFields } from '../synced-document';

const baseDocument = stampFields({ name: 'milk', quantity: 1 }, { updated_at: 1000, device_id: 'm' });

test.each([
  { rule: 'the newer stamp wins', stamp: { updated_at: 1001, device_id: 'a' }, expectedQuantity: 2 },
  { rule: 'the older stamp loses', stamp: { updated_at: 999, device_id: 'z' }, expectedQuantity: 1 },
  { rule: 'a tie goes to the higher device id', stamp: { updated_at: 1000, device_id: 'z' }, expectedQuantity: 2 },
])('$rule, in either order', ({ stamp, expectedQuantity }) => {
  const change = stampFields({ quantity: 2 }, stamp);

  expect(mergeDocuments(baseDocument, change).fields).toEqual({ name: 'milk', quantity: expectedQuantity });
  expect(mergeDocuments(change, baseDocument)).toEqual(mergeDocuments(baseDocument, change));
});

test('a repeated change returns the same document object', () => {
  expect(mergeDocuments(baseDocument, { ...baseDocument })).toBe(baseDocument);
});
