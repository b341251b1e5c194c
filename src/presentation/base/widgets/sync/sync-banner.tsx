import { memo, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { countActions } from '@application/sync/queue-storage';
import { formatMoment, joinParts } from '@presentation/i18n/formats';
import { useTranslator } from '@presentation/i18n/use-translator';

import { RefusedChangesSheet } from './refused-changes-sheet';
import { useIsOnline } from '../../hooks/use-application';
import { useUnsentCount, useWorkspace } from '../../hooks/use-workspace';
import { columns, layout, type ColumnName } from '../../theme/layout';
import { createStyleHook } from '../../theme/use-palette';
import { Touchable } from '../buttons/touchable';
import { AppText } from '../text/app-text';
import { Icon } from '../text/icon';
import type { IconName } from '../text/icon-set';

/** An online change is delivered well within this time, so the banner does not appear for it. */
const BANNER_DELAY_MS = 2000;
const BANNER_HEIGHT = 44;
/** Two lines at this scale still fit the fixed height. */
const MAX_TEXT_SCALE = 1.2;

/** Returns true once `isActive` has held for `BANNER_DELAY_MS` with no change of `progressMarker`, until it ends. */
function useIsStalled(isActive: boolean, progressMarker: unknown): boolean {
  const [isStalled, setIsStalled] = useState(false);
  if (isStalled && !isActive) setIsStalled(false);

  useEffect(() => {
    if (!isActive) return;
    const timer = setTimeout(() => setIsStalled(true), BANNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isActive, progressMarker]);
  return isStalled;
}

function useSyncStatus(): { icon: IconName; text: string } | null {
  const { sync } = useWorkspace();
  const { translate, locale } = useTranslator();
  const isDeviceOnline = useIsOnline();
  const isUnreachable = useStore(sync.connection, (state) => state.status === 'unreachable');
  const lastSyncedAt = useStore(sync.data, (state) => state.lastSyncedAt);
  const count = useUnsentCount();
  const isConnecting = useStore(sync.connection, (state) => state.status === 'connecting');
  const isStalled = useIsStalled(count > 0 || isUnreachable, lastSyncedAt);

  const isVisible = !isDeviceOnline || isStalled || (isConnecting && count > 0);
  if (!isVisible) return null;
  const text = joinParts([
    isUnreachable && translate('sync.offline'),
    count > 0 && translate('sync.waiting', { count }),
    isUnreachable &&
      lastSyncedAt !== null &&
      translate('sync.lastSynced', { time: formatMoment(lastSyncedAt, locale) }),
  ]);
  return { icon: isUnreachable ? 'offline' : 'sync', text };
}

interface BannerLineProps {
  column: ColumnName;
  icon?: IconName;
  text?: string;
}

/** Memoized, because each online tap changes the queue's length twice and the line not at all. */
const BannerLine = memo(function BannerLine({ column, icon, text }: BannerLineProps) {
  const styles = useStyles();
  return (
    <View style={icon && styles.alertBackground}>
      <View testID="sync-banner" aria-live="polite" style={[columns[column], layout.tightRow, styles.line]}>
        <Icon name={icon ?? 'members'} tone={icon ? 'accent' : 'muted'} size={16} />
        <AppText
          variant="label"
          tone={icon ? 'accent' : 'muted'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={layout.fill}
        >
          {text}
        </AppText>
      </View>
    </View>
  );
});

/** The strip at the top of each tab. It shows the household's name when all is synced, so it never moves the content. */
export function SyncBanner({ column }: { column: ColumnName }) {
  const { sync, roster } = useWorkspace();
  const { translate } = useTranslator();
  const householdName = useStore(roster.store, (state) => state.household?.name);
  const refusedCount = useStore(sync.data, (state) => countActions(state.refusedChanges));
  const status = useSyncStatus();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {refusedCount > 0 ? (
        <Touchable onPress={() => setIsSheetOpen(true)}>
          <BannerLine
            column={column}
            icon="warning"
            text={joinParts([translate('sync.refused', { count: refusedCount }), translate('list.view')])}
          />
        </Touchable>
      ) : (
        <BannerLine column={column} icon={status?.icon} text={status?.text ?? householdName} />
      )}
      {isSheetOpen && <RefusedChangesSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  line: { height: BANNER_HEIGHT },
  alertBackground: { backgroundColor: palette.accentTint },
}));
