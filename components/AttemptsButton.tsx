import AudioLines from 'lucide-react-native/icons/audio-lines';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from 'hooks/useFormat';
import { useAttempts } from 'hooks/useAttempts';
import { layout } from 'styles/layout';
import { Button } from './Button';
import { PlayButton } from './PlayButton';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Opens the learner's earlier recordings of an item, once there are any. */
export function AttemptsButton({
  itemId,
}: {
  itemId: string;
}): ReactElement | null {
  const { t } = useTranslation('study');
  const format = useFormat();
  const attempts = useAttempts(itemId);
  const [open, setOpen] = useState(false);
  if (attempts.length === 0) return null;
  return (
    <>
      <Button
        small
        kind="plain"
        icon={AudioLines}
        label={t('audio.attempts', { total: attempts.length })}
        onPress={() => setOpen(true)}
        style={layout.grow}
      />
      {open && (
        <Sheet title={t('audio.attemptsTitle')} onClose={() => setOpen(false)}>
          {attempts.map(({ id, fileName, createdAt, durationSec }) => {
            const reading = format.date(createdAt, 'dateTime');
            return (
              <PlayButton
                key={id}
                icon={Play}
                tracks={[{ kind: 'recording', name: fileName }]}
                label={t('audio.play', { reading })}
              >
                <Text variant="label" style={layout.fill}>
                  {reading}
                </Text>
                <Text variant="detail">{format.timer(durationSec)}</Text>
              </PlayButton>
            );
          })}
        </Sheet>
      )}
    </>
  );
}
