import { StyleSheet, View } from 'react-native';

import { formatAmount } from '@domain/ingredients/format-amount';
import type { ListSlot } from '@domain/shopping/list-layout';
import type { ShoppingRow } from '@domain/shopping/shopping-row';
import { layout } from '@presentation/base/theme/layout';
import { space } from '@presentation/base/theme/tokens';
import { AppText } from '@presentation/base/widgets/text/app-text';
import { joinParts } from '@presentation/i18n/formats';
import type { Translate, Translator } from '@presentation/i18n/translator';
import { useTranslator } from '@presentation/i18n/use-translator';

/** With more sources than this, the caption names the first one and counts the others. */
const MAX_NAMED_SOURCE_COUNT = 2;

/** Says what the shopper need not buy, or must look at. Empty for most rows. */
function describeCoverage(row: ShoppingRow, { translate, locale }: Translator): string {
  const pantryLabel = row.insufficientStock
    ? translate('list.lowInPantry', { amount: formatAmount(row.insufficientStock, locale) })
    : translate('list.inPantry');
  return joinParts([
    row.amountInBasket && translate('list.inBasket', { amount: formatAmount(row.amountInBasket, locale) }),
    row.isInPantry && pantryLabel,
  ]);
}

/** Returns the notes of typed items and the source recipes. It is never empty, so that every row has a caption. */
function listOrigins(row: ShoppingRow, translate: Translate): { origins: string[]; unnamedCount: number } {
  const typedNotes = joinParts([...new Set(row.shares.filter((share) => !share.source).map((share) => share.note))]);
  const namedSources = row.sources.length > MAX_NAMED_SOURCE_COUNT ? row.sources.slice(0, 1) : row.sources;
  const origins = [typedNotes, ...namedSources.map((source) => source.title)].filter(Boolean);
  return {
    origins: origins.length > 0 ? origins : [translate('list.typedItem')],
    unnamedCount: row.sources.length - namedSources.length,
  };
}

interface RowCaptionProps extends ListSlot {
  checkerText: string | null;
}

/** Always exactly one line, so that a check never changes the row's height. Each origin is shortened on its own. */
export function RowCaption({ row, isRemoved, checkerText }: RowCaptionProps) {
  const translator = useTranslator();
  const { translate } = translator;
  const coverage = isRemoved ? translate('list.removedRow') : describeCoverage(row, translator);
  const status = joinParts([coverage, checkerText]);
  const coverageTone = row.insufficientStock || isRemoved ? 'accent' : 'primary';
  const { origins, unnamedCount } = listOrigins(row, translate);

  return (
    <View style={styles.line}>
      {status !== '' && (
        <AppText
          variant="label"
          tone={coverage === '' ? 'muted' : coverageTone}
          numberOfLines={1}
          style={styles.noShrink}
        >
          {status}
        </AppText>
      )}
      {origins.map((origin, index) => (
        <AppText key={index} variant="caption" tone="muted" numberOfLines={1} style={layout.shrink}>
          {index > 0 || status !== '' ? `· ${origin}` : origin}
        </AppText>
      ))}
      {unnamedCount > 0 && (
        <AppText variant="caption" tone="muted" numberOfLines={1} style={styles.noShrink}>
          {translate('list.moreSources', { count: unnamedCount })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.xs, overflow: 'hidden' },
  noShrink: { flexShrink: 0, maxWidth: '100%' },
});
