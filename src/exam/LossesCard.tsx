import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from 'components/Button';
import { Card } from 'components/Card';
import { Meter } from 'components/Meter';
import { Row } from 'components/Stack';
import { Text } from 'components/Text';
import { Touchable } from 'components/Touchable';
import { RADIUS, SPACE } from 'constants/theme/metrics';
import { lossesOf, type Cause, type Finding } from 'core/exam/findings';
import { useColors } from 'hooks/useColors';
import { useCauseName } from './useCauseName';

interface Props {
  findings: readonly Finding[];
  chosen: Cause | null;
  onChoose: (cause: Cause | null) => void;
}

const SHOWN_AT_FIRST = 5;

/** Marks lost by sound. Each row narrows the list of mistakes to its own. */
export function LossesCard({
  findings,
  chosen,
  onChoose,
}: Props): ReactElement {
  const { t } = useTranslation('exam');
  const colors = useColors();
  const nameOf = useCauseName();
  const losses = useMemo(() => lossesOf(findings), [findings]);
  const [shownCount, setShownCount] = useState(SHOWN_AT_FIRST);
  const dearest = Math.max(...losses.map(({ marks }) => marks));

  return (
    <Card
      gap="xs"
      title={t('result.losses')}
      aside={
        <Text variant="note" color="muted">
          {t('result.tapToFilter')}
        </Text>
      }
    >
      {losses.slice(0, shownCount).map(({ cause, count, marks }) => {
        const isChosen = cause === chosen;
        return (
          <Touchable
            key={cause}
            role="checkbox"
            aria-checked={isChosen}
            onPress={() => onChoose(isChosen ? null : cause)}
            style={[
              styles.loss,
              isChosen && { backgroundColor: colors.blueSoft },
            ]}
          >
            <Row wrap justify="space-between">
              <Text variant="label">{nameOf(cause)}</Text>
              <Text variant="note" color={isChosen ? 'text' : 'muted'}>
                {t('result.times', { count })}
                {marks > 0 && (
                  <Text variant="label" color="pinkInk">{`  −${marks}`}</Text>
                )}
              </Text>
            </Row>
            <View aria-hidden>
              <Meter
                label={nameOf(cause)}
                parts={[{ share: marks && marks / dearest, color: 'pinkInk' }]}
              />
            </View>
          </Touchable>
        );
      })}
      {losses.length > shownCount && (
        <Button
          small
          kind="ghost"
          label={t('result.showAll', { count: losses.length })}
          onPress={() => setShownCount(losses.length)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  loss: {
    gap: SPACE.xs,
    marginHorizontal: -SPACE.s,
    padding: SPACE.s,
    borderRadius: RADIUS.input,
  },
});
