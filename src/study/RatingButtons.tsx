import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from 'components/Stack';
import { Text } from 'components/Text';
import { Touchable } from 'components/Touchable';
import { RESULT_TINTS } from 'constants/looks';
import { MAIN_BUTTON_HEIGHT, RADIUS, SPACE } from 'constants/theme/metrics';
import { groundOf, inkOf } from 'constants/theme/palette';
import type { Rating } from 'core/schedule/reviewState';
import { useColors } from 'hooks/useColors';
import { useFormat } from 'hooks/useFormat';
import { useServices } from 'hooks/useServices';
import { useAppDispatch, useAppSelector } from 'hooks/useStore';
import { selectReturnTimes } from 'store/study/selectors';
import { rate } from 'store/study/thunks';

/** The commonest answer is nearest the right thumb. */
const LEFT_TO_RIGHT: readonly Rating[] = ['forgot', 'unsure', 'knew'];

export function RatingButtons(): ReactElement | null {
  const { t } = useTranslation(['study', 'common']);
  const colors = useColors();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const { bank } = useServices();
  const returnTimes = useAppSelector(state => selectReturnTimes(state, bank));
  if (!returnTimes) return null;
  return (
    <Row gap="s" align="stretch">
      {LEFT_TO_RIGHT.map(rating => {
        const tint = RESULT_TINTS[rating];
        return (
          <Touchable
            key={rating}
            onPress={() => dispatch(rate(rating))}
            style={[
              styles.button,
              {
                backgroundColor: colors[groundOf(tint)],
                borderColor: colors[inkOf(tint)],
              },
            ]}
          >
            <Text variant="strong" color={inkOf(tint)} center>
              {t(`common:rating.${rating}`)}
            </Text>
            <Text variant="fine" color={inkOf(tint)} center>
              {t('returnsIn', { span: format.span(returnTimes[rating]) })}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: MAIN_BUTTON_HEIGHT,
    paddingVertical: SPACE.s,
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
});
