import { useEffect } from 'react';
import { useServices } from './useServices';

export function useKeepAwake(awake: boolean): void {
  const { device } = useServices();
  useEffect(() => (awake ? device.keepAwake() : undefined), [device, awake]);
}
