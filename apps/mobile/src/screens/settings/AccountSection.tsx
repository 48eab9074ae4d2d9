import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Row, Section } from '../../components';
import { useOptionalStore, useServiceScopes, useSession } from '../../hooks';
import { getPartnerLabel } from '../../messaging/conversation-record';
import { SignOutRow } from './SignOutRow';

type DestructiveRowProps = { label: string } & Omit<
  ComponentProps<typeof ConfirmSheet>,
  'isOpen' | 'onClose'
>;

function DestructiveRow({ label, ...sheetProps }: DestructiveRowProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Row title={label} isDestructive onPress={() => setIsSheetOpen(true)} />
      <ConfirmSheet
        {...sheetProps}
        isDestructive
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const { services, chat } = useServiceScopes();
  const { pairing } = useSession();
  const name = useOptionalStore(chat?.conversation.store, getPartnerLabel);
  return (
    <Section title={t('settings.sections.account')}>
      <SignOutRow />
      {name !== null && (
        <DestructiveRow
          label={t('settings.unpair.action', { name })}
          title={t('settings.unpair.title', { name })}
          description={t('settings.unpair.body')}
          confirmLabel={t('settings.unpair.confirm')}
          onConfirm={() => pairing.leavePair()}
        />
      )}
      <DestructiveRow
        label={t('settings.deleteAccount.action')}
        title={t('settings.deleteAccount.title')}
        description={t('settings.deleteAccount.body')}
        confirmLabel={t('settings.deleteAccount.confirm')}
        onConfirm={() => services.account.deleteAccount()}
      />
    </Section>
  );
}
