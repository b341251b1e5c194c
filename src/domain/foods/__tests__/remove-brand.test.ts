import { removeBrand } from '../remove-brand';

describe('removeBrand', () => {
  it.each([
    ['Diamond Crystal kosher salt', 'kosher salt'],
    ['Dr. Oetker Backpulver', 'Backpulver'],
    ["HERSHEY'S Cocoa", 'Cocoa'],
  ])('removes the known maker from %s', (name, expectedName) => {
    expect(removeBrand(name)).toBe(expectedName);
  });

  it.each([
    ['Acme Mills™ bread flour', 'bread flour'],
    ['ACME® FROBNICKEL® Evaporated Milk', 'Evaporated Milk'],
  ])('removes the trademarks from %s', (name, expectedName) => {
    expect(removeBrand(name)).toBe(expectedName);
  });

  it('removes capitals before a German name', () => {
    expect(removeBrand('ACME Puderzucker')).toBe('Puderzucker');
  });

  it.each(['GF flour', 'GF Mehl', 'UNSALTED cashews', 'VEGANER Schafskäse', 'DINKEL Grieß'])(
    'keeps the capitals that describe the product in %s',
    (name) => {
      expect(removeBrand(name)).toBe(name);
    },
  );

  it.each(['Impossible™ ground beef', 'ALPRO Milch', 'Gluten-Free Acme® spaghetti'])(
    'keeps the substitute %s',
    (name) => {
      expect(removeBrand(name)).toBe(name);
    },
  );

  it('keeps the brand of an unknown food', () => {
    expect(removeBrand('Knorr Frobnickel')).toBe('Knorr Frobnickel');
  });
});
