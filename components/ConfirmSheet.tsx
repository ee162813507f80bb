import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type Action } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  confirm: Action;
  onCancel: () => void;
}

/** Asks before something is done that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirm,
  onCancel,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onCancel}>
      <Text color="muted">{message}</Text>
      <Button kind="danger" {...confirm} />
      <Button kind="ghost" label={t('cancel')} onPress={onCancel} />
    </Sheet>
  );
}
