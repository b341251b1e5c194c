import { foldText } from '@core/text';
import type { Locale } from '@domain/account/locale';
import type { Aisle } from '@domain/ingredients/aisle';

import { DAIRY_EGGS } from './data/dairy-eggs';
import { DRINKS } from './data/drinks';
import { DRY_GOODS } from './data/dry-goods';
import { PRODUCE } from './data/produce';
import { SPICES } from './data/spices';

export interface Food {
  key: string;
  aisle: Aisle;
  names: Record<Locale, { singular: string; plural: string; bulk: string }[]>;
}

const TABLES: [Aisle, string][] = [
  ['produce', PRODUCE],
  ['dairy_eggs', DAIRY_EGGS],
  ['dry_goods', DRY_GOODS],
  ['spices', SPICES],
  ['drinks', DRINKS],
];

function parseNames(column: string) {
  return column.split(', ').map((name) => {
    const plural = name.replace(/[()]/g, '');
    return { singular: name.replace(/\(.*\)/, ''), plural, bulk: plural };
  });
}

export function listFoods(): Food[] {
  return TABLES.flatMap(([aisle, table]) =>
    table
      .trim()
      .split('\n')
      .map((row) => {
        const [key = '', de = '', en = ''] = row.split(' | ');
        return { key, aisle, names: { de: parseNames(de), en: parseNames(en) } };
      }),
  );
}

export function findFoodByName(name: string): Food | undefined {
  const foldedName = foldText(name);
  return listFoods().find(({ names }) =>
    [...names.de, ...names.en].some(({ singular, plural }) => [singular, plural].map(foldText).includes(foldedName)),
  );
}
