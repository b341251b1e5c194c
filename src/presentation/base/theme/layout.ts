import { StyleSheet } from 'react-native';

import { contentWidth, space } from './tokens';

/** The arrangements that most screens need. */
export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  grow: { flexGrow: 1 },
  /** Lets the last rows of a list scroll clear of a toast. */
  listEnd: { paddingBottom: space.xxxl * 2 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  stack: { gap: space.lg },
  tightStack: { gap: space.sm },
});

const column = { width: '100%', alignSelf: 'center', paddingHorizontal: space.lg } as const;

/** A centred column with the screen's side margins, capped at one of the content widths. */
export const columns = StyleSheet.create({
  form: { ...column, maxWidth: contentWidth.form },
  list: { ...column, maxWidth: contentWidth.list },
  detail: { ...column, maxWidth: contentWidth.detail },
  grid: { ...column, maxWidth: contentWidth.grid },
});
export type ColumnName = keyof typeof columns;
