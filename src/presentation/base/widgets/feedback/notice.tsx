import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { Failure, FailureCode } from '@core/failure';
import { useTranslator } from '@presentation/i18n/use-translator';

import { useAnnouncement } from '../../hooks/use-announcement';
import { useIsOnline } from '../../hooks/use-application';
import { layout } from '../../theme/layout';
import { radius, space } from '../../theme/tokens';
import { createStyleHook } from '../../theme/use-palette';
import { Button } from '../buttons/button';
import { AppText } from '../text/app-text';
import { Icon } from '../text/icon';
import type { IconName } from '../text/icon-set';

/** The failures after which the same request may succeed. */
const RETRYABLE_CODES: FailureCode[] = [
  'offline',
  'timeout',
  'unexpected',
  'rate_limited',
  'mail_delivery_failed',
  'recipe_unreadable',
  'storage_write_failed',
];

export function isRetryable(failure: Failure): boolean {
  return RETRYABLE_CODES.includes(failure.code);
}

interface NoticeProps extends PropsWithChildren {
  message: string;
  isWarning?: boolean;
  icon?: IconName;
}

/** A message in the flow of a screen. `children` are its actions. */
export function Notice({ message, isWarning, icon = isWarning ? 'warning' : 'info', children }: NoticeProps) {
  const styles = useStyles();
  useAnnouncement(isWarning ? message : undefined);
  return (
    <View style={[styles.notice, isWarning && styles.warning]}>
      <View role={isWarning ? 'alert' : undefined} style={styles.message}>
        <Icon name={icon} tone={isWarning ? 'accent' : 'primary'} />
        <AppText style={layout.fill}>{message}</AppText>
      </View>
      {children}
    </View>
  );
}

interface FailureNoticeProps extends PropsWithChildren {
  failure: Failure | null;
  onRetry?(): void;
}

export function FailureNotice({ failure, onRetry, children }: FailureNoticeProps) {
  const { translate } = useTranslator();
  if (!failure || failure.code === 'cancelled') return null;
  return (
    <Notice
      isWarning
      icon={failure.code === 'offline' ? 'offline' : 'warning'}
      message={translate(`failures.${failure.code}`)}
    >
      {onRetry && isRetryable(failure) && (
        <Button variant="raised" icon="sync" label={translate('common.retry')} onPress={onRetry} />
      )}
      {children}
    </Notice>
  );
}

/** For a screen that needs the server: says "Needs internet" for as long as the device is offline. */
export function ServerFailureNotice(props: FailureNoticeProps) {
  return useIsOnline() ? <FailureNotice {...props} /> : <FailureNotice failure={{ code: 'offline' }} />;
}

const useStyles = createStyleHook((palette) => ({
  notice: { gap: space.sm, padding: space.md, borderRadius: radius.card, backgroundColor: palette.primaryTint },
  warning: { backgroundColor: palette.accentTint },
  message: { flexDirection: 'row', gap: space.md, padding: space.xs },
}));
