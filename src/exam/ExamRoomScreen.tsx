import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StatusBar, View } from 'react-native';
import { useColors } from 'hooks/useColors';
import { useInterval } from 'hooks/useInterval';
import { useKeepAwake } from 'hooks/useKeepAwake';
import { useAppDispatch, useAppSelector } from 'hooks/useStore';
import type { ScreenProps } from 'navigation/types';
import { tellRoom } from 'store/exam/room';
import {
  selectIsHandedIn,
  selectRoom,
  selectSitting,
} from 'store/exam/selectors';
import { layout } from 'styles/layout';
import { useLevel } from './LevelMeter';
import { PaperPage } from './PaperPage';
import { PausedView } from './PausedView';
import { RoomFooter } from './RoomFooter';
import { RoomHeader } from './RoomHeader';

/** How late past its limit a section can be closed. */
const TICK_MS = 100;

export function ExamRoomScreen({
  navigation,
}: ScreenProps<'ExamRoom'>): ReactElement | null {
  const colors = useColors();
  const dispatch = useAppDispatch();
  const [exam] = useState(useAppSelector(selectSitting));
  const room = useAppSelector(selectRoom);
  const isHandedIn = useAppSelector(
    state => exam !== null && selectIsHandedIn(state, exam.id),
  );
  const level = useLevel();
  const phase = room?.phase;
  const isOver = !room;
  const isRunning = !isOver && phase?.name !== 'paused';
  const pause = (): void =>
    dispatch(tellRoom({ type: 'pause', cause: 'asked' }));

  useInterval(
    () => dispatch(tellRoom({ type: 'tick' }, value => level.setValue(value))),
    isRunning ? TICK_MS : null,
  );
  usePreventRemove(isRunning, pause);
  useEffect(() => level.setValue(0), [level, phase]);
  useKeepAwake(isRunning);
  // Nothing keeps the limits once this screen is gone, as after a crash.
  useEffect(
    () => () => dispatch(tellRoom({ type: 'pause', cause: 'away' })),
    [dispatch],
  );
  useEffect(() => {
    if (exam && isHandedIn) navigation.replace('Result', { examId: exam.id });
    else if (isOver) navigation.goBack();
  }, [exam, isHandedIn, isOver, navigation]);

  if (!exam || !room) return null;
  return (
    <View style={[layout.fill, { backgroundColor: colors.card }]}>
      <StatusBar barStyle="light-content" />
      <RoomHeader
        exam={exam}
        section={room.section}
        onPause={isRunning ? pause : undefined}
      />
      <View style={layout.fill}>
        <View aria-hidden={!isRunning} style={layout.fill}>
          <PaperPage key={room.section} paper={exam.paper} room={room} />
        </View>
        {phase?.name === 'paused' ? (
          <PausedView
            exam={exam}
            room={room}
            cause={phase.pause.cause}
            onLeave={() => navigation.goBack()}
          />
        ) : (
          <RoomFooter room={room} level={level} />
        )}
      </View>
    </View>
  );
}
