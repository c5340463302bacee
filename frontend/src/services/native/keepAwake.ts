import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let nextTagId = 0;

/** Stops the screen from locking until the returned function is called. Calls may overlap. */
export function keepAwake(): () => void {
  const tag = `task-${nextTagId++}`;
  void activateKeepAwakeAsync(tag);
  return () => void deactivateKeepAwake(tag);
}
