import { useEffect, type ReactElement } from 'react';
import { useKeepAwake } from 'hooks/useKeepAwake';
import { useServices } from 'hooks/useServices';
import { useAppDispatch, useAppSelector } from 'hooks/useStore';
import { selectSession, selectStepNumber } from 'store/study/selectors';
import { closeStudy } from 'store/study/thunks';
import { Countdown } from './Countdown';
import { SessionHeader } from './SessionHeader';
import { StudyCard } from './StudyCard';
import { Summary } from './Summary';

export function StudyScreen(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { bank } = useServices();
  const session = useAppSelector(selectSession);
  const stepNumber = useAppSelector(selectStepNumber);

  useEffect(() => () => dispatch(closeStudy()), [dispatch]);
  // Reading a passage, or waiting for a forgotten card, takes minutes without a touch.
  useKeepAwake(session?.step.action !== 'end');

  if (!session) return null;
  const { step } = session;
  const item = step.action === 'show' ? bank.get(step.card.itemId) : undefined;
  return (
    <>
      <SessionHeader session={session} />
      {step.action === 'show' && item && (
        <StudyCard key={stepNumber} item={item} kind={step.card.kind} />
      )}
      {step.action === 'wait' && (
        <Countdown untilMs={step.untilMs} waiting={session.returnCount} />
      )}
      {step.action === 'end' && (
        <Summary summary={session.summary} reason={step.reason} />
      )}
    </>
  );
}
