import { buildStockEdit, findInsufficientStock, indexPantryStock } from '../pantry-stock';

const RICE = { id: 'rice-id', name: 'Reis', quantity: 0.25, unit: 'kg', in_stock: true, deleted: false } as const;
const stock = indexPantryStock([RICE]);

describe('pantry stock', () => {
  it('leaves out what is not in stock', () => {
    expect(indexPantryStock([{ ...RICE, in_stock: false }]).size).toBe(0);
  });

  it('reports a smaller stock across languages and convertible units', () => {
    expect(findInsufficientStock(stock, { name: 'rice', quantity: 300, unit: 'g' })).toEqual({
      quantity: 0.25,
      unit: 'kg',
    });
  });

  it('reports nothing when the stock is exactly enough', () => {
    expect(findInsufficientStock(stock, { name: 'rice', quantity: 250, unit: 'g' })).toBeNull();
  });

  it('reports nothing for units that do not convert', () => {
    expect(findInsufficientStock(stock, { name: 'rice', quantity: 300, unit: 'cup' })).toBeNull();
  });

  it('gives one food one id on every device', () => {
    const amount = { quantity: null, unit: null };
    expect(buildStockEdit([], { name: 'Reis', ...amount }).id).toBe(buildStockEdit([], { name: 'rice', ...amount }).id);
  });

  it('keeps the amount when an item is added again without one', () => {
    expect(buildStockEdit([RICE], { name: 'rice', quantity: null, unit: null })).toEqual({
      collection: 'pantry_items',
      id: 'rice-id',
      fields: { in_stock: true },
    });
  });
});
