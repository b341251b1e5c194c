import type { PreviewEntry } from '@domain/capture/import-job';
import { CheckRow } from '@presentation/base/widgets/layout/check-row';
import { AppText } from '@presentation/base/widgets/text/app-text';
import type { Translate } from '@presentation/i18n/translator';
import { useTranslator } from '@presentation/i18n/use-translator';

interface PreviewRowProps {
  entry: PreviewEntry;
  isSelected: boolean;
  onToggle(): void;
}

const STATUS_TONES = { new: 'primary', duplicate: 'muted', unreadable: 'accent' } as const;

function describeStatus(entry: PreviewEntry, translate: Translate): string {
  if (entry.status === 'duplicate') return translate('bulk.duplicateOf', { name: entry.matched_title ?? entry.title });
  return translate(`bulk.${entry.unreadable_reason ?? entry.status}`);
}

export function PreviewRow({ entry, isSelected, onToggle }: PreviewRowProps) {
  const { translate } = useTranslator();
  const isUnreadable = entry.status === 'unreadable';
  return (
    <CheckRow isChecked={isSelected} isDisabled={isUnreadable} isDimmed={isUnreadable} onToggle={onToggle}>
      <AppText variant="strong" numberOfLines={2}>
        {entry.title || translate('bulk.untitled')}
      </AppText>
      <AppText variant="caption" tone={STATUS_TONES[entry.status]} numberOfLines={2}>
        {describeStatus(entry, translate)}
      </AppText>
    </CheckRow>
  );
}
